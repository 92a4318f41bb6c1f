import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { files } from "./files.ts";

export const EVENT_CAPACITY_CONSTRAINT = "events_capacity_check";

export const events = pgTable(
  "events",
  {
    id: createIdColumn(),
    title: text().notNull(),
    description: text().notNull().default(""),
    coverFileId: uuid().references(() => files.id),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    place: text().notNull(),
    capacity: integer().notNull(),
    /** Paid and used tickets. Only controllers/checkout changes it, and `reservedCount`. */
    soldCount: integer().notNull().default(0),
    /** Tickets of pending checkouts that have a reservation. */
    reservedCount: integer().notNull().default(0),
    maxTicketsPerUser: integer().notNull().default(1),
    priceMember: integer().notNull(),
    priceRegular: integer().notNull(),
    salesOpenAt: createInstantColumn().notNull(),
    salesCloseAt: createInstantColumn().notNull(),
    membersOnly: boolean().notNull().default(false),
    status: text({ enum: ["draft", "published", "cancelled"] })
      .notNull()
      .default("draft"),
    /** The first publication, which alone is announced. */
    publishedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("events_starts_at_index").on(table.startsAt, table.id),
    index("events_ends_at_index").on(table.endsAt),
    index("events_cover_file_index").on(table.coverFileId),
    check(EVENT_CAPACITY_CONSTRAINT, sql`sold_count + reserved_count <= capacity`),
    check("events_counts_check", sql`sold_count >= 0 and reserved_count >= 0`),
  ],
);
export type EventRow = typeof events.$inferSelect;
