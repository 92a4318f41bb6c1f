import type { EndReason } from "@foyer/contract/checkout";
import { inArray } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { events } from "../../models/events.ts";
import { orders } from "../../models/orders.ts";
import { tickets } from "../../models/tickets.ts";
import { addToCounter } from "./counters.ts";
import { lockCheckout } from "./locks.ts";

/**
 * Ends locked, pending checkouts unpaid and frees their coupon uses and capacity. A caller that
 * touches several coupons or events locks them first.
 */
export async function releaseCheckouts(
  context: AppContext,
  transaction: Database,
  pendingCheckouts: CheckoutRow[],
  endReason: EndReason,
): Promise<CheckoutRow[]> {
  if (pendingCheckouts.length === 0) return [];
  const checkoutIds = pendingCheckouts.map((checkout) => checkout.id);
  const ending = { endReason, endedAt: context.clock.now() };
  const endedCheckouts = await transaction
    .update(checkouts)
    .set({ ...ending, status: endReason === "expired" ? "expired" : "cancelled" })
    .where(inArray(checkouts.id, checkoutIds))
    .returning();
  await transaction
    .update(tickets)
    .set({ ...ending, status: "void" })
    .where(inArray(tickets.checkoutId, checkoutIds));
  await transaction
    .update(orders)
    .set({ status: "cancelled" })
    .where(inArray(orders.checkoutId, checkoutIds));
  await addToCounter(
    transaction,
    coupons.usedCount,
    pendingCheckouts.map((checkout) => [checkout.couponId, -1]),
  );
  await addToCounter(
    transaction,
    events.reservedCount,
    pendingCheckouts
      .filter((checkout) => checkout.isReserved)
      .map((checkout) => [checkout.eventId, -checkout.ticketIds.length]),
  );
  return endedCheckouts;
}

/** Ends `checkout` unpaid if it is still pending, and returns its current row. */
export function endCheckout(
  context: AppContext,
  checkout: CheckoutRow,
  endReason: EndReason,
): Promise<CheckoutRow> {
  return runTransaction(context.database, async (transaction) => {
    const current = await lockCheckout(transaction, checkout);
    if (current.status !== "pending") return current;
    return requireRow(await releaseCheckouts(context, transaction, [current], endReason));
  });
}
