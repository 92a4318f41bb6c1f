import type { CalendarSource } from "@foyer/contract/calendar";
import { WEEKDAYS } from "@foyer/contract/core/weekdays";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatters } from "../../formatting/useFormatters";
import { isInSameMonth } from "../../services/calendarPeriods";
import { Text } from "../text/Text";
import { DateCell } from "./DateCell";

interface DateGridProps {
  weeks: string[][];
  selectedDate: string;
  today: string;
  getSources: (date: string) => CalendarSource[];
  onSelect: (date: string) => void;
}

/** On a narrow phone it extends into the page margin, to keep seven 44-point columns. */
export function DateGrid({
  weeks,
  selectedDate,
  today,
  getSources,
  onSelect,
}: DateGridProps): ReactElement {
  const { formatWeekday } = useFormatters();
  return (
    <View className="w-full min-w-[308px] self-center rounded-card bg-surface pb-1 pt-2.5">
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="micro"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, "short")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <DateCell
              key={date}
              date={date}
              sources={getSources(date)}
              isSelected={date === selectedDate}
              isToday={date === today}
              isOutsideMonth={!isInSameMonth(date, selectedDate)}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
