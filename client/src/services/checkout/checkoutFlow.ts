import { checkoutRoutes, toCheckoutRequest } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import type { StoreApi } from "zustand";
import type { PaymentSheet } from "../../adapters/tickets";
import { callApi } from "../api";
import { queryClient } from "../queryClient";
import { hasErrorCode, ignoreError } from "../requestError";
import { getServerTime } from "../serverClock";
import { refreshStoredTickets } from "../tickets";
import { INITIAL_CHECKOUT_STATE } from "./checkoutState";
import type { CheckoutState } from "./checkoutState";
import { findStoredCheckout, getRemainingSeconds, storeCheckout } from "./pendingCheckouts";

export interface CheckoutFlow {
  store: StoreApi<CheckoutState>;
  /** Resumes the stored checkout for these items, or prices them and opens a new one. */
  startCheckout: () => Promise<void>;
  /** Rejects when `couponCode` is refused, and leaves the checkout as it was. */
  changeCoupon: (couponCode: string | null) => Promise<void>;
  submitPayment: () => Promise<void>;
  /** Resolves to false when a payment arrived first. */
  cancelCheckout: () => Promise<boolean>;
  pollCheckout: () => Promise<void>;
}

function isSaleOver(error: unknown): boolean {
  return hasErrorCode(
    error,
    "sold_out",
    "insufficient_capacity",
    "sales_closed",
    "event_cancelled",
    "ticket_limit_reached",
    "members_only",
  );
}

