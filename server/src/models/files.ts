import type { FileKind } from "@foyer/contract/files";
import { bigint, boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const files = pgTable(
  "files",
  {
    id: createIdColumn(),
    kind: text().$type<FileKind>().notNull(),
    format: text({ enum: ["jpg", "png", "webp", "mp3", "m4a", "wav", "pdf"] }).notNull(),
    size: bigint({ mode: "number" }).notNull(),
    durationSec: integer(),
    pageCount: integer(),
    /** Image variants are stored: of the image, the audio's artwork or the PDF's first page. */
    hasImage: boolean().notNull().default(true),
    uploadedBy: uuid().references((): AnyPgColumn => users.id),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index("files_uploaded_by_index").on(table.uploadedBy)],
);
export type FileRow = typeof files.$inferSelect;
