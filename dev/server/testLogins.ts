import type { Role } from "@foyer/contract/core/roles";
import type { AppContext } from "@foyer/server/context";
import { associations } from "@foyer/server/models/associations";
import { users } from "@foyer/server/models/users";
import { getTestLoginEmail, TEST_LOGIN_ROLES } from "../contract.ts";
import { insertTestMembership } from "./testMembership.ts";

export const EDITOR_ASSOCIATION = {
  id: "5d0c6a52-7b1e-4c3f-9a47-2e8f1b6d4c90",
  name: "Photo Club",
};

export type UserValues = Partial<typeof users.$inferInsert>;

/** Inserts a user with a complete profile. Returns its id, or null if the address has an account. */
export async function insertUser(
  context: AppContext,
  role: Role,
  values: UserValues,
): Promise<string | null> {
  const [user] = await context.database
    .insert(users)
    .values({
      displayName: `Sample ${role.charAt(0).toUpperCase()}${role.slice(1)}`,
      programme: "Engineering",
      year: 3,
      assignedRoles: role === "student" || role === "member" ? [] : [role],
      associationIds: role === "editor" ? [EDITOR_ASSOCIATION.id] : [],
      createdAt: context.clock.now(),
      ...values,
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (user && role === "member") await insertTestMembership(context, user.id);
  return user?.id ?? null;
}

export async function insertTestLogins(context: AppContext): Promise<void> {
  await context.database.insert(associations).values(EDITOR_ASSOCIATION).onConflictDoNothing();
  for (const role of TEST_LOGIN_ROLES) {
    await insertUser(context, role, { email: getTestLoginEmail(role) });
  }
}
