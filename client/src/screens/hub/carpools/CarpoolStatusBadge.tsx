import type { Carpool } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/feedback/Badge";

export function CarpoolStatusBadge({ carpool }: { carpool: Carpool }): ReactElement {
  const { t } = useTranslation();
  const { kind, status, seats, riderIds } = carpool;
  if (status === "cancelled") return <Badge tone="danger" label={t("hub.carpools.cancelled")} />;
  if (carpool.isHidden) return <Badge tone="warning" label={t("hub.hidden")} />;
  if (status === "full") return <Badge tone="neutral" label={t(`hub.carpools.full.${kind}`)} />;
  if (kind === "request")
    return <Badge tone="warning" label={t("hub.carpools.seatsNeeded", { count: seats })} />;
  return (
    <Badge tone="success" label={t("hub.carpools.seatsLeft", { count: seats - riderIds.length })} />
  );
}
