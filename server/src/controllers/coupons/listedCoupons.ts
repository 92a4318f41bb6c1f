import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import type { walletCouponSchema } from "@foyer/contract/coupons";
import { and, eq, getTableColumns, gt, inArray, lt } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { fetchPage } from "../../database/pagination.ts";
import { coupons } from "../../models/coupons.ts";
import type { CouponRow } from "../../models/coupons.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";

export const COUPON_SORT_COLUMNS = { expiresAt: coupons.expiresAt, id: coupons.id };

function isListedAndUsable(context: AppContext, user: AuthenticatedUser): SQL | undefined {
  return and(
    eq(coupons.isListed, true),
    gt(coupons.expiresAt, context.clock.now()),
    lt(coupons.usedCount, coupons.maxUses),
    user.isMember ? undefined : eq(coupons.membersOnly, false),
  );
}

export function listUsableCoupons(
  context: AppContext,
  user: AuthenticatedUser,
  pageQuery: PageQuery,
): Promise<Page<z.input<typeof walletCouponSchema>>> {
  return fetchPage(
    { direction: "asc", columns: COUPON_SORT_COLUMNS },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      context.database
        .select({ ...getTableColumns(coupons), partnerName: hubEntries.title })
        .from(coupons)
        .leftJoin(hubEntries, eq(hubEntries.id, coupons.partnerId))
        .where(and(isListedAndUsable(context, user), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
}

export async function listPartnerCoupons(
  context: AppContext,
  user: AuthenticatedUser,
  partnerIds: string[],
): Promise<CouponRow[]> {
  if (partnerIds.length === 0) return [];
  return context.database
    .select()
    .from(coupons)
    .where(and(inArray(coupons.partnerId, partnerIds), isListedAndUsable(context, user)))
    .orderBy(coupons.expiresAt, coupons.id);
}
