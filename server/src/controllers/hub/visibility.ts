import { hasRole } from "@foyer/contract/core/roles";
import { not } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { AuthenticatedUser } from "../auth/sessions.ts";

/** Returns the condition that leaves out rows hidden by moderation. Staff see every row. */
export function excludeHiddenRows(
  user: AuthenticatedUser,
  table: { isHidden: PgColumn },
): SQL | undefined {
  return hasRole(user, "staff") ? undefined : not(table.isHidden);
}
