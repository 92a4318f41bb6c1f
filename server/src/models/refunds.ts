import type { EndReason } from "@foyer/contract/checkout";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { checkouts } from "./checkouts.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";

export const refunds = pgTable(
  "refunds",
  {
    /** Also the idempotency key of every attempt. */
    id: createIdColumn(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    amount: integer().notNull(),
    reason: text().$type<EndReason>().notNull(),
    attemptCount: integer().notNull().default(0),
    lastError: text(),
    /** Null once completed. */
    nextAttemptAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
    /** When the gateway accepted it. A cash refund is complete when it is recorded. */
    completedAt: createInstantColumn(),
  },
  (table) => [
    index("refunds_checkout_index").on(table.checkoutId),
    index("refunds_completed_at_index").on(table.completedAt, table.createdAt, table.id),
    index("refunds_next_attempt_index")
      .on(table.nextAttemptAt)
      .where(sql`next_attempt_at is not null`),
    check("refunds_amount_check", sql`amount > 0`),
  ],
);
