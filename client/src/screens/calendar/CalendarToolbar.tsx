import { calendarSourceSchema } from "@foyer/contract/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { SOURCE_STYLES } from "../../components/calendar/sourceStyles";
import { Chip } from "../../components/controls/Chip";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useCalendarPreferences } from "../../services/calendar";

interface CalendarToolbarProps {
  date: string;
  onShift: (step: number) => void;
  /** Undefined while today is selected. */
  onSelectToday?: () => void;
}

export function CalendarToolbar({
  date,
  onShift,
  onSelectToday,
}: CalendarToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatMonth } = useFormatters();
  const { view, visibleSources, toggleSource } = useCalendarPreferences();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4"
      >
        {calendarSourceSchema.options.map((source) => (
          <Chip
            key={source}
            label={t(`calendar.sources.${source}`)}
            icon={SOURCE_STYLES[source].icon}
            isSelected={visibleSources[source]}
            onPress={() => toggleSource(source)}
          />
        ))}
      </ScrollView>
      <View className="flex-row items-center pl-4 pr-1.5">
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {view === "month" ? formatMonth(date) : formatLongDate(date)}
        </Text>
        {onSelectToday && (
          <IconButton
            icon="today"
            tone="accent"
            label={t("calendar.goToToday")}
            onPress={onSelectToday}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t(`calendar.views.${view}.previous`)}
          onPress={() => onShift(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t(`calendar.views.${view}.next`)}
          onPress={() => onShift(1)}
        />
      </View>
    </View>
  );
}
