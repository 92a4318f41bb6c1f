import type { OffsetLookup } from "@foyer/contract/core/time";
import { daysInWeek, millisecondsInDay, millisecondsInSecond } from "date-fns/constants";
import ICAL from "ical.js";
import { listProperties, readText } from "./components";
import type { IcsComponent } from "./components";
import { IcsImportError } from "./IcsImportError";
import { parseRule } from "./recurrenceRules";
import type { RecurrenceRule } from "./recurrenceRules";
import { convertToZone, getDayIndex, parseTime, shiftTime } from "./times";
import type { IcsTime } from "./times";
import type { ZoneResolver } from "./zoneResolver";

/** `wallClockMs` follows the clock across a daylight-saving change; `exactMs` is elapsed time. */
export interface IcsDuration {
  wallClockMs: number;
  exactMs: number;
}

export interface IcsPeriod {
  start: IcsTime;
  /** Set by an RDATE of type PERIOD alone. */
  duration?: IcsDuration;
}

export interface IcsEvent {
  uid: string;
  title: string;
  room: string;
  sequence: number;
  isCancelled: boolean;
  isAllDay: boolean;
  start: IcsTime;
  duration: IcsDuration;
  rules: RecurrenceRule[];
  addedPeriods: IcsPeriod[];
  excludedTimes: IcsTime[];
  /** The occurrence that this event overrides. */
  recurrenceId: IcsTime | undefined;
  /** RANGE=THISANDFUTURE: the override applies to the later occurrences too. */
  isRangeOverride: boolean;
}

function parseDuration(text: string): IcsDuration {
  const duration = ICAL.Duration.fromString(text);
  const dayCount = duration.isNegative ? 0 : duration.weeks * daysInWeek + duration.days;
  const wallClockMs = dayCount * millisecondsInDay;
  return { wallClockMs, exactMs: duration.toSeconds() * millisecondsInSecond - wallClockMs };
}

function computeDuration(start: IcsTime, end: IcsTime): IcsDuration {
  const endWallClockMs = convertToZone(end, start.getOffset).wallClockMs;
  return { wallClockMs: endWallClockMs - start.wallClockMs, exactMs: 0 };
}

function parsePeriod(value: unknown, getOffset: OffsetLookup): IcsPeriod {
  const [startValue, endValue]: unknown[] = Array.isArray(value) ? value : [value];
  const start = parseTime(startValue, getOffset);
  if (!start) throw new RangeError(`value (${String(value)}) is not a date or a date-time`);
  if (endValue === undefined) return { start };
  const end = parseTime(endValue, getOffset);
  return { start, duration: end ? computeDuration(start, end) : parseDuration(String(endValue)) };
}

/** An RDATE that is only a date takes its time of day from DTSTART. */
function applyTimeOfDay(period: IcsPeriod, start: IcsTime): IcsPeriod {
  if (!period.start.isDate) return period;
  const dayCount = getDayIndex(period.start.wallClockMs) - getDayIndex(start.wallClockMs);
  return { start: shiftTime(start, dayCount * millisecondsInDay) };
}

function parseEvent(component: IcsComponent, zones: ZoneResolver): IcsEvent | null {
  function readPeriods(name: string, getDefaultOffset: OffsetLookup): IcsPeriod[] {
    return listProperties(component, name).flatMap(([, { tzid }, , ...values]) => {
      const getOffset = tzid ? zones.resolveZone(tzid) : getDefaultOffset;
      return values.map((value) => parsePeriod(value, getOffset));
    });
  }

  // A cancelled occurrence may have no DTSTART.
  const start = ["dtstart", "recurrence-id"].flatMap((name) =>
    readPeriods(name, zones.getSchoolOffset),
  )[0]?.start;
  if (!start) return null;
  const end = readPeriods("dtend", start.getOffset)[0]?.start;
  const range = listProperties(component, "recurrence-id")[0]?.[1].range;
  return {
    uid: readText(component, "uid"),
    title: readText(component, "summary"),
    room: readText(component, "location"),
    sequence: Number(readText(component, "sequence")) || 0,
    isCancelled: /^CANCELL?ED$/i.test(readText(component, "status")),
    // Outlook may write an all-day entry from midnight to midnight, with this flag.
    isAllDay: start.isDate || /^TRUE$/i.test(readText(component, "x-microsoft-cdo-alldayevent")),
    start,
    duration: end
      ? computeDuration(start, end)
      : parseDuration(readText(component, "duration") || "PT0S"),
    rules: listProperties(component, "rrule").map((property) => parseRule(property[3], start)),
    addedPeriods: readPeriods("rdate", start.getOffset).map((period) =>
      applyTimeOfDay(period, start),
    ),
    excludedTimes: readPeriods("exdate", start.getOffset).map((period) => period.start),
    recurrenceId: readPeriods("recurrence-id", start.getOffset)[0]?.start,
    isRangeOverride: range?.toUpperCase() === "THISANDFUTURE",
  };
}

/** Reads a VEVENT. Returns null if it has no start, or a malformed time, duration, rule or zone. */
export function readEvent(component: IcsComponent, zones: ZoneResolver): IcsEvent | null {
  if (component.hasMalformedProperty) return null;
  try {
    return parseEvent(component, zones);
  } catch (error) {
    if (error instanceof IcsImportError) throw error;
    return null;
  }
}
