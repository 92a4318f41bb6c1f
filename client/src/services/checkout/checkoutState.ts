import type { Checkout, Quote } from "@foyer/contract/checkout";
import { getRemainingSeconds } from "./pendingCheckouts";

export interface CheckoutState {
  /** The lines and totals on screen. */
  quote: Quote | null;
  /** Null until opened. A total of 0 waits for the buyer's tap, since opening it completes it. */
  checkout: Checkout | null;
  /** `unverified`: the sheet has closed and the server has not yet said whether it was paid. */
  paymentAttempt: "none" | "unverified" | "incomplete";
  error: unknown;
}

export const INITIAL_CHECKOUT_STATE: CheckoutState = {
  quote: null,
  checkout: null,
  paymentAttempt: "none",
  error: null,
};

export type CheckoutPhase =
  | "loading"
  | "quoted"
  | "reserved"
  | "waiting"
  | "verifying"
  | "paid"
  | "refunded"
  | "expired"
  | "cancelled";

export function getCheckoutPhase(
  { quote, checkout, paymentAttempt }: CheckoutState,
  nowMs: number,
): CheckoutPhase {
  if (!checkout) return quote ? "quoted" : "loading";
  if (checkout.status !== "pending") return checkout.status;
  // A payment made in time still counts after the deadline, so this comes before the expiry.
  if (paymentAttempt === "unverified") return "verifying";
  // Polling renews an expired checkout that has no reservation, so waiting has no deadline.
  if (!checkout.isReserved) return "waiting";
  return getRemainingSeconds(checkout, nowMs) > 0 ? "reserved" : "expired";
}
