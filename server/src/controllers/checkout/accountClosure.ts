import { and, eq, gt, inArray } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { checkouts } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import { addToCounter } from "./counters.ts";
import { lockRows } from "./locks.ts";
import { releaseCheckouts } from "./release.ts";

/**
 * For account deletion: cancels the user's pending checkouts and voids, without a refund, their
 * unused tickets for events that have not ended. Tickets of a cancelled event are left to its refund.
 */
export async function endUserPurchases(
  context: AppContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  const now = context.clock.now();
  await lockRows(transaction, users, [userId]);
  const pendingCheckouts = await transaction
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.userId, userId), eq(checkouts.status, "pending")));
  const isUnusedTicket = and(eq(tickets.userId, userId), eq(tickets.status, "paid"));
  const upcomingEvents = await transaction
    .select({ id: events.id, status: events.status })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(and(isUnusedTicket, gt(events.endsAt, now)));
  const eventIds = upcomingEvents
    .filter((event) => event.status !== "cancelled")
    .map((event) => event.id);

  await lockRows(
    transaction,
    coupons,
    pendingCheckouts.map((checkout) => checkout.couponId),
  );
  await lockRows(transaction, events, [
    ...eventIds,
    ...pendingCheckouts.map((checkout) => checkout.eventId),
  ]);
  await releaseCheckouts(context, transaction, pendingCheckouts, "account_deleted");
  const voidedTickets = await transaction
    .update(tickets)
    .set({ status: "void", endReason: "account_deleted", endedAt: now })
    .where(and(isUnusedTicket, inArray(tickets.eventId, eventIds)))
    .returning({ eventId: tickets.eventId });
  await addToCounter(
    transaction,
    events.soldCount,
    voidedTickets.map((ticket) => [ticket.eventId, -1]),
  );
}
