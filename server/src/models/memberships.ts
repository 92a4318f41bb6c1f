import { sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import { date, index, pgSequence, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { checkouts } from "./checkouts.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { membershipPlans } from "./membershipPlans.ts";
import { users } from "./users.ts";

export const membershipNumbers = pgSequence("membership_numbers", { startWith: 100_001 });

export const memberships = pgTable(
  "memberships",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    number: text()
      .notNull()
      .default(sql`nextval('membership_numbers')::text`),
    cardToken: text().notNull().unique("memberships_card_token_unique"),
    planId: uuid().references(() => membershipPlans.id),
    /** Null if an admin granted the membership without a sale. */
    checkoutId: uuid()
      .unique("memberships_checkout_unique")
      .references(() => checkouts.id),
    paymentId: text(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    revokedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("memberships_user_index").on(table.userId, table.validTo),
    index("memberships_created_at_index").on(table.createdAt, table.id),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** Whether `userId` holds an unrevoked membership on any date from `firstDate` to `lastDate`. */
export function hasMembershipBetween(
  userId: SQLWrapper | string,
  firstDate: SQLWrapper | string,
  lastDate: SQLWrapper | string,
): SQL<boolean> {
  const condition = sql`${memberships.userId} = ${userId} and ${memberships.revokedAt} is null
    and ${memberships.validTo} >= ${firstDate} and ${memberships.validFrom} <= ${lastDate}`;
  // Without `offset 0`, PostgreSQL hashes every membership to answer for one page of users.
  return sql<boolean>`exists (select from ${memberships} where ${condition} offset 0)`;
}

/** The rule behind the `member` role. `today` is a date in the school's time zone. */
export function hasActiveMembership(
  userId: SQLWrapper | string,
  today: SQLWrapper | string,
): SQL<boolean> {
  return hasMembershipBetween(userId, today, today);
}
