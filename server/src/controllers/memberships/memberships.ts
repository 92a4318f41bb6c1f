import type { Page } from "@foyer/contract/core/pagination";
import { getMembershipStatus } from "@foyer/contract/memberships";
import type {
  ListedMembership,
  Membership,
  membershipGrantSchema,
  membershipQuerySchema,
} from "@foyer/contract/memberships";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { matchSearchQuery } from "../../database/search.ts";
import { memberships } from "../../models/memberships.ts";
import type { MembershipRow } from "../../models/memberships.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { createMembership } from "../checkout/memberships.ts";
import { issueMembership } from "../checkout/staffSales.ts";
import { getToday } from "../school.ts";

const MEMBERSHIP_KEYSET = {
  direction: "desc",
  columns: { createdAt: memberships.createdAt, id: memberships.id },
} satisfies Keyset;

export function toMembershipResponse<Row extends MembershipRow>(
  row: Row,
  today: string,
): Row & Membership {
  return { ...row, status: getMembershipStatus(row, row.revokedAt !== null, today) };
}

export async function listMemberships(
  context: AppContext,
  { userId, query, ...pageQuery }: z.output<typeof membershipQuerySchema>,
): Promise<Page<ListedMembership>> {
  const page = await fetchPage(MEMBERSHIP_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    context.database
      .select({
        ...getTableColumns(memberships),
        displayName: users.displayName,
        email: users.email,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          userId ? eq(memberships.userId, userId) : undefined,
          matchSearchQuery(users.searchText, query),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
  const today = getToday(context);
  return mapPage(page, (row) => toMembershipResponse(row, today));
}

export async function getMembership(
  context: AppContext,
  membershipId: string,
): Promise<Membership> {
  const rows = await context.database
    .select()
    .from(memberships)
    .where(eq(memberships.id, membershipId));
  return toMembershipResponse(requireRow(rows), getToday(context));
}

export async function grantMembership(
  context: AppContext,
  admin: AuthenticatedUser,
  grant: z.output<typeof membershipGrantSchema>,
): Promise<Membership> {
  const row = await ("planId" in grant
    ? issueMembership(context, admin, grant)
    : runTransaction(context.database, (transaction) =>
        createMembership(context, transaction, grant),
      ));
  return toMembershipResponse(row, getToday(context));
}

export async function revokeMembership(
  context: AppContext,
  membershipId: string,
): Promise<Membership> {
  const rows = await context.database
    .update(memberships)
    .set({ revokedAt: sql`coalesce(${memberships.revokedAt}, ${context.clock.now()})` })
    .where(eq(memberships.id, membershipId))
    .returning();
  return toMembershipResponse(requireRow(rows), getToday(context));
}
