import type { UnionEvent } from "@foyer/contract/events";
import { millisecondsInDay } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { Cover } from "../../components/graphics/Cover";
import { DetailRow } from "../../components/layout/DetailRow";
import { LinkedText } from "../../components/text/LinkedText";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useHasRole } from "../../providers/session";
import { useAppNavigation } from "../../routes/navigation";
import { CapacityCard } from "./CapacityCard";

export function EventSummary({ event }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatLongDate, formatTime, formatTimeRange } = useFormatters();
  const isMember = useHasRole("member");
  const { startsAt, endsAt } = event;
  const isCancelled = event.status === "cancelled";
  const isMultiDay = Date.parse(endsAt) - Date.parse(startsAt) >= millisecondsInDay;

  return (
    <>
      <Cover url={event.coverUrl} seed={event.id} className="aspect-[2] w-full rounded-card" />
      <Text role="heading" variant="title" className="pt-1">
        {event.title}
      </Text>
      <DetailRow
        icon="event"
        title={formatLongDate(startsAt)}
        subtitle={
          isMultiDay
            ? `${formatTime(startsAt)} – ${formatDateTime(endsAt)}`
            : formatTimeRange(startsAt, endsAt)
        }
      />
      <DetailRow icon="place" title={event.place} />
      {isCancelled ? (
        <Banner
          tone="danger"
          title={t("tickets.events.cancelled")}
          message={t("tickets.events.cancelledHint")}
        />
      ) : (
        <CapacityCard event={event} />
      )}
      {event.membersOnly && !isMember && !isCancelled && (
        <Banner
          tone="accent"
          icon="badge"
          title={t("tickets.events.membersOnly")}
          action={{
            label: t("tickets.events.becomeMember"),
            onPress: () => navigation.navigate("Card"),
          }}
        />
      )}
      <LinkedText text={event.description} tone="muted" />
    </>
  );
}
