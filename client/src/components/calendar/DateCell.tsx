import type { CalendarSource } from "@foyer/contract/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../formatting/useFormatters";
import { Touchable } from "../buttons/Touchable";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tokens";
import { SOURCE_STYLES } from "./sourceStyles";

interface DateState {
  isSelected: boolean;
  isToday: boolean;
  isOutsideMonth: boolean;
}

interface DateCellProps extends DateState {
  date: string;
  sources: CalendarSource[];
  onPress: () => void;
}

function getNumberStyle({ isSelected, isToday, isOutsideMonth }: DateState): {
  className: string;
  tone: Tone;
} {
  if (isSelected) return { className: "border-accent bg-accent", tone: "onAccent" };
  if (isToday) return { className: "border-accent bg-transparent", tone: "accent" };
  return {
    className: "border-transparent bg-transparent",
    tone: isOutsideMonth ? "muted" : "default",
  };
}

export function DateCell({ date, sources, onPress, ...state }: DateCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { className, tone } = getNumberStyle(state);
  const labelParts = [
    formatLongDate(date),
    state.isToday && t("calendar.today"),
    ...sources.map((source) => t(`calendar.sources.${source}`)),
    state.isSelected && t("calendar.selected"),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      className="flex-1 items-center pt-1"
      onPress={onPress}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-[1.5px] ${className}`}
      >
        <Text
          variant={state.isOutsideMonth ? "body" : "label"}
          tone={tone}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="h-3 flex-row items-center gap-[3px]">
        {sources.map((source) => (
          <View key={source} className={SOURCE_STYLES[source].markerClassName} />
        ))}
      </View>
    </Touchable>
  );
}
