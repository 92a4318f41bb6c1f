import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "./sessions.ts";

/** A device's token belongs to its latest session, and is deleted with it. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
  },
  (table) => [index("push_tokens_session_index").on(table.sessionId)],
);
