import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../../database/connection.ts";

export function sumById(entries: [id: string | null, value: number][]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [id, value] of entries) {
    if (id !== null) sums.set(id, (sums.get(id) ?? 0) + value);
  }
  return sums;
}

/** Adds each delta to `column` of the row with that id. Lock the rows first if there are several. */
export async function addToCounter(
  transaction: Database,
  column: PgColumn,
  deltas: [id: string | null, delta: number][],
): Promise<void> {
  const sums = sumById(deltas);
  if (sums.size === 0) return;
  await transaction.execute(sql`
    update ${column.table} set ${sql.identifier(toSnakeCase(column.name))} = ${column} + delta
    from unnest(${sql.param([...sums.keys()])}::uuid[], ${sql.param([...sums.values()])}::int[])
      as deltas (row_id, delta)
    where id = row_id`);
}
