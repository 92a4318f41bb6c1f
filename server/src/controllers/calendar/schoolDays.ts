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
  /** Wall-clock minutes from 1970-01-01 00:00 to this day's 00:00. */
  firstMinute: number;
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
      firstMinute: Date.parse(date) / millisecondsInMinute,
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

function resolveWallClockMinute(wallClockMinute: number, timeZone: string): Date {
  const wallClockText = new Date(wallClockMinute * millisecondsInMinute).toISOString();
  const [date, time] = [wallClockText.slice(0, 10), wallClockText.slice(11, 16)];
  const { startMs, endMs } = getSchoolDay(date, timeZone);
  const hasOffsetChange = endMs - startMs !== millisecondsInDay;
  if (hasOffsetChange) return toInstant(date, time, timeZone);
  return new Date(startMs + toMinuteOfDay(time) * millisecondsInMinute);
}

/** Returns the function from a day's `firstMinute`, plus a minute of that day, to its ISO instant. */
export const getInstantLookup = memoizeByKey((timeZone: string) =>
  memoizeByKey((wallClockMinute: number) =>
    resolveWallClockMinute(wallClockMinute, timeZone).toISOString(),
  ),
);
