import type { TicketStatus } from "@foyer/contract/tickets";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import type { StatusTone } from "../../components/theme/tokens";

const STATUS_TONES: Record<TicketStatus, StatusTone> = {
  pending: "warning",
  paid: "success",
  used: "neutral",
  refunded: "warning",
  void: "danger",
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`tickets.ticket.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
