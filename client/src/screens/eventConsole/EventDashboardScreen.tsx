import type { UnionEvent } from "@foyer/contract/events";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { QueryFallback } from "../../components/feedback/QueryFallback";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Cover } from "../../components/graphics/Cover";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useAppNavigation } from "../../routes/navigation";
import type { ScreenProps } from "../../routes/navigation";
import { useEventStatistics } from "../../services/eventConsole";
import { useEvent } from "../../services/events";
import { EventStatusBadge } from "./EventStatusBadge";
import { TicketCountTiles } from "./TicketCountTiles";
import { TimeSeriesCard } from "./TimeSeriesCard";
import { useEventStatusActions } from "./useEventStatusActions";

function EventSummary({ event }: { event: UnionEvent }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <Card className="flex-row items-center gap-3">
      <Cover url={event.coverUrl} seed={event.id} className="h-[72px] w-[72px] rounded-xl" />
      <View className="flex-1 gap-1">
        <Text variant="heading">{event.title}</Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(event.startsAt)} · {event.place}
        </Text>
        <View className="flex-row">
          <EventStatusBadge status={event.status} />
        </View>
      </View>
    </Card>
  );
}

function EventLinks({ event: { id: eventId, status } }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListGroup>
      {status === "published" && (
        <ListRow
          icon="qr-code-scanner"
          title={t("eventConsole.scanTickets")}
          onPress={() => navigate("Scanner", { eventId })}
        />
      )}
      {status !== "draft" && (
        <ListRow
          icon="groups"
          title={t("eventConsole.attendees.title")}
          onPress={() => navigate("Attendees", { eventId })}
        />
      )}
      {status === "published" && (
        <ListRow
          icon="confirmation-number"
          title={t("eventConsole.issue.title")}
          onPress={() => navigate("IssueTicket", { eventId })}
        />
      )}
      {status !== "draft" && (
        <ListRow
          icon="history"
          title={t("eventConsole.auditLog.title")}
          onPress={() => navigate("EventAuditLog", { eventId })}
        />
      )}
      <ListRow
        icon="visibility"
        title={t("eventConsole.preview")}
        onPress={() => navigate("EventDetail", { eventId })}
      />
    </ListGroup>
  );
}

export function EventDashboardScreen({
  route,
  navigation,
}: ScreenProps<"EventDashboard">): ReactElement {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const statisticsQuery = useEventStatistics(eventId);
  const actions = useEventStatusActions(eventId);
  const status = eventQuery.data?.status;
  const statistics = status === "draft" ? null : statisticsQuery.data;

  return (
    <Screen
      title={t("eventConsole.dashboard")}
      onRefresh={() => Promise.all([eventQuery.refetch(), statisticsQuery.refetch()])}
      actions={
        status &&
        status !== "cancelled" && (
          <IconButton
            icon="edit"
            label={t("common.edit")}
            onPress={() => navigation.navigate("EventForm", { eventId })}
          />
        )
      }
      footer={status === "draft" && <Button {...actions.publish} />}
    >
      <ScreenState query={eventQuery}>
        {(event) => (
          <>
            <EventSummary event={event} />
            {statistics === undefined && <QueryFallback query={statisticsQuery} />}
            {statistics && <TicketCountTiles statistics={statistics} capacity={event.capacity} />}
            <EventLinks event={event} />
            {statistics && <TimeSeriesCard kind="sales" series={statistics.sales} />}
            {statistics && <TimeSeriesCard kind="arrivals" series={statistics.arrivals} />}
            {status === "published" && <Button {...actions.cancel} variant="dangerTonal" />}
            {status === "draft" && <Button {...actions.delete} variant="dangerTonal" />}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
