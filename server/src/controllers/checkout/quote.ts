import type { ParsedCheckoutRequest, Quote } from "@foyer/contract/checkout";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { computeTotals } from "@foyer/contract/pricing";
import type { Totals } from "@foyer/contract/pricing";
import type { AppContext } from "../../context.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { sumById } from "./counters.ts";
import { findUsableCoupon } from "./couponRules.ts";
import { loadMembershipOffer } from "./offers/membershipOffer.ts";
import type { Buyer, Offer } from "./offers/offer.ts";
import { loadOrderOffer } from "./offers/orderOffer.ts";
import { loadTicketOffer } from "./offers/ticketOffer.ts";
import { toLineResponses } from "./responses.ts";

/** Keeps every amount within a 32-bit column. */
const MAX_SUBTOTAL_CENTS = 100_000_000;

export type Pricing = Totals & Pick<CheckoutRow, "lines" | "couponId" | "couponCode">;

/** Lines that name the same product are added together. */
function getQuantitiesByItemId(request: ParsedCheckoutRequest): Map<string, number> {
  switch (request.kind) {
    case "ticket":
      return new Map([[request.eventId, request.qty]]);
    case "order":
      return sumById(request.lines.map((line) => [line.productId, line.qty]));
    case "membership":
      return new Map([[request.planId, 1]]);
  }
}

export function loadOffer(
  context: AppContext,
  buyer: Buyer,
  request: ParsedCheckoutRequest,
  isStaffSale = false,
): Promise<Offer> {
  switch (request.kind) {
    case "ticket":
      return loadTicketOffer(context, buyer, request, isStaffSale);
    case "order":
      return loadOrderOffer(context, buyer, getQuantitiesByItemId(request));
    case "membership":
      return loadMembershipOffer(context, buyer, request.planId);
  }
}

export function matchesRequest(checkout: CheckoutRow, request: ParsedCheckoutRequest): boolean {
  const quantities = getQuantitiesByItemId(request);
  return (
    checkout.couponCode === (request.couponCode || null) &&
    checkout.lines.length === quantities.size &&
    checkout.lines.every((line) => quantities.get(line.itemId) === line.qty)
  );
}

/**
 * Returns the unexpired pending checkout that `request` repeats, if any. Reserved tickets are
 * guaranteed; any other checkout is refused once paying for it would only lead to a refund.
 */
export function findRepeatedCheckout(
  context: AppContext,
  { pendingCheckout, refusal }: Offer,
  request: ParsedCheckoutRequest,
): CheckoutRow | null {
  if (!pendingCheckout || pendingCheckout.expiresAt <= context.clock.now()) return null;
  if (!matchesRequest(pendingCheckout, request)) return null;
  const isGuaranteed = pendingCheckout.kind === "ticket" && pendingCheckout.isReserved;
  if (refusal && !isGuaranteed) throw refusal;
  return pendingCheckout;
}

export async function priceOffer(
  context: AppContext,
  buyer: Buyer,
  { lines, refusal, pendingCheckout }: Offer,
  request: ParsedCheckoutRequest,
): Promise<Pricing> {
  if (refusal) throw refusal;
  const coupon = await findUsableCoupon(context, buyer, request, pendingCheckout);
  const totals = computeTotals(lines, coupon);
  if (totals.subtotal > MAX_SUBTOTAL_CENTS) {
    throw new ApiError("total_too_large", { maximum: MAX_SUBTOTAL_CENTS / 100 });
  }
  return { ...totals, lines, couponId: coupon?.id ?? null, couponCode: coupon?.code ?? null };
}

export async function quoteCheckout(
  context: AppContext,
  buyer: Buyer,
  request: ParsedCheckoutRequest,
): Promise<Quote> {
  const offer = await loadOffer(context, buyer, request);
  const pricing =
    findRepeatedCheckout(context, offer, request) ??
    (await priceOffer(context, buyer, offer, request));
  return { ...pricing, lines: toLineResponses(context, pricing.lines) };
}
