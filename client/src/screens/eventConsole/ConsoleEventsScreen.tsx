import { eventPeriodSchema } from "@foyer/contract/events";
import type { EventPeriod, UnionEvent } from "@foyer/contract/events";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Cover } from "../../components/graphics/Cover";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useManagedEvents } from "../../services/eventConsole";
import { ConsoleList } from "../console/ConsoleList";
import { EventStatusBadge } from "./EventStatusBadge";

export function ConsoleEventsScreen({ navigation }: ScreenProps<"ConsoleEvents">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const [period, setPeriod] = useState<EventPeriod>("upcoming");
  const query = useManagedEvents(period);
  const periodOptions = eventPeriodSchema.options.map((value) => ({
    value,
    label: t(`eventConsole.periods.${value}`),
  }));

  function renderEvent(event: UnionEvent): ReactElement {
    return (
      <ListRow
        title={event.title}
        subtitle={formatDateTime(event.startsAt)}
        leading={<Cover url={event.coverUrl} seed={event.id} className="h-14 w-14 rounded-xl" />}
        onPress={() => navigation.navigate("EventDashboard", { eventId: event.id })}
      >
        <View className="flex-row">
          {event.status === "published" ? (
            <Text variant="captionStrong" tone="accent">
              {t("eventConsole.soldOfCapacity", {
                sold: formatNumber(event.soldCount),
                capacity: formatNumber(event.capacity),
              })}
            </Text>
          ) : (
            <EventStatusBadge status={event.status} />
          )}
        </View>
      </ListRow>
    );
  }

  return (
    <ConsoleList
      title={t("eventConsole.title")}
      createLabel={t("eventConsole.form.createTitle")}
      onCreate={() => navigation.navigate("EventForm")}
      query={query}
      header={<SegmentedControl options={periodOptions} value={period} onChange={setPeriod} />}
      empty={{
        icon: "confirmation-number",
        title: t(`eventConsole.empty.${period}`),
        message: t(`eventConsole.emptyHint.${period}`),
      }}
      renderItem={renderEvent}
    />
  );
}
