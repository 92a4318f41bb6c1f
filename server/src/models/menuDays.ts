import { sql } from "drizzle-orm";
import { date, index, jsonb, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { createIdColumn } from "./columns.ts";

export const MENU_DAY_UNIQUE_INDEX = "menu_days_date_venue_unique";

export const menuDays = pgTable(
  "menu_days",
  {
    id: createIdColumn(),
    date: date().notNull(),
    venue: text().notNull(),
    lunch: jsonb().$type<string[]>().notNull().default([]),
    dinner: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex(MENU_DAY_UNIQUE_INDEX).on(table.date, sql`lower(${table.venue})`),
    index("menu_days_order_index").on(table.date, table.venue),
  ],
);
export type MenuDayRow = typeof menuDays.$inferSelect;
