import { millisecondsInDay, millisecondsInMinute, minutesInHour } from "date-fns/constants";

/** A time zone: returns its offset from UTC, in milliseconds, at the instant `epochMs`. */
export type OffsetLookup = (epochMs: number) => number;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Reads numeric fields only: on Hermes, `timeZoneName` and so @date-fns/tz need polyfills. */
export function getZoneOffsetMs(timeZone: string, epochMs: number): number {
  const minuteMs = Math.floor(epochMs / millisecondsInMinute) * millisecondsInMinute;
  const fields = getFormatter(timeZone).format(minuteMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteMs;
}

/**
 * Returns the instant of `wallClockMs`, a wall-clock time encoded as if it were UTC. A time that is
 * skipped or repeated takes the offset before the change, as in RFC 5545.
 */
export function resolveWallClock(wallClockMs: number, getOffset: OffsetLookup): number {
  const offsetBefore = getOffset(wallClockMs - millisecondsInDay);
  const offsetAfter = getOffset(wallClockMs - offsetBefore);
  const isAfterChange = getOffset(wallClockMs - offsetAfter) === offsetAfter;
  return wallClockMs - (isAfterChange ? offsetAfter : offsetBefore);
}

/** Returns the calendar date (`YYYY-MM-DD`) and wall-clock time (`HH:mm`) of `instant` in `timeZone`. */
export function toWallClock(instant: Date, timeZone: string): { date: string; time: string } {
  const epochMs = instant.getTime();
  const isoText = new Date(epochMs + getZoneOffsetMs(timeZone, epochMs)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date` (`YYYY-MM-DD`). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(date) + toMinuteOfDay(time) * millisecondsInMinute;
  if (Number.isNaN(wallClockMs)) return new Date(NaN);
  return new Date(resolveWallClock(wallClockMs, (epochMs) => getZoneOffsetMs(timeZone, epochMs)));
}

/** Adds `dayCount` days to a calendar date (`YYYY-MM-DD`). No time zone is involved. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Converts a wall-clock `time` (`HH:mm`) to minutes after 00:00. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}
