import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { MembershipPlan, PlanInput, planQuerySchema } from "@foyer/contract/membershipPlans";
import { and, eq, gte } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { isConstraintViolation, requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { updateRow } from "../../database/updateRow.ts";
import { membershipPlans } from "../../models/membershipPlans.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { getToday } from "../school.ts";

const PLAN_KEYSET = {
  direction: "desc",
  columns: { validTo: membershipPlans.validTo, id: membershipPlans.id },
} satisfies Keyset;

export function isPlanOnSale(today: SQLWrapper | string): SQL | undefined {
  return and(eq(membershipPlans.active, true), gte(membershipPlans.validTo, today));
}

function rethrowPlanError(error: unknown): never {
  if (isConstraintViolation(error, "membership_plans_period_check")) {
    throw new ApiError("end_not_after_start", { field: "validTo" });
  }
  throw error;
}

export async function listPlans(
  context: AppContext,
  user: AuthenticatedUser,
  { includeInactive, ...pageQuery }: z.output<typeof planQuerySchema>,
): Promise<Page<MembershipPlan>> {
  if (includeInactive && !hasRole(user, "admin")) throw new ApiError("forbidden");
  return fetchPage(PLAN_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    context.database
      .select()
      .from(membershipPlans)
      .where(and(includeInactive ? undefined : isPlanOnSale(getToday(context)), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function getPlan({ database }: AppContext, planId: string): Promise<MembershipPlan> {
  return requireRow(
    await database.select().from(membershipPlans).where(eq(membershipPlans.id, planId)),
  );
}

export async function createPlan(
  { database }: AppContext,
  input: PlanInput,
): Promise<MembershipPlan> {
  return requireRow(await database.insert(membershipPlans).values(input).returning());
}

export function updatePlan(
  { database }: AppContext,
  planId: string,
  changes: Partial<PlanInput>,
): Promise<MembershipPlan> {
  return updateRow(database, membershipPlans, eq(membershipPlans.id, planId), changes).catch(
    rethrowPlanError,
  );
}
