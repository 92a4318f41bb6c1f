import { deriveRoles } from "@foyer/contract/core/roles";
import type { updateProfileSchema, userSchema } from "@foyer/contract/profile";
import { and, eq, getTableColumns, isNull } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../context.ts";
import { requireRow } from "../database/errors.ts";
import { updateRow } from "../database/updateRow.ts";
import { hasActiveMembership } from "../models/memberships.ts";
import { users } from "../models/users.ts";
import type { UserRow } from "../models/users.ts";
import { assertFileKind } from "./files/references.ts";
import { signImageUrl } from "./files/urls.ts";
import { getToday } from "./school.ts";

export type UserResponse = z.input<typeof userSchema>;

export function toUserResponse(
  context: AppContext,
  row: UserRow & { isMember: boolean },
): UserResponse {
  return {
    ...row,
    email: row.email ?? "",
    roles: deriveRoles(row.assignedRoles, row.isMember),
    photoUrl: row.photoFileId && signImageUrl(context, row.photoFileId, "thumbnail"),
  };
}

export async function getUser(context: AppContext, userId: string): Promise<UserResponse> {
  const rows = await context.database
    .select({ ...getTableColumns(users), isMember: hasActiveMembership(userId, getToday(context)) })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return toUserResponse(context, requireRow(rows));
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: z.output<typeof updateProfileSchema>,
): Promise<UserResponse> {
  await assertFileKind(context.database, "image", "photoFileId", [changes.photoFileId]);
  const isTarget = and(eq(users.id, userId), isNull(users.deletedAt));
  await updateRow(context.database, users, isTarget, changes);
  return getUser(context, userId);
}
