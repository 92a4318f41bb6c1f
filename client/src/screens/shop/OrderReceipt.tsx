import type { Order } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { formatOrderLine } from "../../formatting/formatOrderLine";
import { useFormatters } from "../../formatting/useFormatters";
import { TotalsCard } from "../checkout/TotalsCard";

export function OrderReceipt({
  order: { lines, discount, total },
}: {
  order: Order;
}): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
      <ListGroup>
        {lines.map((line) => (
          <ListRow
            key={line.productId}
            title={formatOrderLine(line)}
            badge={<Text variant="label">{formatMoney(line.unitPrice * line.qty)}</Text>}
          />
        ))}
      </ListGroup>
      <TotalsCard totals={{ subtotal: total + discount, discount, total }} />
    </>
  );
}
