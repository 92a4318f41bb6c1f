import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { createInstantColumn } from "./columns.ts";

export const rateLimits = pgTable("rate_limits", {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
