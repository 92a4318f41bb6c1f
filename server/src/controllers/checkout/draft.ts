import { randomUUID } from "node:crypto";
import { RESERVATION_TTL_SECONDS } from "@foyer/contract/checkout";
import type { ParsedCheckoutRequest, StaffPaymentMethod } from "@foyer/contract/checkout";
import { paymentRoutes } from "@foyer/contract/payments";
import { addSeconds } from "date-fns/addSeconds";
import type { AppContext } from "../../context.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { deriveRowId } from "../secrets.ts";
import { callGateway } from "./gateway.ts";
import type { Buyer, Offer } from "./offers/offer.ts";
import { priceOffer } from "./quote.ts";
import { MIN_CHECK_DELAY_SECONDS } from "./reconciliation.ts";
import { joinLineTitles } from "./responses.ts";

export interface StaffSale {
  issuedBy: string;
  paymentMethod: StaffPaymentMethod;
}

export interface Purchase {
  buyer: Buyer;
  request: ParsedCheckoutRequest;
  staffSale?: StaffSale;
}

/** A checkout that is not stored yet, with what its tickets need. */
export interface CheckoutDraft extends CheckoutRow {
  sequenceNumbers: number[];
  issuedBy: string | null;
}

/** The id under which a sale that needs no card is stored, if its request has a key. */
export function getIdempotentCheckoutId({ buyer, request }: Purchase): string | undefined {
  return request.idempotencyKey && deriveRowId(request.idempotencyKey, buyer.id);
}

/**
 * Prices `offer` and creates its payment. The gateway is called before anything is stored, so its
 * failure reserves nothing, and a payment whose draft is never stored is shown to nobody.
 */
export async function draftCheckout(
  context: AppContext,
  purchase: Purchase,
  offer: Offer,
): Promise<CheckoutDraft> {
  const { buyer, request, staffSale } = purchase;
  const pricing = await priceOffer(context, buyer, offer, request);
  const now = context.clock.now();
  const paymentMethod = staffSale?.paymentMethod ?? (pricing.total === 0 ? "free" : "card");
  const draft: CheckoutDraft = {
    // The gateway needs a new id for each payment.
    id: (paymentMethod !== "card" && getIdempotentCheckoutId(purchase)) || randomUUID(),
    userId: buyer.id,
    kind: request.kind,
    status: "pending",
    endReason: null,
    eventId: null,
    ticketIds: offer.sequenceNumbers.map(() => randomUUID()),
    sequenceNumbers: offer.sequenceNumbers,
    issuedBy: staffSale?.issuedBy ?? null,
    isReserved: false,
    orderId: request.kind === "order" ? randomUUID() : null,
    planId: null,
    validFrom: null,
    validTo: null,
    paymentMethod,
    paymentId: null,
    clientSecret: null,
    paymentUrl: null,
    capturedAmount: 0,
    capturedAt: null,
    refundedAmount: 0,
    nextCheckAt: addSeconds(now, MIN_CHECK_DELAY_SECONDS),
    createdAt: now,
    expiresAt: addSeconds(now, RESERVATION_TTL_SECONDS),
    endedAt: null,
    ...offer.columns,
    ...pricing,
  };
  if (draft.paymentMethod === "guest") return { ...draft, discount: draft.subtotal, total: 0 };
  if (draft.paymentMethod !== "card") return draft;

  const { paymentId, clientSecret, paymentUrl } = await callGateway(context, (gateway) =>
    gateway.createPayment({
      checkoutId: draft.id,
      amount: draft.total,
      description: joinLineTitles(draft.lines),
      returnUrl: context.config.PUBLIC_URL + paymentRoutes.returnToApp.path,
      expiresAt: draft.expiresAt,
    }),
  );
  return { ...draft, paymentId, clientSecret, paymentUrl };
}
