import { ticketRoutes } from "@foyer/contract/tickets";
import type { Ticket } from "@foyer/contract/tickets";
import type { UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { fetchAllItems, useAllItemsQuery } from "./routeHooks";
import { getServerTime } from "./serverClock";
import { isTicketListed, selectSoldTickets, sortTickets } from "./ticketSelectors";

const OPEN_TICKET_REFRESH_INTERVAL_MS = 4000;

export interface TicketGroup {
  /** Undefined when the user has no such ticket. */
  ticket: Ticket | undefined;
  /** The user's sold tickets for the same event. */
  soldTickets: Ticket[];
}

function selectListedTickets(tickets: Ticket[]): Ticket[] {
  return sortTickets(tickets.filter(isTicketListed), getServerTime());
}

/** The single stored copy of the user's tickets, from which every screen reads. */
export function useMyTickets(options: { refetchInterval?: number } = {}): UseQueryResult<Ticket[]> {
  return useAllItemsQuery(
    ticketRoutes.list,
    {},
    { ...options, persistence: "permanent", select: selectListedTickets },
  );
}

export function refreshStoredTickets(): Promise<Ticket[]> {
  return fetchAllItems(ticketRoutes.list, {}, { persistence: "permanent" });
}

export function useTicketGroup(
  ticketId: string,
): Omit<UseQueryResult<Ticket[]>, "data"> & { data: TicketGroup | undefined } {
  const query = useMyTickets({ refetchInterval: OPEN_TICKET_REFRESH_INTERVAL_MS });
  const tickets = query.data ?? [];
  const ticket = tickets.find(({ id }) => id === ticketId);
  if (ticket)
    return { ...query, data: { ticket, soldTickets: selectSoldTickets(tickets, ticket.eventId) } };
  // A stored list may predate the purchase, so only a fresh one proves that the ticket is missing.
  const isMissing = query.isFetchedAfterMount && query.isSuccess;
  return { ...query, data: isMissing ? { ticket, soldTickets: [] } : undefined };
}

export async function fetchTicketPassUrl(ticketId: string): Promise<string> {
  return (await callApi(ticketRoutes.getPassLink, { params: { id: ticketId } })).url;
}
