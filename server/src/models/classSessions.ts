import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn } from "./columns.ts";
import { users } from "./users.ts";

/** Weekly classes added by hand. `start` and `end` are `HH:mm` in the school's time zone. */
export const classSessions = pgTable(
  "class_sessions",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    room: text().notNull().default(""),
    weekday: integer().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    repeatFrom: date(),
    repeatUntil: date().notNull(),
  },
  (table) => [
    index("class_sessions_user_index").on(table.userId, table.weekday, table.start, table.id),
    check("class_sessions_weekday_check", sql`${table.weekday} between 1 and 7`),
  ],
);
export type ClassSessionRow = typeof classSessions.$inferSelect;
