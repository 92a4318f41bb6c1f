import type { MemberCard } from "@foyer/contract/card";
import { hasMembershipEnded } from "@foyer/contract/memberships";
import { and, desc, eq, getTableColumns, not, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { membershipPlans } from "../../models/membershipPlans.ts";
import { hasMembershipBetween, memberships } from "../../models/memberships.ts";
import { getToday } from "../school.ts";
import { toMembershipResponse } from "./memberships.ts";
import { isPlanOnSale } from "./plans.ts";

const USER_ID = sql.placeholder("userId");
const TODAY = sql.placeholder("today");

const selectOwnMemberships = prepareQuery("select_own_memberships", (database) => {
  // A membership granted without a plan has the benefits of the first plan on sale.
  const firstPlanId = database
    .select({ id: membershipPlans.id })
    .from(membershipPlans)
    .where(isPlanOnSale(TODAY))
    .orderBy(membershipPlans.validFrom, membershipPlans.price)
    .limit(1);
  return database
    .select({ ...getTableColumns(memberships), benefits: membershipPlans.benefits })
    .from(memberships)
    .leftJoin(
      membershipPlans,
      eq(membershipPlans.id, sql`coalesce(${memberships.planId}, ${firstPlanId})`),
    )
    .where(eq(memberships.userId, USER_ID))
    .orderBy(desc(memberships.validTo), desc(memberships.createdAt));
});

const selectAvailablePlans = prepareQuery("select_available_plans", (database) =>
  database
    .select()
    .from(membershipPlans)
    .where(
      and(
        isPlanOnSale(TODAY),
        not(
          hasMembershipBetween(
            USER_ID,
            sql`greatest(${membershipPlans.validFrom}, ${TODAY})`,
            membershipPlans.validTo,
          ),
        ),
      ),
    )
    .orderBy(membershipPlans.validFrom, membershipPlans.price),
);

export async function getCard(context: AppContext, userId: string): Promise<MemberCard> {
  const today = getToday(context);
  const [rows, availablePlans] = await Promise.all([
    selectOwnMemberships(context.database, { userId, today }),
    selectAvailablePlans(context.database, { userId, today }),
  ]);
  const latestFirst = rows.map((row) => toMembershipResponse(row, today));
  const unended = latestFirst.filter((membership) => !hasMembershipEnded(membership));
  const current = unended.at(-1);
  const shown = current ?? latestFirst[0];
  if (!shown) return { membership: null, availablePlans };

  const renewal = unended.find((membership) => membership !== shown);
  return {
    membership: {
      ...shown,
      cardToken: current?.cardToken ?? null,
      benefits: shown.benefits ?? [],
      renewedTo: renewal?.validTo ?? null,
    },
    availablePlans,
  };
}
