import type { CheckoutKind, CheckoutLine } from "@foyer/contract/checkout";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Cover } from "../../components/graphics/Cover";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";

export function CheckoutLines({
  kind,
  lines,
}: {
  kind: CheckoutKind;
  lines: CheckoutLine[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function describeLine({ qty, unitPrice, isMemberPrice }: CheckoutLine): string {
    const description = {
      ticket: t("tickets.checkout.ticketCount", { count: qty }),
      order: `${qty} × ${formatMoney(unitPrice)}`,
      membership: t("tickets.checkout.membership"),
    }[kind];
    return isMemberPrice ? `${description} · ${t("tickets.checkout.memberPrice")}` : description;
  }

  return (
    <ListGroup>
      {lines.map((line) => (
        <ListRow
          key={line.itemId}
          title={line.title}
          subtitle={describeLine(line)}
          leading={
            <Cover url={line.imageUrl} seed={line.itemId} className="h-14 w-14 rounded-xl" />
          }
          badge={<Text variant="label">{formatMoney(line.unitPrice * line.qty)}</Text>}
        />
      ))}
    </ListGroup>
  );
}
