import type { SupportStatus } from "@foyer/contract/supportRequests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/feedback/Badge";
import type { StatusTone } from "../../../components/theme/tokens";

const STATUS_TONES: Record<SupportStatus, StatusTone> = {
  open: "warning",
  answered: "success",
  closed: "neutral",
};

export function SupportStatusBadge({ status }: { status: SupportStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`hub.support.status.${status}`)} />;
}
