import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { reserveCapacity } from "./capacity.ts";
import { draftCheckout, getIdempotentCheckoutId } from "./draft.ts";
import type { CheckoutDraft, Purchase } from "./draft.ts";
import { fulfilCheckout } from "./fulfilment.ts";
import { insertCheckout } from "./insertCheckout.ts";
import { lockCheckout, lockRows } from "./locks.ts";
import type { Offer } from "./offers/offer.ts";
import { findRepeatedCheckout, loadOffer, matchesRequest } from "./quote.ts";
import { releaseCheckouts } from "./release.ts";
import { settleCheckout, settleCheckoutIfReachable } from "./settlement.ts";

const MAX_ATTEMPTS = 5;

async function lockPendingCheckout(
  transaction: Database,
  checkout: CheckoutRow,
): Promise<CheckoutRow> {
  const current = await lockCheckout(transaction, checkout);
  if (current.status !== "pending") throw new ApiError("checkout_conflict");
  return current;
}

/** A checkout that needs no card is fulfilled in the transaction that reserves it. */
async function fulfilWithoutGateway(
  context: AppContext,
  transaction: Database,
  checkout: CheckoutRow,
): Promise<CheckoutRow> {
  if (checkout.paymentMethod === "card" || !checkout.isReserved) return checkout;
  const { paidCheckout } = await fulfilCheckout(context, transaction, checkout);
  if (!paidCheckout) throw new ApiError("checkout_conflict");
  return paidCheckout;
}

function reserveWaitingCheckout(context: AppContext, checkout: CheckoutRow): Promise<CheckoutRow> {
  return runTransaction(context.database, async (transaction) => {
    const current = await lockPendingCheckout(transaction, checkout);
    return fulfilWithoutGateway(context, transaction, await reserveCapacity(transaction, current));
  });
}

/** A replacement is one transaction, so that no waiting buyer takes the reservation in between. */
function storeCheckout(
  context: AppContext,
  draft: CheckoutDraft,
  { pendingCheckout, isReservable }: Offer,
): Promise<CheckoutRow> {
  const isCardPayment = draft.paymentMethod === "card";
  if (isCardPayment && !pendingCheckout) return insertCheckout(context.database, draft);

  return runTransaction(context.database, async (transaction) => {
    if (pendingCheckout) {
      const replaced = await lockPendingCheckout(transaction, pendingCheckout);
      await lockRows(transaction, coupons, [replaced.couponId, draft.couponId]);
      await releaseCheckouts(context, transaction, [replaced], "cancelled");
    }
    const checkout = await insertCheckout(transaction, draft);
    const hasLostCapacity = isReservable && !checkout.isReserved;
    if (hasLostCapacity && !isCardPayment) throw new ApiError("checkout_conflict");
    return fulfilWithoutGateway(context, transaction, checkout);
  });
}

async function findIdempotentCheckout(
  { database }: AppContext,
  purchase: Purchase,
): Promise<CheckoutRow | undefined> {
  const id = getIdempotentCheckoutId(purchase);
  if (!id) return undefined;
  const [checkout] = await database.select().from(checkouts).where(eq(checkouts.id, id));
  return checkout;
}

async function attemptCheckout(context: AppContext, purchase: Purchase): Promise<CheckoutRow> {
  const { buyer, request, staffSale } = purchase;
  const offer = await loadOffer(context, buyer, request, staffSale !== undefined);
  // Read after the offer, so that a refusal is never caused by this request's own first attempt.
  const storedCheckout = await findIdempotentCheckout(context, purchase);
  if (storedCheckout) return storedCheckout;

  const repeated = staffSale ? null : findRepeatedCheckout(context, offer, request);
  if (repeated) {
    const canReserve = !repeated.isReserved && offer.isReservable;
    return canReserve ? reserveWaitingCheckout(context, repeated) : repeated;
  }

  if (offer.pendingCheckout) {
    // It may have been paid a moment ago. Staff can still sell while the gateway is down.
    const settleReplaced = staffSale ? settleCheckoutIfReachable : settleCheckout;
    const settled = await settleReplaced(context, offer.pendingCheckout);
    if (!staffSale && settled.status === "paid" && matchesRequest(settled, request)) return settled;
    if (settled.status !== "pending") throw new ApiError("checkout_conflict");
  }
  if (staffSale && !offer.isReservable) throw offer.refusal ?? new ApiError("capacity_reserved");
  return storeCheckout(context, await draftCheckout(context, purchase, offer), offer);
}

/** The entry point of every sale. An attempt whose offer went stale starts again from a new read. */
export async function openCheckout(context: AppContext, purchase: Purchase): Promise<CheckoutRow> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await attemptCheckout(context, purchase);
    } catch (error) {
      const isConflict = error instanceof ApiError && error.code === "checkout_conflict";
      if (!isConflict || attemptNumber === MAX_ATTEMPTS) throw error;
    }
  }
}
