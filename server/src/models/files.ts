import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";

export const files = pgTable("files", {
  id: createIdColumn(),
  kind: text({ enum: ["image", "audio", "pdf"] }).notNull(),
  contentType: text().notNull(),
  size: bigint({ mode: "number" }).notNull(),
  durationSec: integer(),
  pageCount: integer(),
  createdAt: createInstantColumn().notNull(),
});
