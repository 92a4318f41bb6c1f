import { MAX_ICS_FILE_MEGABYTES, MAX_IMPORTED_SESSIONS } from "@foyer/contract/classImports";
import type { ClassImportRequest } from "@foyer/contract/classImports";
import { listChildren, readCalendars, readText } from "./ics/components";
import { REPLACEMENT_CHARACTER } from "./ics/decoding";
import { readEvent } from "./ics/events";
import type { IcsEvent } from "./ics/events";
import { IcsImportError } from "./ics/IcsImportError";
import { iterateOccurrences } from "./ics/occurrences";
import type { Occurrence } from "./ics/occurrences";
import { createIterationBudget } from "./ics/recurrenceRules";
import { groupIntoSeries } from "./ics/series";
import { MAX_TIME_MS, MIN_TIME_MS } from "./ics/times";
import { createZoneResolver } from "./ics/zoneResolver";

const MAX_FILE_BYTES = MAX_ICS_FILE_MEGABYTES * 1024 * 1024;

export const SKIP_REASONS = ["allDay", "cancelled", "zeroLength", "unreadable"] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The body of `POST /class-sessions/import`, and the facts that the preview shows. */
export interface ParsedIcsFile extends ClassImportRequest {
  calendarName: string;
  sessionCount: number;
  /** The starts of the first and the last class; null when there is none. */
  period: StartRange | null;
  /** The start of the last class that was taken from a rule with no end. */
  openEndedUntil: string | null;
  skippedCount: number;
  skippedCountsByReason: Record<SkipReason, number>;
  unknownTimeZones: string[];
  hasUndecodedText: boolean;
}

interface StartRange {
  firstStartsAt: string;
  lastStartsAt: string;
}

export function assertIcsFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new IcsImportError("file_too_large");
}

function getSkipReason({ event, startMs, endMs }: Occurrence): SkipReason | null {
  if (event.isCancelled) return "cancelled";
  if (event.isAllDay) return "allDay";
  if (endMs === startMs) return "zeroLength";
  return startMs >= MIN_TIME_MS && endMs > startMs && endMs <= MAX_TIME_MS ? null : "unreadable";
}

function getStartRange(occurrences: Occurrence[]): StartRange | null {
  if (occurrences.length === 0) return null;
  const instants = occurrences.map((occurrence) => occurrence.startMs);
  return {
    firstStartsAt: new Date(Math.min(...instants)).toISOString(),
    lastStartsAt: new Date(Math.max(...instants)).toISOString(),
  };
}

function groupIntoEntries(occurrences: Occurrence[]): ClassImportRequest["entries"] {
  const entriesByEvent = new Map<IcsEvent, ClassImportRequest["entries"][number]>();
  for (const { event, startMs, endMs } of occurrences) {
    const { uid, title, room } = event;
    const entry = entriesByEvent.get(event) ?? { uid, title, room, sessions: [] };
    entry.sessions.push({
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(endMs).toISOString(),
    });
    entriesByEvent.set(event, entry);
  }
  return [...entriesByEvent.values()];
}

/**
 * Expands an .ics file into dated class sessions. Floating times are read in `timeZone`, the
 * school's. The result depends on neither the device's zone nor the current date.
 *
 * @throws {IcsImportError} if `text` is not a complete calendar or exceeds a limit.
 */
export function parseIcsFile(text: string, timeZone: string): ParsedIcsFile {
  assertIcsFileSize(new TextEncoder().encode(text.slice(0, MAX_FILE_BYTES + 1)).length);
  const calendars = readCalendars(text);
  const budget = createIterationBudget();
  const zones = createZoneResolver(calendars, timeZone, budget);
  const components = listChildren(calendars, "VEVENT");
  const events = components.flatMap((component) => readEvent(component, zones) ?? []);

  const unreadable = components.length - events.length;
  const skippedCountsByReason = { allDay: 0, cancelled: 0, zeroLength: 0, unreadable };
  const occurrences: Occurrence[] = [];
  for (const series of groupIntoSeries(events)) {
    for (const occurrence of iterateOccurrences(series, budget)) {
      const skipReason = getSkipReason(occurrence);
      if (skipReason) skippedCountsByReason[skipReason] += 1;
      else occurrences.push(occurrence);
      if (occurrences.length > MAX_IMPORTED_SESSIONS) throw new IcsImportError("too_many_sessions");
    }
  }

  const names = calendars.map(
    (calendar) => readText(calendar, "x-wr-calname") || readText(calendar, "name"),
  );
  const entries = groupIntoEntries(occurrences);
  return {
    calendarName: names.find(Boolean) ?? "",
    entries,
    sessionCount: occurrences.length,
    period: getStartRange(occurrences),
    openEndedUntil:
      getStartRange(occurrences.filter(({ isOpenEnded }) => isOpenEnded))?.lastStartsAt ?? null,
    skippedCount: Object.values(skippedCountsByReason).reduce((total, count) => total + count),
    skippedCountsByReason,
    unknownTimeZones: zones.unknownTimeZones,
    hasUndecodedText: entries.some(({ title, room }) =>
      (title + room).includes(REPLACEMENT_CHARACTER),
    ),
  };
}
