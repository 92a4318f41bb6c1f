import type { CheckoutKind, ParsedCheckoutRequest } from "@foyer/contract/checkout";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import type { CouponRow } from "../../models/coupons.ts";
import type { Buyer } from "./offers/offer.ts";

export const COUPON_FIELD = { field: "couponCode" };

const SCOPES_BY_KIND: Record<CheckoutKind, CouponRow["scope"][]> = {
  ticket: ["events", "all"],
  order: ["shop", "all"],
  membership: ["all"],
};

const selectCoupon = prepareQuery("select_coupon_by_code", (database) =>
  database
    .select()
    .from(coupons)
    .where(eq(coupons.code, sql.placeholder("couponCode"))),
);

/** Returns the request's coupon, or throws the reason why the buyer cannot use it. */
export async function findUsableCoupon(
  { database, clock }: AppContext,
  buyer: Buyer,
  { kind, couponCode }: ParsedCheckoutRequest,
  replacedCheckout: CheckoutRow | undefined,
): Promise<CouponRow | null> {
  if (!couponCode) return null;
  const [coupon] = await selectCoupon(database, { couponCode });
  if (!coupon) throw new ApiError("coupon_unknown", COUPON_FIELD);
  if (coupon.expiresAt <= clock.now()) throw new ApiError("coupon_expired", COUPON_FIELD);
  if (!SCOPES_BY_KIND[kind].includes(coupon.scope)) {
    throw new ApiError("coupon_wrong_scope", COUPON_FIELD);
  }
  if (coupon.membersOnly && !buyer.isMember) {
    throw new ApiError("coupon_members_only", COUPON_FIELD);
  }
  const holdsUse = replacedCheckout?.couponId === coupon.id;
  if (!holdsUse && coupon.usedCount >= coupon.maxUses) {
    throw new ApiError("coupon_used_up", COUPON_FIELD);
  }
  return coupon;
}
