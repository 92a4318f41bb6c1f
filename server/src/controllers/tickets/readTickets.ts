import type { Page } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { isTicketSold } from "@foyer/contract/tickets";
import type { ticketQuerySchema, ticketSchema } from "@foyer/contract/tickets";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import type { PageClauses } from "../../database/pagination.ts";
import { events } from "../../models/events.ts";
import type { EventRow } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import type { TicketRow } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { matchEventPeriod, toEventResponse } from "../events/readEvents.ts";
import { getTicketPosition, HOLDER_TICKET_IDS } from "./position.ts";

export type TicketResponse = z.input<typeof ticketSchema>;

interface JoinedTicket extends TicketRow {
  event: EventRow;
  eventEndsAt: Date;
  holderName: string;
  holderTicketIds: string[];
}

function selectTickets(
  database: Database,
  condition: SQL | undefined,
  { afterCursor, orderBy = [], limit = 1 }: Partial<PageClauses> = {},
): Promise<JoinedTicket[]> {
  return database
    .select({
      ...getTableColumns(tickets),
      event: events,
      eventEndsAt: events.endsAt,
      holderName: users.displayName,
      holderTicketIds: HOLDER_TICKET_IDS,
    })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(and(condition, afterCursor))
    .orderBy(...orderBy)
    .limit(limit);
}

function toTicketResponse(context: AppContext, ticket: JoinedTicket): TicketResponse {
  return {
    ...ticket,
    ...getTicketPosition(ticket.id, ticket.holderTicketIds),
    qrToken: isTicketSold(ticket) ? ticket.qrToken : null,
    event: toEventResponse(context, ticket.event),
  };
}

/** Returns the ticket with its token, so the caller must have checked who is asking. */
export async function getTicket(context: AppContext, ticketId: string): Promise<TicketResponse> {
  const rows = await selectTickets(context.database, eq(tickets.id, ticketId));
  return toTicketResponse(context, requireRow(rows));
}

export async function getOwnTicket(
  context: AppContext,
  user: AuthenticatedUser,
  ticketId: string,
): Promise<TicketResponse> {
  const ticket = await getTicket(context, ticketId);
  if (ticket.userId !== user.id) throw new ApiError("not_found");
  return ticket;
}

export async function listOwnTickets(
  context: AppContext,
  user: AuthenticatedUser,
  { period, ...pageQuery }: z.output<typeof ticketQuerySchema>,
): Promise<Page<TicketResponse>> {
  const condition = and(
    eq(tickets.userId, user.id),
    period && matchEventPeriod(period, context.clock.now()),
  );
  const page = await fetchPage(
    { direction: "desc", columns: { eventEndsAt: events.endsAt, id: tickets.id } },
    pageQuery,
    (clauses) => selectTickets(context.database, condition, clauses),
  );
  return mapPage(page, (ticket) => toTicketResponse(context, ticket));
}
