import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const carpools = pgTable(
  "carpools",
  {
    id: createIdColumn(),
    kind: text({ enum: ["offer", "request"] })
      .notNull()
      .default("offer"),
    /** The author. On a request this is the passenger, and the one rider is whoever answers it. */
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    from: text().notNull(),
    to: text().notNull(),
    departAt: createInstantColumn().notNull(),
    /** Seats offered, or seats needed on a request. */
    seats: integer().notNull(),
    cancelledAt: createInstantColumn(),
    /** Set by moderation. */
    isHidden: boolean().notNull().default(false),
  },
  (table) => [
    index("carpools_departure_index").on(table.departAt, table.id),
    index("carpools_kind_departure_index").on(table.kind, table.departAt, table.id),
    index("carpools_driver_index").on(table.driverId, table.departAt),
  ],
);
export type CarpoolRow = typeof carpools.$inferSelect;

/** Changed only while the carpool's row is locked, which keeps the riders within the seats. */
export const carpoolRiders = pgTable(
  "carpool_riders",
  {
    carpoolId: uuid()
      .notNull()
      .references(() => carpools.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    joinedAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.carpoolId, table.userId] }),
    index("carpool_riders_user_index").on(table.userId),
  ],
);
