import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { createIdColumn, EMPTY_ARRAY } from "./columns.ts";

export const membershipPlans = pgTable(
  "membership_plans",
  {
    id: createIdColumn(),
    name: text().notNull(),
    price: integer().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    benefits: text().array().notNull().default(EMPTY_ARRAY),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index("membership_plans_valid_to_index").on(table.validTo, table.id),
    check("membership_plans_period_check", sql`valid_from <= valid_to`),
  ],
);
