import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Text } from "../../components/text/Text";
import { useCalendarPreferences } from "../../services/calendar";
import type { CalendarView } from "../../services/calendar";

const VIEWS: CalendarView[] = ["month", "day"];

/** The screen's title with the view switch, which wraps below it when text is large. */
export function CalendarTitle(): ReactElement {
  const { t } = useTranslation();
  const { view, setView } = useCalendarPreferences();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pr-1.5">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {t("calendar.title")}
      </Text>
      <View className="min-w-32">
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}.name`) }))}
          value={view}
          onChange={setView}
        />
      </View>
    </View>
  );
}
