import { toWallClock } from "@foyer/contract/core/time";
import { isTicketSold } from "@foyer/contract/tickets";
import type { Ticket } from "@foyer/contract/tickets";
import { millisecondsInHour } from "date-fns/constants";

/** Covers an event that starts shortly after midnight. */
const TONIGHT_LEAD_TIME_MS = 6 * millisecondsInHour;

/** The tickets of a checkout that is pending, or that the buyer left unpaid, are not shown. */
export function isTicketListed({ status, endReason }: Ticket): boolean {
  return status !== "pending" && endReason !== "expired" && endReason !== "cancelled";
}

/** Sold tickets of events that have not ended, soonest first; then the others, latest first. */
export function sortTickets(tickets: Ticket[], nowMs: number): Ticket[] {
  const upcomingTickets: Ticket[] = [];
  const otherTickets: Ticket[] = [];
  const ticketsByStart = [...tickets].sort(
    (first, second) =>
      Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt) ||
      first.position - second.position,
  );
  for (const ticket of ticketsByStart) {
    if (isTicketSold(ticket) && Date.parse(ticket.event.endsAt) > nowMs)
      upcomingTickets.push(ticket);
    else otherTickets.unshift(ticket);
  }
  return [...upcomingTickets, ...otherTickets];
}

export function selectSoldTickets(tickets: Ticket[], eventId: string): Ticket[] {
  return tickets
    .filter((ticket) => ticket.eventId === eventId && isTicketSold(ticket))
    .sort((first, second) => first.position - second.position);
}

/** Returns the first unused ticket whose event is under way or starts later today in `timeZone`. */
export function findTonightTicket(
  tickets: Ticket[],
  nowMs: number,
  timeZone: string,
): Ticket | undefined {
  const today = toWallClock(new Date(nowMs), timeZone).date;
  return tickets.find(({ status, event }) => {
    if (status !== "paid" || event.status === "cancelled" || Date.parse(event.endsAt) <= nowMs)
      return false;
    const startsAt = new Date(event.startsAt);
    return (
      startsAt.getTime() - nowMs <= TONIGHT_LEAD_TIME_MS ||
      toWallClock(startsAt, timeZone).date === today
    );
  });
}
