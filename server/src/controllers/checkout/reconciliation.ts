import { and, eq, lte, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { drainBatches, GATEWAY_BATCH_SIZE } from "./batches.ts";
import { settleCheckout } from "./settlement.ts";

export const MIN_CHECK_DELAY_SECONDS = 30;
const LATE_PAYMENT_WINDOW_DAYS = 30;

/** The delay doubles from creation, with a check at expiry, and again from the checkout's end. */
function buildNextCheckAt(instant: Date): SQL {
  const now = sql`${instant}::timestamptz`;
  const backoff = sql`${now} + greatest(
    make_interval(secs => ${MIN_CHECK_DELAY_SECONDS}), ${now} - coalesce(ended_at, created_at))`;
  return sql`case
    when status = 'pending' and expires_at > ${now} then least(${backoff}, expires_at)
    when status = 'pending' then ${now} + make_interval(secs => ${MIN_CHECK_DELAY_SECONDS})
    when payment_id is not null
      and ended_at > ${now} - make_interval(days => ${LATE_PAYMENT_WINDOW_DAYS}) then ${backoff}
  end`;
}

/** Moving `nextCheckAt` is the claim: other processes skip the row, and a crash only delays it. */
function claimDueCheckouts(
  { database, clock }: AppContext,
  condition: SQL | undefined,
): Promise<CheckoutRow[]> {
  const now = clock.now();
  const dueIds = database
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(and(lte(checkouts.nextCheckAt, now), condition))
    .orderBy(checkouts.nextCheckAt)
    .limit(GATEWAY_BATCH_SIZE)
    .for("no key update", { skipLocked: true });
  return database
    .update(checkouts)
    .set({ nextCheckAt: buildNextCheckAt(now) })
    .where(sql`${checkouts.id} = any(array${dueIds})`)
    .returning();
}

async function reconcileCheckout(context: AppContext, checkout: CheckoutRow): Promise<boolean> {
  try {
    await settleCheckout(context, checkout);
    return true;
  } catch (error) {
    context.logger.warn({ err: error, checkoutId: checkout.id }, "reconciliation failed");
    return false;
  }
}

/** Expires overdue checkouts, and finds the payments whose webhook and confirm call never came. */
export function reconcileCheckouts(context: AppContext, condition?: SQL): Promise<void> {
  return drainBatches(async () => {
    const dueCheckouts = await claimDueCheckouts(context, condition);
    return Promise.all(dueCheckouts.map((checkout) => reconcileCheckout(context, checkout)));
  });
}

/**
 * Reconciles overdue reservations alone. After sales open, thousands of waiting checkouts are due
 * for a gateway call too, and the capacity that they wait for must not queue behind them.
 */
export function expireReservations(context: AppContext): Promise<void> {
  return reconcileCheckouts(
    context,
    and(
      eq(checkouts.status, "pending"),
      eq(checkouts.isReserved, true),
      lte(checkouts.expiresAt, context.clock.now()),
    ),
  );
}
