import type { MediaType } from "@foyer/contract/mediaItems";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { files } from "./files.ts";

export const mediaItems = pgTable(
  "media_items",
  {
    id: createIdColumn(),
    type: text().$type<MediaType>().notNull(),
    title: text().notNull(),
    /** Markdown, with file references in place of signed URLs. */
    body: text(),
    readingMinutes: integer(),
    fileId: uuid().references(() => files.id),
    coverFileId: uuid().references(() => files.id),
    videoId: text(),
    videoDurationSec: integer(),
    featured: boolean().notNull().default(false),
    publishedAt: createInstantColumn().notNull(),
    /** Set on creation, and cleared in the transaction that queues the item's one notification. */
    isNotificationPending: boolean().notNull().default(false),
    searchText: text().generatedAlwaysAs(sql`to_search_text(title || ' ' || body_words)`),
    /** The distinct words of `body`, without markup or URLs. */
    bodyWords: text().notNull().default(""),
  },
  (table) => [
    index("media_items_published_index").on(table.publishedAt, table.id),
    index("media_items_type_index").on(table.type, table.publishedAt, table.id),
    index("media_items_featured_index")
      .on(table.type, table.publishedAt, table.id)
      .where(sql`featured`),
    index("media_items_notification_index")
      .on(table.publishedAt)
      .where(sql`is_notification_pending`),
    index("media_items_search_index")
      .using("gin", table.searchText.op("gin_trgm_ops"))
      .with({ fastupdate: false }),
    index("media_items_file_index").on(table.fileId),
    index("media_items_cover_file_index").on(table.coverFileId),
  ],
);
export type MediaItemRow = typeof mediaItems.$inferSelect;

/** The files that an item's body refers to. */
export const mediaItemBodyFiles = pgTable(
  "media_item_body_files",
  {
    mediaItemId: uuid()
      .notNull()
      .references(() => mediaItems.id, { onDelete: "cascade" }),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
  },
  (table) => [
    primaryKey({ columns: [table.mediaItemId, table.fileId] }),
    index("media_item_body_files_file_index").on(table.fileId),
  ],
);
