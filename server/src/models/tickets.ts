import type { EndReason, PaymentMethod } from "@foyer/contract/checkout";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { checkouts } from "./checkouts.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { events } from "./events.ts";
import { users } from "./users.ts";

export const TICKET_SEQUENCE_CONSTRAINT = "tickets_sequence_number_unique";

export const tickets = pgTable(
  "tickets",
  {
    id: createIdColumn(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    /**
     * From 1 to `maxTicketsPerUser`, unique among a user's live tickets for the event, so that
     * concurrent requests cannot exceed that limit.
     */
    sequenceNumber: integer().notNull(),
    qrToken: text().notNull().unique("tickets_qr_token_unique"),
    status: text({ enum: ["pending", "paid", "used", "refunded", "void"] })
      .notNull()
      .default("pending"),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    /** This ticket's share of its checkout's total. */
    paidAmount: integer().notNull(),
    createdAt: createInstantColumn().notNull(),
    issuedBy: uuid().references(() => users.id),
    /** Null if the ticket was never valid. */
    paidAt: createInstantColumn(),
    usedAt: createInstantColumn(),
    scannedBy: uuid().references(() => users.id),
    /** When and why the ticket became void or refunded. */
    endedAt: createInstantColumn(),
    endReason: text().$type<EndReason>(),
    refundedBy: uuid().references(() => users.id),
  },
  (table) => [
    uniqueIndex(TICKET_SEQUENCE_CONSTRAINT)
      .on(table.userId, table.eventId, table.sequenceNumber)
      .where(sql`ended_at is null`),
    index("tickets_user_index").on(table.userId, table.createdAt, table.id),
    index("tickets_event_index").on(table.eventId, table.status),
    index("tickets_checkout_index").on(table.checkoutId),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;
