import { TZDate, tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute, minutesInHour } from "date-fns/constants";

/** Returns the calendar date (`YYYY-MM-DD`) and wall-clock time (`HH:mm`) of `instant` in `timeZone`. */
export function toWallClock(instant: Date, timeZone: string): { date: string; time: string } {
  const offsetMs = tzOffset(timeZone, instant) * millisecondsInMinute;
  const isoText = new Date(instant.getTime() + offsetMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date` (`YYYY-MM-DD`). */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

/** Adds `dayCount` days to a calendar date (`YYYY-MM-DD`). No time zone is involved. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Converts a wall-clock `time` (`HH:mm`) to minutes after 00:00. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}
