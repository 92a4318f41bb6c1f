import type { SalesRestriction, UnionEvent } from "@foyer/contract/events";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/feedback/Badge";
import type { StatusTone } from "../../components/theme/tokens";
import { useSalesRestriction } from "../../services/ticketOffer";

const CLOCK_INTERVAL_MS = 5000;
const LOW_CAPACITY_RATIO = 0.2;

const RESTRICTION_TONES: Record<SalesRestriction, StatusTone> = {
  event_cancelled: "danger",
  sold_out: "danger",
  sales_closed: "neutral",
  sales_not_open: "accent",
  members_only: "accent",
};

export function AvailabilityBadge({ event }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const restriction = useSalesRestriction(event, CLOCK_INTERVAL_MS);
  if (restriction) {
    return (
      <Badge
        label={t(`tickets.events.restrictions.${restriction}`)}
        tone={RESTRICTION_TONES[restriction]}
      />
    );
  }
  return (
    <Badge
      label={t("tickets.events.remaining", { count: event.remainingCapacity })}
      tone={event.remainingCapacity <= event.capacity * LOW_CAPACITY_RATIO ? "warning" : "success"}
    />
  );
}
