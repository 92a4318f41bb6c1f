import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const supportRequests = pgTable(
  "support_requests",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text().notNull(),
    message: text().notNull(),
    status: text({ enum: ["open", "answered", "closed"] })
      .notNull()
      .default("open"),
    answer: text(),
    answeredAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("support_requests_created_index").on(table.createdAt, table.id),
    index("support_requests_status_index").on(table.status, table.createdAt, table.id),
    index("support_requests_user_index").on(table.userId, table.createdAt, table.id),
  ],
);
export type SupportRequestRow = typeof supportRequests.$inferSelect;
