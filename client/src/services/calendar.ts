import { calendarRoutes } from "@foyer/contract/calendar";
import type { CalendarItem, CalendarSource } from "@foyer/contract/calendar";
import { toWallClock } from "@foyer/contract/core/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { scheduleItems } from "./calendarLayout";
import type { ScheduledItem } from "./calendarLayout";
import { getMonthGridRange } from "./calendarPeriods";
import { useRouteQuery } from "./routeHooks";
import { useSchool } from "./school";
import { useServerTime } from "./serverClock";
import { createUserStore } from "./userStore";

const CLOCK_INTERVAL_MS = 30_000;

export type CalendarView = "month" | "day";

interface CalendarPreferences {
  view: CalendarView;
  visibleSources: Record<CalendarSource, boolean>;
  setView: (view: CalendarView) => void;
  toggleSource: (source: CalendarSource) => void;
}

export const useCalendarPreferences = createUserStore<CalendarPreferences>("calendar", (set) => ({
  view: "month",
  visibleSources: { event: true, class: true, menu: true },
  setView: (view) => set({ view }),
  toggleSource: (source) =>
    set(({ visibleSources }) => ({
      visibleSources: { ...visibleSources, [source]: !visibleSources[source] },
    })),
}));

/** Returns the items of the visible sources, for the whole weeks around the month of `date`. */
export function useCalendarMonth(date: string): UseQueryResult<ScheduledItem[]> {
  const { timeZone } = useSchool();
  const visibleSources = useCalendarPreferences((preferences) => preferences.visibleSources);
  const select = useCallback(
    ({ items }: { items: CalendarItem[] }) =>
      scheduleItems(
        items.filter((item) => visibleSources[item.source]),
        timeZone,
      ),
    [timeZone, visibleSources],
  );
  return useRouteQuery(
    calendarRoutes.list,
    { query: getMonthGridRange(date) },
    { select, persistence: "recent" },
  );
}

/** Returns the current date and time in the school's zone, and follows them. */
export function useSchoolClock(): { date: string; time: string } {
  const { timeZone } = useSchool();
  return toWallClock(new Date(useServerTime(CLOCK_INTERVAL_MS)), timeZone);
}
