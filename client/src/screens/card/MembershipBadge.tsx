import type { MembershipStatus } from "@foyer/contract/memberships";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import type { StatusTone } from "../../components/theme/tokens";

const STATUS_TONES: Record<MembershipStatus, StatusTone> = {
  upcoming: "accent",
  active: "success",
  expired: "warning",
  revoked: "danger",
};

export function MembershipBadge({ status }: { status: MembershipStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`shop.card.status.${status}`)} tone={STATUS_TONES[status]} />;
}
