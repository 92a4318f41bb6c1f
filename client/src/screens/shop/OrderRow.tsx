import type { Order } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/lists/ListRow";
import { formatOrderLine } from "../../formatting/formatOrderLine";
import { useAppNavigation } from "../../routes/navigation";
import { OrderBadge } from "./OrderBadge";

export function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon="shopping-bag"
      title={t("shop.order.numberedTitle", { number: order.number })}
      subtitle={order.lines.map(formatOrderLine).join(", ")}
      badge={<OrderBadge status={order.status} />}
      hasChevron={false}
      onPress={() => navigate("Order", { orderId: order.id })}
    />
  );
}
