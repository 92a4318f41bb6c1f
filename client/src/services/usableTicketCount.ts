import { millisecondsInMinute } from "date-fns/constants";
import { useServerTime } from "./serverClock";
import { useMyTickets } from "./tickets";

/** Counts the paid, unscanned tickets for events that have not ended. */
export function useUsableTicketCount(): number {
  const { data: tickets = [] } = useMyTickets();
  const now = useServerTime(millisecondsInMinute);
  return tickets.filter(({ status, event }) => status === "paid" && Date.parse(event.endsAt) > now)
    .length;
}
