import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { hubEntries } from "./hubEntries.ts";

export const coupons = pgTable(
  "coupons",
  {
    id: createIdColumn(),
    /** Trimmed and in upper case. */
    code: text().notNull().unique("coupons_code_unique"),
    kind: text({ enum: ["percent", "amount"] }).notNull(),
    value: integer().notNull(),
    scope: text({ enum: ["shop", "events", "all"] }).notNull(),
    membersOnly: boolean().notNull().default(false),
    maxUses: integer().notNull(),
    /** Includes the uses that pending checkouts have reserved. */
    usedCount: integer().notNull().default(0),
    expiresAt: createInstantColumn().notNull(),
    partnerId: uuid().references(() => hubEntries.id, { onDelete: "set null" }),
    isListed: boolean().notNull().default(false),
  },
  (table) => [
    index("coupons_expires_at_index").on(table.expiresAt, table.id),
    index("coupons_partner_index").on(table.partnerId),
    check("coupons_used_count_check", sql`used_count between 0 and max_uses`),
  ],
);
export type CouponRow = typeof coupons.$inferSelect;
