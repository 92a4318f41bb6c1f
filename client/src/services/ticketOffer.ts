import type { Checkout } from "@foyer/contract/checkout";
import { getSalesRestriction } from "@foyer/contract/events";
import type { SalesRestriction, UnionEvent } from "@foyer/contract/events";
import type { Ticket } from "@foyer/contract/tickets";
import { useHasRole } from "../providers/session";
import { getRemainingSeconds, usePendingCheckouts } from "./checkout/pendingCheckouts";
import { useServerTime } from "./serverClock";
import { useMyTickets } from "./tickets";
import { selectSoldTickets } from "./ticketSelectors";

interface TicketOffer {
  restriction: SalesRestriction | null;
  /** How many more tickets the user can buy now. */
  maxQuantity: number;
  /** The user's first unused ticket, or else a used one. */
  ownTicket: Ticket | undefined;
  pendingCheckout: Checkout | undefined;
}

/** Follows the server's clock, so that sales open and close without a request. */
export function useSalesRestriction(
  event: UnionEvent,
  intervalMs?: number,
): SalesRestriction | null {
  const isMember = useHasRole("member");
  return getSalesRestriction(event, { isMember, now: new Date(useServerTime(intervalMs)) });
}

export function useTicketOffer(event: UnionEvent): TicketOffer {
  const nowMs = useServerTime();
  const restriction = useSalesRestriction(event);
  const ownTickets = selectSoldTickets(useMyTickets().data ?? [], event.id);
  // A reservation can still be paid after sales have closed.
  const pendingCheckout = usePendingCheckouts().find(
    (checkout) =>
      checkout.eventId === event.id &&
      getRemainingSeconds(checkout, nowMs) > 0 &&
      (checkout.isReserved || !restriction),
  );
  return {
    restriction,
    maxQuantity: restriction
      ? 0
      : Math.min(event.maxTicketsPerUser - ownTickets.length, event.remainingCapacity),
    ownTicket: ownTickets.find((ticket) => ticket.status === "paid") ?? ownTickets[0],
    pendingCheckout,
  };
}
