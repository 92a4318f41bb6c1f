import type { OrderLine, OrderStatus } from "@foyer/contract/orders";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { checkouts } from "./checkouts.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { coupons } from "./coupons.ts";
import { users } from "./users.ts";

export const orders = pgTable(
  "orders",
  {
    id: createIdColumn(),
    number: integer().notNull().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    checkoutId: uuid()
      .notNull()
      .unique("orders_checkout_unique")
      .references(() => checkouts.id),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    discount: integer().notNull(),
    total: integer().notNull(),
    couponId: uuid().references(() => coupons.id),
    status: text().$type<OrderStatus>().notNull().default("pending"),
    pickupToken: text().notNull().unique("orders_pickup_token_unique"),
    paymentId: text(),
    createdAt: createInstantColumn().notNull(),
    /** Null if the order never took stock. */
    paidAt: createInstantColumn(),
    readyAt: createInstantColumn(),
    collectedAt: createInstantColumn(),
    collectedBy: uuid().references(() => users.id),
    refundedBy: uuid().references(() => users.id),
  },
  (table) => [
    index("orders_user_index").on(table.userId, table.createdAt, table.id),
    index("orders_status_index").on(table.status, table.createdAt, table.id),
  ],
);
export type OrderRow = typeof orders.$inferSelect;
