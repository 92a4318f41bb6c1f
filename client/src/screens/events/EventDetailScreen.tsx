import type { ReactElement } from "react";
import { getVisibleData } from "../../components/feedback/queryState";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import type { ScreenProps } from "../../routes/navigation";
import { useLiveEvent } from "../../services/events";
import { BuyBar } from "./BuyBar";
import { EventSummary } from "./EventSummary";
import { ShareEventButton } from "./ShareEventButton";

export function EventDetailScreen({ route }: ScreenProps<"EventDetail">): ReactElement {
  const query = useLiveEvent(route.params.eventId);
  const event = getVisibleData(query);
  return (
    <Screen
      onRefresh={query.refetch}
      actions={event?.status === "published" && <ShareEventButton event={event} />}
      footer={event && <BuyBar event={event} />}
    >
      <ScreenState query={query}>
        {(loadedEvent) => <EventSummary event={loadedEvent} />}
      </ScreenState>
    </Screen>
  );
}
