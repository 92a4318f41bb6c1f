import type { CalendarRange } from "@foyer/contract/calendar";
import { addDaysToDate, toInstant, toMinuteOfDay } from "@foyer/contract/core/time";
import { getWeekday } from "@foyer/contract/core/weekdays";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

const MAX_CACHE_SIZE = 20_000;

/** A calendar date with its bounds in the school's time zone. */
export interface SchoolDay {
  date: string;
  nextDate: string;
  weekday: number;
  timeZone: string;
  startMs: number;
  endMs: number;
}

/** Zone look-ups and date formatting would otherwise take most of a calendar request's time. */
function memoizeByKey<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

export const toIsoText = memoizeByKey((epochMs: number) => new Date(epochMs).toISOString());

const getDayLookup = memoizeByKey((timeZone: string) =>
  memoizeByKey((date: string): SchoolDay => {
    const nextDate = addDaysToDate(date, 1);
    return {
      date,
      nextDate,
      weekday: getWeekday(date),
      timeZone,
      startMs: toInstant(date, "00:00", timeZone).getTime(),
      endMs: toInstant(nextDate, "00:00", timeZone).getTime(),
    };
  }),
);

export function getSchoolDay(date: string, timeZone: string): SchoolDay {
  return getDayLookup(timeZone)(date);
}

export function listSchoolDays({ from, to }: CalendarRange, timeZone: string): SchoolDay[] {
  const days = [];
  let day = getSchoolDay(from, timeZone);
  while (day.date < to) {
    days.push(day);
    day = getSchoolDay(day.nextDate, timeZone);
  }
  return days;
}

/** Returns the epoch milliseconds of `time` (`HH:mm`) on `day`. */
export function resolveTimeOfDay(day: SchoolDay, time: string): number {
  const hasOffsetChange = day.endMs - day.startMs !== millisecondsInDay;
  if (hasOffsetChange) return toInstant(day.date, time, day.timeZone).getTime();
  return day.startMs + toMinuteOfDay(time) * millisecondsInMinute;
}
