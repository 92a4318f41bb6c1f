import type { ReportStatus, ReportTargetType } from "@foyer/contract/reports";
import { sql } from "drizzle-orm";
import { check, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { carpools } from "./carpools.ts";
import { createIdColumn, createInstantColumn } from "./columns.ts";
import { hubEntries } from "./hubEntries.ts";
import { posts } from "./posts.ts";
import { users } from "./users.ts";

/** One foreign key per target type, so that a target's reports are deleted with it. */
export const reports = pgTable(
  "reports",
  {
    id: createIdColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    postId: uuid().references(() => posts.id, { onDelete: "cascade" }),
    hubEntryId: uuid().references(() => hubEntries.id, { onDelete: "cascade" }),
    carpoolId: uuid().references(() => carpools.id, { onDelete: "cascade" }),
    targetId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(post_id, hub_entry_id, carpool_id)`),
    reporterId: uuid().references(() => users.id),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default("open"),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    check("reports_one_target", sql`num_nonnulls(post_id, hub_entry_id, carpool_id) = 1`),
    unique("reports_target_reporter_unique").on(table.targetId, table.reporterId),
    index("reports_status_index").on(table.status, table.createdAt, table.id),
    index("reports_created_index").on(table.createdAt, table.id),
    index("reports_reporter_index").on(table.reporterId),
    index("reports_post_index").on(table.postId),
    index("reports_hub_entry_index").on(table.hubEntryId),
    index("reports_carpool_index").on(table.carpoolId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
