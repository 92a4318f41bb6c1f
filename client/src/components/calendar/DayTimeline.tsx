import { toMinuteOfDay } from "@foyer/contract/core/time";
import { minutesInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import { listVisibleHours } from "../../services/calendarLayout";
import type { ScheduledItem, TimelineBlock } from "../../services/calendarLayout";
import { Text } from "../text/Text";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { TimelineItem } from "./TimelineItem";

const HOUR_HEIGHT = 64;
const LABEL_FONT_SCALE = 1.2;
const MARKER_CLEARANCE_MINUTES = 16;

interface DayTimelineProps {
  date: string;
  blocks: TimelineBlock[];
  /** `HH:mm` when `date` is today. */
  currentTime: string | null;
  onOpenItem: (item: ScheduledItem) => void;
  /** Receives the scroll offset that shows the current time, or else the first block. */
  onMeasureFocus: (offset: number) => void;
}

export function DayTimeline({
  date,
  blocks,
  currentTime,
  onOpenItem,
  onMeasureFocus,
}: DayTimelineProps): ReactElement {
  const { t } = useTranslation();
  const hourHeight = HOUR_HEIGHT * Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);
  const currentMinute = currentTime === null ? null : toMinuteOfDay(currentTime);
  const hours = listVisibleHours(blocks, currentMinute);
  const focusMinute = currentMinute ?? blocks[0]?.startMinute ?? 0;

  function getOffset(minute: number): number {
    return (minute / minutesInHour - (hours[0] ?? 0)) * hourHeight;
  }

  function isUnderMarker(hour: number): boolean {
    return (
      currentMinute !== null &&
      Math.abs(hour * minutesInHour - currentMinute) < MARKER_CLEARANCE_MINUTES
    );
  }

  return (
    <View
      className="rounded-card bg-surface py-4"
      onLayout={() => onMeasureFocus(Math.max(0, getOffset(focusMinute) - 2 * hourHeight))}
    >
      {hours.map((hour) => (
        <View key={hour} aria-hidden className="flex-row" style={{ height: hourHeight }}>
          <Text
            variant="micro"
            tone="muted"
            maxFontSizeMultiplier={LABEL_FONT_SCALE}
            className="-mt-2 w-14 text-center"
          >
            {!isUnderMarker(hour) && `${String(hour).padStart(2, "0")}:00`}
          </Text>
          <View className="mr-2 h-px flex-1 bg-border" />
        </View>
      ))}
      <View className="absolute bottom-4 left-14 right-1.5 top-4">
        {blocks.map((block) => (
          <View
            key={block.item.key}
            className="absolute pb-px pr-0.5 pt-0.5"
            style={{
              top: getOffset(block.startMinute),
              height: getOffset(block.endMinute) - getOffset(block.startMinute),
              left: `${(100 * block.columnIndex) / block.columnCount}%`,
              width: `${100 / block.columnCount}%`,
            }}
          >
            <TimelineItem block={block} date={date} onPress={() => onOpenItem(block.item)} />
          </View>
        ))}
      </View>
      {currentTime !== null && (
        <View
          accessible
          role="img"
          aria-label={t("calendar.currentTime", { time: currentTime })}
          className="absolute left-1 right-0 h-8 flex-row items-center"
          style={{ top: getOffset(focusMinute), pointerEvents: "none" }}
        >
          <View className="w-12 items-center rounded-full bg-danger py-0.5">
            <Text variant="micro" tone="onAccent" maxFontSizeMultiplier={LABEL_FONT_SCALE}>
              {currentTime}
            </Text>
          </View>
          <View className="h-0.5 flex-1 bg-danger" />
        </View>
      )}
    </View>
  );
}
