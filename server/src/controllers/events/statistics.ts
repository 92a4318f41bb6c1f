import { hasRole } from "@foyer/contract/core/roles";
import type { eventStatisticsSchema, TicketCounts } from "@foyer/contract/eventStatistics";
import { SOLD_TICKET_STATUSES } from "@foyer/contract/tickets";
import type { TicketStatus } from "@foyer/contract/tickets";
import { and, count, eq, inArray, isNotNull, ne, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { buildTimeSeries } from "./timeSeries.ts";
import type { CountedInstant } from "./timeSeries.ts";

const selectTicketCounts = prepareQuery("select_ticket_counts", (database) => {
  const eventId = sql.placeholder("eventId");
  function countTickets(status: TicketStatus): SQL<number> {
    return database.$count(tickets, and(eq(tickets.eventId, eventId), eq(tickets.status, status)));
  }
  return database
    .select({
      soldCount: events.soldCount,
      reservedCount: events.reservedCount,
      checkedInCount: countTickets("used"),
      refundedCount: countTickets("refunded"),
    })
    .from(events)
    .where(eq(events.id, eventId));
});

export async function getTicketCounts(
  { database }: AppContext,
  eventId: string,
): Promise<TicketCounts> {
  return requireRow(await selectTicketCounts(database, { eventId }));
}

function countTicketsByMinute(
  database: Database,
  eventId: string,
  column: "paidAt" | "usedAt",
  statuses: TicketStatus[],
): Promise<CountedInstant[]> {
  const instant = sql`date_trunc('minute', ${tickets[column]})`.mapWith(tickets.createdAt);
  return database
    .select({ instant, count: count() })
    .from(tickets)
    .where(and(eq(tickets.eventId, eventId), inArray(tickets.status, statuses)))
    .groupBy(instant)
    .orderBy(instant);
}

/** A ticket that is void because its holder deleted the account was not refunded, so it counts. */
async function sumRevenue(
  database: Database,
  eventId: string,
): Promise<{ revenue: number; cashRevenue: number }> {
  const isCash = eq(tickets.paymentMethod, "cash");
  const rows = await database
    .select({
      revenue: sql`coalesce(sum(${tickets.paidAmount}), 0)`.mapWith(Number),
      cashRevenue: sql`coalesce(sum(${tickets.paidAmount}) filter (where ${isCash}), 0)`.mapWith(
        Number,
      ),
    })
    .from(tickets)
    .where(
      and(eq(tickets.eventId, eventId), isNotNull(tickets.paidAt), ne(tickets.status, "refunded")),
    );
  return requireRow(rows);
}

export async function getEventStatistics(
  context: AppContext,
  user: AuthenticatedUser,
  eventId: string,
): Promise<z.input<typeof eventStatisticsSchema>> {
  const { database, config } = context;
  const [counts, sales, arrivals, revenue] = await Promise.all([
    getTicketCounts(context, eventId),
    countTicketsByMinute(database, eventId, "paidAt", SOLD_TICKET_STATUSES),
    countTicketsByMinute(database, eventId, "usedAt", ["used"]),
    hasRole(user, "admin") ? sumRevenue(database, eventId) : undefined,
  ]);
  return {
    ...counts,
    ...revenue,
    sales: buildTimeSeries(sales, config.SCHOOL_TIME_ZONE),
    arrivals: buildTimeSeries(arrivals, config.SCHOOL_TIME_ZONE),
  };
}
