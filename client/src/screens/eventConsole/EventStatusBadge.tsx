import type { EventStatus } from "@foyer/contract/events";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import type { StatusTone } from "../../components/theme/tokens";

const STATUS_TONES: Record<EventStatus, StatusTone> = {
  draft: "neutral",
  published: "success",
  cancelled: "danger",
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`eventConsole.status.${status}`)} tone={STATUS_TONES[status]} />;
}
