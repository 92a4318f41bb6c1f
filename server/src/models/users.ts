import type { Language } from "@foyer/contract/core/language";
import type { AssignedRole } from "@foyer/contract/core/roles";
import type { NotificationTopic } from "@foyer/contract/notifications";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn, EMPTY_ARRAY } from "./columns.ts";
import { files } from "./files.ts";

/** A deleted account keeps its row, emptied, so that accounting records still refer to one. */
export const users = pgTable(
  "users",
  {
    id: createIdColumn(),
    /** Null once the account is deleted. */
    email: text().unique(),
    displayName: text().notNull().default(""),
    programme: text().notNull().default(""),
    year: integer(),
    photoFileId: uuid().references((): AnyPgColumn => files.id),
    assignedRoles: text().array().$type<AssignedRole[]>().notNull().default(EMPTY_ARRAY),
    associationIds: uuid().array().notNull().default(EMPTY_ARRAY),
    language: text().$type<Language>().notNull().default("en"),
    mutedTopics: text().array().$type<NotificationTopic[]>().notNull().default(EMPTY_ARRAY),
    searchText: text().generatedAlwaysAs(sql`to_search_text(display_name || ' ' || email)`),
    /** Sorts "Émile" with the other names in E, whatever the database's collation. */
    sortName: text()
      .notNull()
      .generatedAlwaysAs(sql`to_search_text(display_name)`),
    createdAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index("users_sort_name_index").on(table.sortName, table.id),
    index("users_search_index").using("gin", table.searchText.op("gin_trgm_ops")),
    index("users_assigned_roles_index").using("gin", table.assignedRoles),
    index("users_association_ids_index").using("gin", table.associationIds),
    index("users_photo_file_index").on(table.photoFileId),
  ],
);
export type UserRow = typeof users.$inferSelect;