export function createCheckoutFlow(
  request: CheckoutRequest,
  paymentSheet: PaymentSheet,
): CheckoutFlow {
  const store = createStore<CheckoutState>(() => INITIAL_CHECKOUT_STATE);
  let queueTail: Promise<unknown> = Promise.resolve();
  let queuedStepCount = 0;
  /** A change that the server may have applied. It is repeated before the checkout is used again. */
  let unansweredChange: CheckoutRequest | null = null;

  /** Steps run one at a time: a poll that overlapped a cancellation would reopen the checkout. */
  function enqueueStep<Result>(runStep: () => Promise<Result>): Promise<Result> {
    queuedStepCount++;
    const result = queueTail.then(runStep).finally(() => queuedStepCount--);
    queueTail = result.catch(ignoreError);
    return result;
  }

  function recordError(error: unknown): void {
    store.setState({ error });
  }

  function applyCheckout(checkout: Checkout): Checkout {
    store.setState(({ quote }) => ({
      checkout,
      // A coupon that brings the total to 0 is quoted, but not yet part of the checkout.
      quote: quote && quote.couponCode !== checkout.couponCode ? quote : checkout,
    }));
    storeCheckout(checkout);
    if (checkout.status !== "pending") void queryClient.invalidateQueries();
    if (checkout.status === "paid" && checkout.kind === "ticket")
      refreshStoredTickets().catch(ignoreError);
    return checkout;
  }

  async function openCheckout(body: CheckoutRequest): Promise<Checkout> {
    return applyCheckout(await callApi(checkoutRoutes.create, { body }));
  }

  async function submitChange(body: CheckoutRequest): Promise<Checkout> {
    unansweredChange = null;
    const checkout = await callApi(checkoutRoutes.create, { body }).catch((error: unknown) => {
      if (hasErrorCode(error, "offline", "timeout", "database_unavailable"))
        unansweredChange = body;
      throw error;
    });
    store.setState({ quote: checkout, paymentAttempt: "none", error: null });
    return applyCheckout(checkout);
  }

  async function verifyPayment({ id }: Checkout): Promise<void> {
    applyCheckout(await callApi(checkoutRoutes.confirm, { params: { id } }));
    store.setState({ paymentAttempt: "incomplete", error: null });
  }

  async function startCheckout(): Promise<void> {
    store.setState(INITIAL_CHECKOUT_STATE);
    unansweredChange = null;
    const storedCheckout = findStoredCheckout(request);
    if (storedCheckout) {
      // The app may have been killed with the payment sheet open.
      const checkout = await callApi(checkoutRoutes.confirm, { params: { id: storedCheckout.id } });
      const isOpen =
        checkout.status === "pending" && getRemainingSeconds(checkout, getServerTime()) > 0;
      if (isOpen || checkout.status === "paid" || checkout.status === "refunded") {
        applyCheckout(checkout);
        return;
      }
    }
    const quote = await callApi(checkoutRoutes.quote, { body: request });
    store.setState({ quote });
    if (quote.total > 0) await openCheckout(request);
  }

  async function changeCoupon(couponCode: string | null): Promise<void> {
    const { checkout, paymentAttempt } = store.getState();
    // Replacing a checkout that a slow bank has just paid would charge the buyer twice.
    if (checkout && paymentAttempt !== "none") await verifyPayment(checkout);
    if (checkout && store.getState().checkout?.status !== "pending") return;
    const body = { ...request, couponCode };
    const quote = await callApi(checkoutRoutes.quote, { body });
    unansweredChange = null;
    if (checkout && quote.total > 0) await submitChange(body);
    else store.setState({ quote, paymentAttempt: "none", error: null });
  }

  /** A total of 0 is completed here. Its key makes the request safe to repeat. */
  async function getPayableCheckout(): Promise<Checkout> {
    if (unansweredChange) return submitChange(unansweredChange);
    const { quote, checkout } = store.getState();
    if (checkout && (quote?.total || checkout.status !== "pending")) return checkout;
    return submitChange({
      ...request,
      couponCode: quote?.couponCode,
      idempotencyKey: randomUUID(),
    });
  }

  /** `shownState` is what the buyer saw when tapping. The sheet never opens on other terms. */
  async function submitPayment(shownState: CheckoutState): Promise<void> {
    store.setState({ error: null });
    const checkout = await getPayableCheckout();
    const hasAcceptedRisk = checkout.isReserved || shownState.checkout?.isReserved === false;
    const isAsShown = hasAcceptedRisk && checkout.total === shownState.quote?.total;
    if (checkout.status !== "pending" || !checkout.paymentUrl || !isAsShown) return;

    await paymentSheet.presentPage(checkout.paymentUrl);
    store.setState({ paymentAttempt: "unverified" });
    await verifyPayment(checkout);
  }

  async function cancelCheckout(): Promise<boolean> {
    const { checkout } = store.getState();
    unansweredChange = null;
    if (!checkout) return true;
    const { status } = applyCheckout(
      await callApi(checkoutRoutes.cancel, { params: { id: checkout.id } }),
    );
    return status === "cancelled" || status === "expired";
  }

  async function retryReservation(checkout: Checkout): Promise<void> {
    try {
      await openCheckout(toCheckoutRequest(checkout));
    } catch (error) {
      if (!isSaleOver(error)) throw error;
      recordError(error);
      await cancelCheckout();
    }
  }

  async function pollCheckout(): Promise<void> {
    if (unansweredChange) await submitChange(unansweredChange);
    const { checkout, paymentAttempt } = store.getState();
    if (checkout?.status !== "pending") return;
    if (paymentAttempt === "unverified") return verifyPayment(checkout);
    // Repeating the request of a paid checkout would open a second one. A slow bank may have paid
    // it, and a free one may have been completed by a retry whose response was lost.
    const mayBePaid = paymentAttempt !== "none" || checkout.total === 0;
    if (!checkout.isReserved && !mayBePaid) return retryReservation(checkout);
    const current = applyCheckout(
      await callApi(checkoutRoutes.get, { params: { id: checkout.id } }),
    );
    if (current.status === "pending" && !current.isReserved) await retryReservation(current);
  }

  return {
    store,
    startCheckout: () => enqueueStep(startCheckout).catch(recordError),
    changeCoupon: (couponCode) => enqueueStep(() => changeCoupon(couponCode)),
    cancelCheckout: () => enqueueStep(cancelCheckout),
    submitPayment() {
      const shownState = store.getState();
      return enqueueStep(() => submitPayment(shownState)).catch(recordError);
    },
    async pollCheckout() {
      if (queuedStepCount === 0) await enqueueStep(pollCheckout).catch(ignoreError);
    },
  };
}
