import { calendarSourceSchema } from "@foyer/contract/calendar";
import type { CalendarSource } from "@foyer/contract/calendar";
import { addDaysToDate } from "@foyer/contract/core/time";
import { daysInWeek } from "date-fns/constants";
import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ScrollView } from "react-native";
import { DateGrid } from "../../components/calendar/DateGrid";
import { DayTimeline } from "../../components/calendar/DayTimeline";
import { SwipeArea } from "../../components/calendar/SwipeArea";
import { SwipeScrollView } from "../../components/calendar/SwipeScrollView";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { useAppNavigation } from "../../routes/navigation";
import { useCalendarMonth, useCalendarPreferences, useSchoolClock } from "../../services/calendar";
import { layOutDay, selectDayItems } from "../../services/calendarLayout";
import type { ScheduledItem } from "../../services/calendarLayout";
import {
  getMonthStart,
  isInSameMonth,
  listMonthWeeks,
  listWeekDates,
} from "../../services/calendarPeriods";
import { AddClassButton } from "./AddClassButton";
import { CalendarTitle } from "./CalendarTitle";
import { CalendarToolbar } from "./CalendarToolbar";
import { DayAgenda } from "./DayAgenda";
import { DayMenus } from "./DayMenus";
import { ImportedClassSheet } from "./ImportedClassSheet";

export function CalendarScreen(): ReactElement {
  const navigation = useAppNavigation();
  const now = useSchoolClock();
  const isMonthView = useCalendarPreferences((preferences) => preferences.view === "month");
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [importedClass, setImportedClass] = useState<ScheduledItem | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const date = chosenDate ?? now.date;
  const query = useCalendarMonth(date);
  const items = query.data ?? [];
  const dayItems = selectDayItems(items, date);

  /** Today is stored as null, so that an app left open overnight moves on to the new day. */
  function selectDate(nextDate: string): void {
    setChosenDate(nextDate === now.date ? null : nextDate);
  }

  function shiftPeriod(step: number): void {
    if (!isMonthView) return selectDate(addDaysToDate(date, step));
    const monthStart = getMonthStart(date, step);
    selectDate(isInSameMonth(monthStart, now.date) ? now.date : monthStart);
  }

  function getSources(cellDate: string): CalendarSource[] {
    const sources = new Set(selectDayItems(items, cellDate).map((item) => item.source));
    return calendarSourceSchema.options.filter((source) => sources.has(source));
  }

  function openItem(item: ScheduledItem): void {
    if (item.source === "event") navigation.navigate("EventDetail", { eventId: item.sourceId });
    else if (item.isImported) setImportedClass(item);
    else navigation.navigate("EditClass", { classSessionId: item.sourceId });
  }

  const dateGrid = (
    <DateGrid
      weeks={isMonthView ? listMonthWeeks(date) : [listWeekDates(date)]}
      selectedDate={date}
      today={now.date}
      getSources={getSources}
      onSelect={selectDate}
    />
  );

  return (
    <Screen
      header="large"
      titleContent={<CalendarTitle />}
      isScrollable={false}
      floatingButton={<AddClassButton date={date} />}
    >
      <CalendarToolbar
        date={date}
        onShift={shiftPeriod}
        onSelectToday={date === now.date ? undefined : () => selectDate(now.date)}
      />
      {!isMonthView && (
        <View className="gap-2 overflow-hidden px-4 pb-2">
          <SwipeArea onSwipe={(step) => shiftPeriod(step * daysInWeek)}>{dateGrid}</SwipeArea>
          <DayMenus date={date} dayItems={dayItems} />
        </View>
      )}
      <SwipeScrollView
        key={isMonthView ? "month" : "day"}
        ref={scrollViewRef}
        onSwipe={shiftPeriod}
        onRefresh={query.refetch}
      >
        {isMonthView && dateGrid}
        <ScreenState query={query}>
          {() =>
            isMonthView ? (
              <DayAgenda date={date} dayItems={dayItems} onOpenItem={openItem} />
            ) : (
              <DayTimeline
                key={date}
                date={date}
                blocks={layOutDay(dayItems, date)}
                currentTime={date === now.date ? now.time : null}
                onOpenItem={openItem}
                onMeasureFocus={(offset) =>
                  scrollViewRef.current?.scrollTo({ y: offset, animated: false })
                }
              />
            )
          }
        </ScreenState>
      </SwipeScrollView>
      {importedClass && (
        <ImportedClassSheet item={importedClass} onClose={() => setImportedClass(null)} />
      )}
    </Screen>
  );
}
