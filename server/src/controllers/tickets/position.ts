import type { ticketPositionSchema } from "@foyer/contract/tickets";
import { sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type * as z from "zod";
import { tickets } from "../../models/tickets.ts";

const siblings = alias(tickets, "sibling_tickets");

/** The ids, in order, of the sold tickets with the same holder and event as a row of `tickets`. */
export const HOLDER_TICKET_IDS = sql<string[]>`array(
  select ${siblings.id} from ${tickets} ${siblings}
  where ${siblings.userId} = ${tickets.userId} and ${siblings.eventId} = ${tickets.eventId}
    and ${siblings.paidAt} is not null and ${siblings.endedAt} is null
  order by ${siblings.sequenceNumber})`;

export function getTicketPosition(
  ticketId: string,
  holderTicketIds: string[],
): z.input<typeof ticketPositionSchema> {
  const position = holderTicketIds.indexOf(ticketId) + 1;
  return { position, holderTicketCount: position === 0 ? 0 : holderTicketIds.length };
}
