import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Touchable } from "../../components/buttons/Touchable";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Cover } from "../../components/graphics/Cover";
import { Icon } from "../../components/graphics/Icon";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useEvent } from "../../services/events";
import { useScannableEvents } from "../../services/scans";

interface EventPickerProps {
  eventId: string | null;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: (eventId: string | null) => void;
}

function EventTitle({ eventId }: { eventId: string }): string {
  const { t } = useTranslation();
  return useEvent(eventId).data?.title ?? t("scanner.title");
}

/** The Scanner's title, which opens the choice of event. */
export function EventPicker({
  eventId,
  isOpen,
  onOpenChange,
  onSelect,
}: EventPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useScannableEvents();
  const checkMark = <Icon name="check" tone="accent" />;

  return (
    <>
      <Touchable
        accessibilityHint={t("scanner.chooseEvent")}
        className="min-h-11 flex-row items-center"
        onPress={() => onOpenChange(true)}
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
          {eventId ? <EventTitle eventId={eventId} /> : t("scanner.noEvent")}
        </Text>
        <Icon name="arrow-drop-down" />
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => onOpenChange(false)}
        title={t("scanner.chooseEvent")}
      >
        <ScreenState
          query={query}
          isEmpty={(events) => events.length === 0}
          empty={{
            icon: "event-busy",
            title: t("scanner.noEvents"),
            message: t("scanner.noEventsHint"),
          }}
        >
          {(events) => (
            <ListGroup>
              {events.map((event) => (
                <ListRow
                  key={event.id}
                  title={event.title}
                  subtitle={formatDateTime(event.startsAt)}
                  leading={
                    <Cover url={event.coverUrl} seed={event.id} className="h-11 w-11 rounded-xl" />
                  }
                  badge={event.id === eventId && checkMark}
                  hasChevron={false}
                  onPress={() => onSelect(event.id)}
                />
              ))}
            </ListGroup>
          )}
        </ScreenState>
        <ListGroup>
          <ListRow
            icon="storefront"
            title={t("scanner.noEvent")}
            subtitle={t("scanner.noEventHint")}
            badge={eventId === null && checkMark}
            hasChevron={false}
            onPress={() => onSelect(null)}
          />
        </ListGroup>
      </BottomSheet>
    </>
  );
}
