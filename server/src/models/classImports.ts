import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { users } from "./users.ts";

export const classImports = pgTable(
  "class_imports",
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    calendarName: text().notNull(),
    fileName: text().notNull(),
    sessionCount: integer().notNull(),
    firstStartsAt: createInstantColumn().notNull(),
    lastStartsAt: createInstantColumn().notNull(),
    importedAt: createInstantColumn().notNull(),
  },
  (table) => [index("class_imports_user_index").on(table.userId, table.importedAt, table.id)],
);
export type ClassImportRow = typeof classImports.$inferSelect;

/** The dated occurrences of an import. They are only ever replaced as a whole, so they have no id. */
export const importedSessions = pgTable(
  "imported_sessions",
  {
    importId: uuid()
      .notNull()
      .references(() => classImports.id, { onDelete: "cascade" }),
    /** The VEVENT's UID, or empty. */
    uid: text().notNull(),
    title: text().notNull(),
    room: text().notNull(),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
  },
  (table) => [
    index("imported_sessions_period_index").on(table.importId, table.endsAt, table.startsAt),
  ],
);
