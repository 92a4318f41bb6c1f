import { daysInWeek } from "date-fns/constants";
import { addDaysToDate } from "./time.ts";

/** ISO weekdays, Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the ISO weekday of a calendar date (`YYYY-MM-DD`). */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || daysInWeek;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getWeekday(date));
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getNextWeekdayDate(date: string, weekday: number): string {
  return addDaysToDate(date, (weekday - getWeekday(date) + daysInWeek) % daysInWeek);
}
