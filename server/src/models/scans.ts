import type { ScanReason, ScanResult } from "@foyer/contract/scan";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createInstantColumn } from "./columns.ts";
import { memberships } from "./memberships.ts";
import { orders } from "./orders.ts";
import { tickets } from "./tickets.ts";
import { users } from "./users.ts";

/** Every scan with its answer, which a retry gets again. */
export const scans = pgTable(
  "scans",
  {
    id: uuid().primaryKey(),
    /** The scanner's event as sent, hence no foreign key. Null for a pickup code or a card. */
    eventId: uuid(),
    ticketId: uuid().references(() => tickets.id),
    orderId: uuid().references(() => orders.id),
    membershipId: uuid().references(() => memberships.id),
    result: text().$type<ScanResult>().notNull(),
    reason: text().$type<ScanReason>(),
    /** For `already_used`: when and by whom the ticket was checked in or the order collected. */
    usedAt: createInstantColumn(),
    usedBy: uuid().references(() => users.id),
    scannedAt: createInstantColumn().notNull(),
    scannedBy: uuid()
      .notNull()
      .references(() => users.id),
    revertedAt: createInstantColumn(),
    revertedBy: uuid().references(() => users.id),
  },
  (table) => [
    index("scans_event_index").on(table.eventId, table.scannedAt, table.id),
    index("scans_ticket_index").on(table.ticketId),
  ],
);
export type ScanRow = typeof scans.$inferSelect;

/** Returns whether `scan` checked a ticket in, reverted or not. */
export function isCheckIn(scan: ScanRow): boolean {
  return scan.result === "valid" && scan.ticketId !== null;
}

/** `isCheckIn` as a condition on `scans`. */
export const IS_CHECK_IN = sql<boolean>`(${scans.result} = 'valid' and ${scans.ticketId} is not null)`;
