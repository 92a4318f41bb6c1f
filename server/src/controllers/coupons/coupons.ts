import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { isCouponValueInRange } from "@foyer/contract/coupons";
import type { couponChangesSchema, couponInputSchema } from "@foyer/contract/coupons";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { isConstraintViolation, requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import { coupons } from "../../models/coupons.ts";
import type { CouponRow } from "../../models/coupons.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import { COUPON_SORT_COLUMNS } from "./listedCoupons.ts";

function rethrowCouponError(error: unknown): never {
  if (isConstraintViolation(error, "coupons_code_unique")) {
    throw new ApiError("coupon_code_taken", { field: "code" });
  }
  throw error;
}

async function assertPartnerExists(database: Database, partnerId?: string | null): Promise<void> {
  if (!partnerId) return;
  const isPartner = and(eq(hubEntries.id, partnerId), eq(hubEntries.section, "partner"));
  if ((await database.$count(hubEntries, isPartner)) === 0) {
    throw new ApiError("invalid_value", { field: "partnerId" });
  }
}

export function listCoupons(
  { database }: AppContext,
  pageQuery: PageQuery,
): Promise<Page<CouponRow>> {
  return fetchPage(
    { direction: "desc", columns: COUPON_SORT_COLUMNS },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select()
        .from(coupons)
        .where(afterCursor)
        .orderBy(...orderBy)
        .limit(limit),
  );
}

export async function getCoupon({ database }: AppContext, couponId: string): Promise<CouponRow> {
  return requireRow(await database.select().from(coupons).where(eq(coupons.id, couponId)));
}

export async function createCoupon(
  { database }: AppContext,
  input: z.output<typeof couponInputSchema>,
): Promise<CouponRow> {
  await assertPartnerExists(database, input.partnerId);
  return database.insert(coupons).values(input).returning().then(requireRow, rethrowCouponError);
}

export async function updateCoupon(
  { database }: AppContext,
  couponId: string,
  changes: z.output<typeof couponChangesSchema>,
): Promise<CouponRow> {
  await assertPartnerExists(database, changes.partnerId);
  return runTransaction(database, async (transaction) => {
    const isTarget = eq(coupons.id, couponId);
    const rows = await transaction.select().from(coupons).where(isTarget).for("update");
    const coupon = { ...requireRow(rows), ...changes };
    const { usedCount } = coupon;
    if (!isCouponValueInRange(coupon)) {
      throw new ApiError("coupon_percent_too_large", { field: "value" });
    }
    if (coupon.maxUses < usedCount) {
      throw new ApiError("max_uses_below_used_count", { field: "maxUses", usedCount });
    }
    await transaction.update(coupons).set(coupon).where(isTarget).catch(rethrowCouponError);
    return coupon;
  });
}
