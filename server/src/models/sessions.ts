import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const sessions = pgTable(
  "sessions",
  {
    id: createIdColumn(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: createInstantColumn().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

/** The one live code of each address. */
export const signInCodes = pgTable("sign_in_codes", {
  /** Keyed hash of the address, which has no account yet or may lose it. */
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
