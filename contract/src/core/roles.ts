import * as z from "zod";

/** Roles that an admin assigns. `student` is implicit and `member` is derived from memberships. */
export const assignedRoleSchema = z.enum(["editor", "staff", "admin"]);
export type AssignedRole = z.output<typeof assignedRoleSchema>;

export const roleSchema = z.enum(["student", "member", ...assignedRoleSchema.options]);
export type Role = z.output<typeof roleSchema>;

const SATISFYING_ROLES: Record<Role, readonly Role[]> = {
  student: ["student"],
  member: ["member"],
  editor: ["editor", "staff", "admin"],
  staff: ["staff", "admin"],
  admin: ["admin"],
};

/** Returns whether `user` holds `requiredRole` or a role that includes it. */
export function hasRole(user: { roles: readonly Role[] }, requiredRole: Role): boolean {
  return SATISFYING_ROLES[requiredRole].some((role) => user.roles.includes(role));
}

export function deriveRoles(assignedRoles: readonly AssignedRole[], isMember: boolean): Role[] {
  return isMember ? ["student", "member", ...assignedRoles] : ["student", ...assignedRoles];
}
