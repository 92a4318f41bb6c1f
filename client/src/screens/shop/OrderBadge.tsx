import type { OrderStatus } from "@foyer/contract/orders";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import type { StatusTone } from "../../components/theme/tokens";

const STATUS_TONES: Record<OrderStatus, StatusTone> = {
  pending: "warning",
  paid: "accent",
  ready: "success",
  collected: "neutral",
  cancelled: "neutral",
  refunded: "danger",
};

export function OrderBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`shop.order.status.${status}`)} tone={STATUS_TONES[status]} />;
}
