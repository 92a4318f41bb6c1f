import { checkoutRoutes, toCheckoutRequest } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import { getRouteData, setRouteData } from "../routeCache";
import { useRouteQuery } from "../routeHooks";

export function getRemainingSeconds(checkout: Checkout, nowMs: number): number {
  return (Date.parse(checkout.expiresAt) - nowMs) / 1000;
}

/** May include checkouts that have expired since they were stored. */
export function usePendingCheckouts(): Checkout[] {
  return (
    useRouteQuery(checkoutRoutes.listPending, {}, { persistence: "permanent" }).data?.items ?? []
  );
}

function getStoredCheckouts(): Checkout[] {
  return getRouteData(checkoutRoutes.listPending, {})?.items ?? [];
}

/** A buyer has one pending checkout per event, one for the shop and one for membership. */
export function storeCheckout(checkout: Checkout): void {
  const otherCheckouts = getStoredCheckouts().filter(
    ({ kind, eventId }) => kind !== checkout.kind || eventId !== checkout.eventId,
  );
  const items = checkout.status === "pending" ? [checkout, ...otherCheckouts] : otherCheckouts;
  setRouteData(
    checkoutRoutes.listPending,
    {},
    { items, nextCursor: null },
    { persistence: "permanent" },
  );
}

function serializeItems(request: CheckoutRequest): string {
  switch (request.kind) {
    case "ticket":
      return `${request.eventId}:${request.qty ?? 1}`;
    case "order":
      return request.lines
        .map(({ productId, qty }) => `${productId}:${qty}`)
        .sort()
        .join();
    case "membership":
      return request.planId;
  }
}

/** Matches on items and quantities alone, so that resuming keeps the coupon already applied. */
export function findStoredCheckout(request: CheckoutRequest): Checkout | undefined {
  return getStoredCheckouts().find(
    (checkout) => serializeItems(toCheckoutRequest(checkout)) === serializeItems(request),
  );
}
