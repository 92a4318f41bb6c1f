import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, inArray } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { checkouts } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { users } from "../../models/users.ts";
import { lockRows } from "./locks.ts";
import { notifyCancellation } from "./refundNotices.ts";
import { releaseCheckouts } from "./release.ts";
import { refundTickets } from "./ticketRefunds.ts";

const HOLDER_BATCH_SIZE = 100;

interface Cancellation {
  eventId: string;
  eventTitle: string;
  cancelledBy: string;
}

/** Ends the checkouts and tickets of one batch of holders. Returns the size of the batch. */
async function refundHolderBatch(
  context: AppContext,
  transaction: Database,
  { eventId, eventTitle, cancelledBy }: Cancellation,
): Promise<number> {
  const holders = await transaction
    .select({ userId: tickets.userId })
    .from(tickets)
    .where(and(eq(tickets.eventId, eventId), inArray(tickets.status, ["pending", "paid", "used"])))
    .limit(HOLDER_BATCH_SIZE);
  const userIds = holders.map((holder) => holder.userId);
  if (userIds.length === 0) return 0;
  await lockRows(transaction, users, userIds);

  const pendingCheckouts = await transaction
    .select()
    .from(checkouts)
    .where(
      and(
        inArray(checkouts.userId, userIds),
        eq(checkouts.eventId, eventId),
        eq(checkouts.status, "pending"),
      ),
    );
  await lockRows(
    transaction,
    coupons,
    pendingCheckouts.map((checkout) => checkout.couponId),
  );
  await releaseCheckouts(context, transaction, pendingCheckouts, "event_cancelled");

  const refundedTickets = await refundTickets(
    context,
    transaction,
    and(eq(tickets.eventId, eventId), inArray(tickets.userId, userIds)),
    { endReason: "event_cancelled", refundedBy: cancelledBy },
  );
  await notifyCancellation(context, transaction, eventTitle, refundedTickets);
  return userIds.length;
}

/** Safe to run twice at once: a holder is refunded and notified by whichever run locks them first. */
export async function refundCancelledEvent(
  context: AppContext,
  cancellation: Cancellation,
): Promise<void> {
  let batchSize: number;
  do {
    batchSize = await runTransaction(context.database, (transaction) =>
      refundHolderBatch(context, transaction, cancellation),
    );
  } while (batchSize > 0);
}

/**
 * Stops sales first, then refunds in transactions of their own, since buyers come before the event
 * in the lock order. The queued job finishes the refunds if this process dies.
 */
export async function cancelEvent(
  context: AppContext,
  staff: { id: string },
  eventId: string,
): Promise<{ id: string; status: "cancelled" }> {
  const cancellation = await runTransaction(context.database, async (transaction) => {
    const { title, status } = requireRow(
      await transaction.select().from(events).where(eq(events.id, eventId)).for("no key update"),
    );
    // Students can read a cancelled event, and must never see a draft.
    if (status === "draft") throw new ApiError("event_not_published");
    await transaction.update(events).set({ status: "cancelled" }).where(eq(events.id, eventId));
    const payload: Cancellation = { eventId, eventTitle: title, cancelledBy: staff.id };
    await enqueueJobs(transaction, "refundCancelledEvent", [payload]);
    return payload;
  });
  await refundCancelledEvent(context, cancellation);
  return { id: eventId, status: "cancelled" };
}
