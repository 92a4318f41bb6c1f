import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { files } from "./files.ts";

export const hubEntries = pgTable(
  "hub_entries",
  {
    id: createIdColumn(),
    section: text({ enum: ["place", "housing", "partner", "support"] }).notNull(),
    title: text().notNull(),
    /** The title without case and accents, for ordering. */
    sortTitle: text()
      .notNull()
      .generatedAlwaysAs(sql`left(to_search_text(title), 100)`),
    body: text().notNull().default(""),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** For housing, the address that the contact form writes to; otherwise free text. */
    contact: text(),
    /** Monthly rent in cents. */
    rent: integer(),
    coverFileId: uuid().references(() => files.id),
    featured: boolean().notNull().default(false),
    /** Set by moderation. */
    isHidden: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("hub_entries_created_index").on(table.createdAt, table.id),
    index("hub_entries_section_created_index").on(table.section, table.createdAt, table.id),
    index("hub_entries_section_title_index").on(table.section, table.sortTitle, table.id),
    index("hub_entries_featured_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.featured}`),
    index("hub_entries_cover_file_index").on(table.coverFileId),
  ],
);
export type HubEntryRow = typeof hubEntries.$inferSelect;
