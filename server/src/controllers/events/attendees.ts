import type { attendeeQuerySchema, attendeeSchema } from "@foyer/contract/attendees";
import type { Page } from "@foyer/contract/core/pagination";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import { matchSearchQuery } from "../../database/search.ts";
import { IS_CHECK_IN, scans } from "../../models/scans.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import { getTicketPosition, HOLDER_TICKET_IDS } from "../tickets/position.ts";
import { requireEvent } from "./readEvents.ts";

export const ATTENDEE_SORT_COLUMNS = {
  sortName: users.sortName,
  userId: users.id,
  sequenceNumber: tickets.sequenceNumber,
  ticketId: tickets.id,
};

const CHECK_IN_SCAN_ID = sql<string | null>`(
  select ${scans.id} from ${scans}
  where ${scans.ticketId} = ${tickets.id} and ${IS_CHECK_IN} and ${scans.revertedAt} is null)`;

/** A condition on `tickets` joined to their holders in `users`. */
export function matchAttendees(eventId: string, query: string | undefined): SQL | undefined {
  return and(
    eq(tickets.eventId, eventId),
    isNotNull(tickets.paidAt),
    matchSearchQuery(users.searchText, query),
  );
}

export async function listAttendees(
  { database }: AppContext,
  eventId: string,
  { query, ...pageQuery }: z.output<typeof attendeeQuerySchema>,
): Promise<Page<z.input<typeof attendeeSchema>>> {
  await requireEvent(database, eventId);
  const page = await fetchPage(
    { direction: "asc", columns: ATTENDEE_SORT_COLUMNS },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      database
        .select({
          ...ATTENDEE_SORT_COLUMNS,
          displayName: users.displayName,
          email: users.email,
          status: tickets.status,
          paymentMethod: tickets.paymentMethod,
          usedAt: tickets.usedAt,
          checkInScanId: CHECK_IN_SCAN_ID,
          holderTicketIds: HOLDER_TICKET_IDS,
        })
        .from(tickets)
        .innerJoin(users, eq(users.id, tickets.userId))
        .where(and(matchAttendees(eventId, query), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return mapPage(page, (row) => ({
    ...row,
    ...getTicketPosition(row.ticketId, row.holderTicketIds),
  }));
}
