import { and, eq, gt, gte, isNull, lt, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { classImports, importedSessions } from "../../models/classImports.ts";
import { classSessions } from "../../models/classSessions.ts";
import { events } from "../../models/events.ts";
import { menuDays } from "../../models/menuDays.ts";

const USER_ID = sql.placeholder("userId");
const FROM_DATE = sql.placeholder("from");
const TO_DATE = sql.placeholder("to");

function matchOverlap(table: { startsAt: PgColumn; endsAt: PgColumn }): SQL | undefined {
  return and(
    gt(table.endsAt, sql.placeholder("fromInstant")),
    lt(table.startsAt, sql.placeholder("toInstant")),
  );
}

export const selectEvents = prepareQuery("calendar_events", (database) => {
  const { id, title, place, startsAt, endsAt, status } = events;
  return database
    .select({ sourceId: id, title, room: place, startsAt, endsAt })
    .from(events)
    .where(and(sql`${status} = 'published'`, matchOverlap(events)));
});

export const selectWeeklyClasses = prepareQuery("calendar_weekly_classes", (database) => {
  const { id, userId, title, room, weekday, start, end, repeatFrom, repeatUntil } = classSessions;
  return database
    .select({ id, title, room, weekday, start, end, repeatFrom, repeatUntil })
    .from(classSessions)
    .where(
      and(
        eq(userId, USER_ID),
        gte(repeatUntil, FROM_DATE),
        or(isNull(repeatFrom), lt(repeatFrom, TO_DATE)),
      ),
    )
    .orderBy(weekday, start);
});

export const selectImportedSessions = prepareQuery("calendar_imported_sessions", (database) => {
  const { importId, title, room, startsAt, endsAt } = importedSessions;
  return database
    .select({ sourceId: importId, title, room, startsAt, endsAt })
    .from(classImports)
    .innerJoin(importedSessions, eq(importId, classImports.id))
    .where(and(eq(classImports.userId, USER_ID), matchOverlap(importedSessions)))
    .orderBy(startsAt, endsAt, title);
});

export const selectMenuDays = prepareQuery("calendar_menu_days", (database) =>
  database
    .select()
    .from(menuDays)
    .where(and(gte(menuDays.date, FROM_DATE), lt(menuDays.date, TO_DATE)))
    .orderBy(menuDays.date, menuDays.venue),
);
