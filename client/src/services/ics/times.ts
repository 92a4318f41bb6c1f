import { MAX_YEAR, MIN_YEAR } from "@foyer/contract/core/fields";
import { resolveWallClock } from "@foyer/contract/core/time";
import type { OffsetLookup } from "@foyer/contract/core/time";
import { millisecondsInDay } from "date-fns/constants";

export interface IcsTime {
  /** The wall-clock time, encoded as if it were UTC so that the device's zone plays no part. */
  wallClockMs: number;
  isDate: boolean;
  getOffset: OffsetLookup;
}

/** ical.js turns a date without `VALUE=DATE` into `2027-01-11T::`. */
const JCAL_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/;

/** The range of instants that the API accepts. */
export const MIN_TIME_MS = Date.UTC(MIN_YEAR, 0, 1);
export const MAX_TIME_MS = Date.UTC(MAX_YEAR, 11, 31);

const getUtcOffset: OffsetLookup = () => 0;

/** Parses a jCal date or date-time in the zone `getOffset`, unless it is UTC. Null if invalid. */
export function parseTime(value: unknown, getOffset: OffsetLookup): IcsTime | null {
  const [, date, time, seconds = "00", utcSuffix] = JCAL_TIME_PATTERN.exec(String(value)) ?? [];
  const wallClockMs = Date.parse(`${date}T${time ?? "00:00"}:${seconds}Z`);
  if (!date || Number.isNaN(wallClockMs)) return null;
  // `Date.parse` rolls 30 February over into March.
  if (new Date(date).getUTCDate() !== Number(date.slice(8))) return null;
  return { wallClockMs, isDate: !time, getOffset: utcSuffix ? getUtcOffset : getOffset };
}

export function toEpochMs({ wallClockMs, getOffset }: IcsTime): number {
  return resolveWallClock(wallClockMs, getOffset);
}

export function shiftTime(time: IcsTime, wallClockDeltaMs: number): IcsTime {
  return { ...time, wallClockMs: time.wallClockMs + wallClockDeltaMs };
}

/** Returns the instant of `time` as a wall-clock time of the zone `getOffset`. */
export function convertToZone(time: IcsTime, getOffset: OffsetLookup): IcsTime {
  if (time.getOffset === getOffset) return time;
  const epochMs = toEpochMs(time);
  return { ...time, wallClockMs: epochMs + getOffset(epochMs), getOffset };
}

export function getDayIndex(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInDay);
}
