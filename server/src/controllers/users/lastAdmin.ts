import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, arrayContains, isNull, sql } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { users } from "../../models/users.ts";

/**
 * Throws `last_admin` if `userId` is the only admin. Call it first in the transaction that removes
 * the role or the account: its advisory lock serialises concurrent removals.
 */
export async function assertOtherAdminRemains(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('admin_removal'))`);
  const admins = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(arrayContains(users.assignedRoles, ["admin"]), isNull(users.deletedAt)));
  if (admins.length === 1 && admins[0]?.id === userId) {
    throw new ApiError("last_admin", { field: "roles" });
  }
}
