import { sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgColumn, PgTable, PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Database } from "./connection.ts";
import { requireRow } from "./errors.ts";

/**
 * Applies `changes` to the row that matches `condition` and returns it, or throws `not_found`.
 * `changes` may be empty, as a PATCH body may: Drizzle rejects an empty SET, so `id` is set to itself.
 */
export async function updateRow<Table extends PgTable & { id: PgColumn }>(
  database: Database,
  table: Table,
  condition: SQL | undefined,
  changes: NoInfer<PgUpdateSetSource<Table>>,
): Promise<Table["$inferSelect"]> {
  const rows = await database
    .update(table as PgTable)
    .set({ ...changes, id: sql`${table.id}` })
    .where(condition)
    .returning();
  return requireRow(rows);
}
