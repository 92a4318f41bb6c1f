import type { CalendarRange } from "@foyer/contract/calendar";
import { addDaysToDate } from "@foyer/contract/core/time";
import { getNextWeekdayDate, getWeekStart, WEEKDAYS } from "@foyer/contract/core/weekdays";
import { daysInWeek } from "date-fns/constants";

const MONDAY = 1;

/** Returns the first date of the month that is `monthOffset` months from that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const day = new Date(date);
  day.setUTCMonth(day.getUTCMonth() + monthOffset, 1);
  return day.toISOString().slice(0, 10);
}

export function isInSameMonth(firstDate: string, secondDate: string): boolean {
  return getMonthStart(firstDate) === getMonthStart(secondDate);
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: string): CalendarRange {
  return {
    from: getWeekStart(getMonthStart(date)),
    to: getNextWeekdayDate(getMonthStart(date, 1), MONDAY),
  };
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return WEEKDAYS.map((weekday) => getNextWeekdayDate(weekStart, weekday));
}

export function listMonthWeeks(date: string): string[][] {
  const { from, to } = getMonthGridRange(date);
  const weeks = [];
  for (let weekStart = from; weekStart < to; weekStart = addDaysToDate(weekStart, daysInWeek)) {
    weeks.push(listWeekDates(weekStart));
  }
  return weeks;
}
