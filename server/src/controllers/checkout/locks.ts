/**
 * Lock order: buyers, then their checkouts, tickets and orders, then coupons, then events or
 * products; rows of one table in id order. Every writer of money locks the buyer first, so the order
 * among one buyer's own rows does not matter. `FOR NO KEY UPDATE` does not block foreign-key checks.
 */
import { eq, inArray, sql } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import type { coupons } from "../../models/coupons.ts";
import type { events } from "../../models/events.ts";
import type { products } from "../../models/products.ts";
import { users } from "../../models/users.ts";

/** The first step of a single-statement write. It returns no row for a deleted account. */
export const LOCK_BUYER_SQL = sql`
  select id from ${users}
  where id = ${sql.placeholder("userId")} and deleted_at is null for no key update`;

export async function lockRows(
  transaction: Database,
  table: typeof users | typeof coupons | typeof events | typeof products,
  nullableIds: (string | null)[],
): Promise<void> {
  const ids = nullableIds.filter((id) => id !== null);
  if (ids.length === 0) return;
  await transaction
    .select({ id: table.id })
    .from(table)
    .where(inArray(table.id, ids))
    .orderBy(table.id)
    .for("no key update");
}

/** Locks the buyer and returns the checkout's current row. */
export async function lockCheckout(
  transaction: Database,
  { id, userId }: Pick<CheckoutRow, "id" | "userId">,
): Promise<CheckoutRow> {
  await lockRows(transaction, users, [userId]);
  return requireRow(await transaction.select().from(checkouts).where(eq(checkouts.id, id)));
}
