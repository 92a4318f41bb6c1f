import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { createIdColumn } from "./columns.ts";

export const associations = pgTable(
  "associations",
  { id: createIdColumn(), name: text().notNull() },
  (table) => [
    uniqueIndex("associations_name_unique").on(sql`lower(${table.name})`),
    index("associations_name_index").on(table.name),
  ],
);
