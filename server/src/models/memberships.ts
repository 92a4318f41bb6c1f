import { sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import { date, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const memberships = pgTable(
  "memberships",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    revokedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index("memberships_user_index").on(table.userId, table.validTo)],
);

/** The rule behind the `member` role. `today` is a date in the school's time zone. */
export function hasActiveMembership(
  userId: SQLWrapper | string,
  today: SQLWrapper | string,
): SQL<boolean> {
  const condition = sql`${memberships.userId} = ${userId} and ${memberships.revokedAt} is null
    and ${today} between ${memberships.validFrom} and ${memberships.validTo}`;
  return sql<boolean>`exists (select from ${memberships} where ${condition})`;
}
