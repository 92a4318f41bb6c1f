import type { EndReason } from "@foyer/contract/checkout";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { orders } from "../../models/orders.ts";
import { fulfilCheckout, markCheckoutPaid } from "./fulfilment.ts";
import { callGateway } from "./gateway.ts";
import { lockCheckout, lockRows } from "./locks.ts";
import { notifyRefund } from "./refundNotices.ts";
import { recordRefunds } from "./refunds.ts";
import { endCheckout, releaseCheckouts } from "./release.ts";

/** Records a capture that buys nothing, with its refund. `checkout` is locked and has ended. */
async function refundCapture(
  context: AppContext,
  transaction: Database,
  { id, capturedAmount }: Pick<CheckoutRow, "id" | "capturedAmount">,
  reason: EndReason,
): Promise<CheckoutRow> {
  const capturedAt = context.clock.now();
  const checkout = requireRow(
    await transaction
      .update(checkouts)
      .set({ status: "refunded", capturedAmount, capturedAt, nextCheckAt: null })
      .where(eq(checkouts.id, id))
      .returning(),
  );
  await transaction.update(orders).set({ status: "refunded" }).where(eq(orders.checkoutId, id));
  const refund = { checkoutId: id, amount: capturedAmount, paymentMethod: checkout.paymentMethod };
  await recordRefunds(context, transaction, [refund], reason);
  await notifyRefund(context, transaction, checkout, { amount: capturedAmount, reason });
  return checkout;
}

async function applyCapture(
  context: AppContext,
  transaction: Database,
  checkout: CheckoutRow,
  capturedAmount: number,
): Promise<CheckoutRow> {
  const current = await lockCheckout(transaction, checkout);
  if (current.capturedAt) return current;
  const capture = { id: current.id, capturedAmount };
  if (current.endReason) return refundCapture(context, transaction, capture, current.endReason);

  // A failed fulfilment releases the coupon, which comes before events and products in the lock order.
  await lockRows(transaction, coupons, [current.couponId]);
  const result =
    capturedAmount === current.total
      ? await fulfilCheckout(context, transaction, current)
      : ({ paidCheckout: null, reason: "amount_mismatch" } as const);
  if (result.paidCheckout) return result.paidCheckout;
  await releaseCheckouts(context, transaction, [current], result.reason);
  return refundCapture(context, transaction, capture, result.reason);
}

/**
 * Asks the gateway about `checkout`, then fulfils it, refunds it, expires it or leaves it alone.
 * It is idempotent: the webhook, the app's confirm call and the reconciliation job all run it.
 */
export async function settleCheckout(
  context: AppContext,
  checkout: CheckoutRow,
): Promise<CheckoutRow> {
  if (checkout.capturedAt) return checkout;
  // Read before the gateway call, so that a payment made in time is in the gateway's answer.
  const isOverdue = checkout.status === "pending" && checkout.expiresAt <= context.clock.now();
  const { paymentId } = checkout;
  const capturedAmount =
    paymentId && context.paymentGateway ? await getCapturedAmount(context, paymentId) : 0;
  if (capturedAmount === 0) return isOverdue ? endCheckout(context, checkout, "expired") : checkout;

  // Reserved tickets have nothing left to allocate, so they need no transaction around the statement.
  if (checkout.kind === "ticket" && checkout.isReserved && capturedAmount === checkout.total) {
    const paidCheckout = await markCheckoutPaid(context, context.database, checkout);
    if (paidCheckout) return paidCheckout;
  }
  return runTransaction(context.database, (transaction) =>
    applyCapture(context, transaction, checkout, capturedAmount),
  );
}

function getCapturedAmount(context: AppContext, paymentId: string): Promise<number> {
  return callGateway(context, async (gateway) => {
    const amount = await gateway.getCapturedAmount(paymentId);
    if (Number.isInteger(amount) && amount >= 0) return amount;
    throw new Error(`capturedAmount (${amount}) is not integer cents for paymentId=${paymentId}`);
  });
}

/** For a checkout that is about to be ended anyway: reconciliation refunds a capture missed here. */
export function settleCheckoutIfReachable(
  context: AppContext,
  checkout: CheckoutRow,
): Promise<CheckoutRow> {
  return settleCheckout(context, checkout).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === "gateway_unavailable") return checkout;
    throw error;
  });
}
