import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
import { requireRow } from "../../../database/errors.ts";
import { membershipPlans } from "../../../models/membershipPlans.ts";
import { getToday } from "../../school.ts";
import { hasOverlappingMembership } from "../memberships.ts";
import { findPendingCheckout } from "./offer.ts";
import type { Buyer, Offer } from "./offer.ts";

export async function loadMembershipOffer(
  context: AppContext,
  buyer: Buyer,
  planId: string,
): Promise<Offer> {
  const { database } = context;
  const plan = requireRow(
    await database.select().from(membershipPlans).where(eq(membershipPlans.id, planId)),
  );
  const today = getToday(context);
  if (!plan.active || plan.validTo < today) throw new ApiError("plan_unavailable");

  const period = {
    validFrom: plan.validFrom > today ? plan.validFrom : today,
    validTo: plan.validTo,
  };
  const isCovered = await hasOverlappingMembership(database, { userId: buyer.id, ...period });
  const line = { itemId: planId, title: plan.name, imageFileId: null, qty: 1 };
  return {
    lines: [{ ...line, unitPrice: plan.price, isMemberPrice: false }],
    refusal: isCovered ? new ApiError("already_member") : null,
    pendingCheckout: await findPendingCheckout(database, buyer.id, "membership"),
    isReservable: true,
    sequenceNumbers: [],
    columns: { planId, ...period },
  };
}
