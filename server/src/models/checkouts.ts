import type {
  CheckoutKind,
  CheckoutLine,
  CheckoutStatus,
  EndReason,
  PaymentMethod,
} from "@foyer/contract/checkout";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn, EMPTY_ARRAY } from "./columns.ts";
import { coupons } from "./coupons.ts";
import { events } from "./events.ts";
import { membershipPlans } from "./membershipPlans.ts";
import { users } from "./users.ts";

export const PENDING_CHECKOUT_CONSTRAINT = "checkouts_pending_unique";

/** A snapshot taken at checkout. It does not keep its image from being deleted. */
export type StoredLine = Omit<CheckoutLine, "imageUrl"> & { imageFileId: string | null };

/** Every sale, by card or not. With `refunds`, it is the ledger that sales totals are read from. */
export const checkouts = pgTable(
  "checkouts",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<CheckoutKind>().notNull(),
    status: text().$type<CheckoutStatus>().notNull().default("pending"),
    endReason: text().$type<EndReason>(),
    lines: jsonb().$type<StoredLine[]>().notNull(),
    eventId: uuid().references(() => events.id),
    ticketIds: uuid().array().notNull().default(EMPTY_ARRAY),
    isReserved: boolean().notNull(),
    orderId: uuid(),
    planId: uuid().references(() => membershipPlans.id),
    /** The membership period that is being bought. */
    validFrom: date(),
    validTo: date(),
    couponId: uuid().references(() => coupons.id),
    couponCode: text(),
    subtotal: integer().notNull(),
    discount: integer().notNull(),
    total: integer().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    paymentId: text().unique("checkouts_payment_unique"),
    clientSecret: text(),
    paymentUrl: text(),
    /** Money received, whether or not it bought anything. */
    capturedAmount: integer().notNull().default(0),
    capturedAt: createInstantColumn(),
    /** The sum of this checkout's refunds, sent or not. */
    refundedAmount: integer().notNull().default(0),
    /** When reconciliation next asks the gateway. Null once no capture is expected. */
    nextCheckAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    /** When it left `pending` without being fulfilled. */
    endedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex(PENDING_CHECKOUT_CONSTRAINT)
      .on(table.userId, sql`coalesce(event_id::text, kind)`)
      .where(sql`status = 'pending'`),
    index("checkouts_next_check_index")
      .on(table.nextCheckAt)
      .where(sql`next_check_at is not null`),
    index("checkouts_event_index").on(table.eventId),
    index("checkouts_captured_at_index")
      .on(table.capturedAt)
      .where(sql`captured_at is not null`),
    check("checkouts_total_check", sql`total = subtotal - discount and total >= 0`),
    check("checkouts_refunded_amount_check", sql`refunded_amount between 0 and captured_amount`),
  ],
);
export type CheckoutRow = typeof checkouts.$inferSelect;
