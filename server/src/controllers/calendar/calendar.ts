import type { CalendarItem, CalendarRange, CalendarSource } from "@foyer/contract/calendar";
import { toMinuteOfDay } from "@foyer/contract/core/time";
import { WEEKDAYS } from "@foyer/contract/core/weekdays";
import type { AppContext } from "../../context.ts";
import type { ClassSessionRow } from "../../models/classSessions.ts";
import type { MenuDayRow } from "../../models/menuDays.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import {
  selectEvents,
  selectImportedSessions,
  selectMenuDays,
  selectWeeklyClasses,
} from "./calendarQueries.ts";
import { getInstantLookup, getSchoolDay, listSchoolDays, toIsoText } from "./schoolDays.ts";

type WeeklyClass = Omit<ClassSessionRow, "userId">;

interface DatedRow {
  sourceId: string;
  title: string;
  room: string;
  startsAt: Date;
  endsAt: Date;
}

function expandWeeklyClasses(
  weeklyClasses: WeeklyClass[],
  range: CalendarRange,
  timeZone: string,
): CalendarItem[] {
  const getInstant = getInstantLookup(timeZone);
  const slotsByWeekday = WEEKDAYS.map((weekday) =>
    weeklyClasses
      .filter((row) => row.weekday === weekday)
      .map((row) => ({
        row,
        startMinute: toMinuteOfDay(row.start),
        endMinute: toMinuteOfDay(row.end),
      })),
  );

  const items: CalendarItem[] = [];
  for (const { date, weekday, firstMinute } of listSchoolDays(range, timeZone)) {
    for (const { row, startMinute, endMinute } of slotsByWeekday[weekday - 1] ?? []) {
      const { id, title, room, repeatFrom, repeatUntil } = row;
      if (date > repeatUntil || date < (repeatFrom ?? date)) continue;
      const startsAt = getInstant(firstMinute + startMinute);
      const endsAt = getInstant(firstMinute + endMinute);
      // A start inside the hour that daylight saving skips can resolve to after the end.
      if (startsAt < endsAt)
        items.push({ source: "class", sourceId: id, title, room, startsAt, endsAt });
    }
  }
  return items;
}

/** A lecture that two imported timetables have in common is listed once. */
function deduplicateAcrossImports(rows: DatedRow[]): DatedRow[] {
  const importIdsByKey = new Map<string, string>();
  return rows.filter(({ sourceId, title, room, startsAt, endsAt }) => {
    const key = `${startsAt.getTime()} ${endsAt.getTime()} ${title}\0${room}`;
    const firstImportId = importIdsByKey.get(key) ?? sourceId;
    importIdsByKey.set(key, firstImportId);
    return firstImportId === sourceId;
  });
}

function toDatedItem(source: CalendarSource, row: DatedRow, isImported?: boolean): CalendarItem {
  return {
    source,
    sourceId: row.sourceId,
    title: row.title,
    room: row.room,
    startsAt: toIsoText(row.startsAt.getTime()),
    endsAt: toIsoText(row.endsAt.getTime()),
    isImported,
  };
}

function toMenuItem(
  { id, date, venue, lunch, dinner }: MenuDayRow,
  timeZone: string,
): CalendarItem {
  const { startMs, endMs } = getSchoolDay(date, timeZone);
  return {
    source: "menu",
    sourceId: id,
    title: venue,
    startsAt: toIsoText(startMs),
    endsAt: toIsoText(endMs),
    meals: { lunch, dinner },
  };
}

function compareStarts(first: CalendarItem, second: CalendarItem): number {
  if (first.startsAt === second.startsAt) return 0;
  return first.startsAt < second.startsAt ? -1 : 1;
}

export async function listCalendarItems(
  { database, config }: AppContext,
  user: AuthenticatedUser,
  range: CalendarRange,
): Promise<{ items: CalendarItem[] }> {
  const timeZone = config.SCHOOL_TIME_ZONE;
  const values = {
    ...range,
    userId: user.id,
    fromInstant: toIsoText(getSchoolDay(range.from, timeZone).startMs),
    toInstant: toIsoText(getSchoolDay(range.to, timeZone).startMs),
  };
  const [menuRows, eventRows, weeklyClasses, importedRows] = await Promise.all([
    selectMenuDays(database, values),
    selectEvents(database, values),
    selectWeeklyClasses(database, values),
    selectImportedSessions(database, values),
  ]);
  const items = [
    ...menuRows.map((row) => toMenuItem(row, timeZone)),
    ...eventRows.map((row) => toDatedItem("event", row)),
    ...expandWeeklyClasses(weeklyClasses, range, timeZone),
    ...deduplicateAcrossImports(importedRows).map((row) => toDatedItem("class", row, true)),
  ];
  return { items: items.sort(compareStarts) };
}
