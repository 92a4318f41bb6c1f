import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { hasMembershipBetween, memberships } from "../../models/memberships.ts";
import type { MembershipRow } from "../../models/memberships.ts";
import { users } from "../../models/users.ts";
import { generateToken } from "../secrets.ts";

type MembershipValues = Omit<typeof memberships.$inferInsert, "cardToken" | "createdAt">;

export async function hasOverlappingMembership(
  database: Database,
  { userId, validFrom, validTo }: MembershipValues,
): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`select where ${hasMembershipBetween(userId, validFrom, validTo)}`,
  );
  return rowCount === 1;
}

/** Locks the user, so that two memberships never cover the same day. */
export async function createMembership(
  context: AppContext,
  transaction: Database,
  values: MembershipValues,
): Promise<MembershipRow> {
  requireRow(
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, values.userId), isNull(users.deletedAt)))
      .for("no key update"),
  );
  if (await hasOverlappingMembership(transaction, values)) throw new ApiError("already_member");
  return requireRow(
    await transaction
      .insert(memberships)
      .values({ ...values, cardToken: generateToken(), createdAt: context.clock.now() })
      .returning(),
  );
}
