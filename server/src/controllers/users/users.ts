import type { Page } from "@foyer/contract/core/pagination";
import { assignedRoleSchema } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { UserAccess, userQuerySchema } from "@foyer/contract/users";
import { and, arrayContains, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { matchSearchQuery } from "../../database/search.ts";
import { updateRow } from "../../database/updateRow.ts";
import { associations } from "../../models/associations.ts";
import { hasActiveMembership } from "../../models/memberships.ts";
import { users } from "../../models/users.ts";
import { getUser, toUserResponse } from "../profile.ts";
import type { UserResponse } from "../profile.ts";
import { getToday } from "../school.ts";
import { assertOtherAdminRemains } from "./lastAdmin.ts";

const USER_KEYSET = {
  direction: "asc",
  columns: { sortName: users.sortName, id: users.id },
} satisfies Keyset;
/**
 * The same order, in a form that the name index cannot serve. The matches of a first name are
 * adjacent in that index, so PostgreSQL would read every earlier name to reach them.
 */
const SEARCH_ORDER = [sql`${users.sortName} || ''`, users.id];

export async function listUsers(
  context: AppContext,
  { query, role, ...pageQuery }: z.output<typeof userQuerySchema>,
): Promise<Page<UserResponse>> {
  const page = await fetchPage(USER_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    context.database
      .select({
        ...getTableColumns(users),
        isMember: hasActiveMembership(users.id, getToday(context)),
      })
      .from(users)
      .where(
        and(
          isNull(users.deletedAt),
          matchSearchQuery(users.searchText, query),
          role && arrayContains(users.assignedRoles, [role]),
          afterCursor,
        ),
      )
      .orderBy(...(query ? SEARCH_ORDER : orderBy))
      .limit(limit),
  );
  return mapPage(page, (row) => toUserResponse(context, row));
}

/** The lock replaces a foreign key, which an array column cannot have. */
async function lockAssociations(transaction: Database, associationIds: string[]): Promise<void> {
  const rows = await transaction
    .select({ id: associations.id })
    .from(associations)
    .where(inArray(associations.id, associationIds))
    .for("key share");
  if (rows.length !== associationIds.length) {
    throw new ApiError("invalid_value", { field: "associationIds" });
  }
}

export async function updateUserAccess(
  context: AppContext,
  userId: string,
  changes: Partial<UserAccess>,
): Promise<UserResponse> {
  const { roles } = changes;
  const assignedRoles = roles && assignedRoleSchema.options.filter((role) => roles.includes(role));
  const associationIds = changes.associationIds && [...new Set(changes.associationIds)];
  await runTransaction(context.database, async (transaction) => {
    if (roles && !roles.includes("admin")) await assertOtherAdminRemains(transaction, userId);
    if (associationIds) await lockAssociations(transaction, associationIds);
    const isTarget = and(eq(users.id, userId), isNull(users.deletedAt));
    await updateRow(transaction, users, isTarget, { assignedRoles, associationIds });
  });
  return getUser(context, userId);
}
