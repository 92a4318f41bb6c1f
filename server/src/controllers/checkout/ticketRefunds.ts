import type { EndReason, PaymentMethod } from "@foyer/contract/checkout";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, inArray, ne, notExists } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import type { TicketRow } from "../../models/tickets.ts";
import { addToCounter } from "./counters.ts";
import { lockCheckout } from "./locks.ts";
import { notifyRefund } from "./refundNotices.ts";
import { recordRefunds } from "./refunds.ts";

/**
 * Refunds the paid and used tickets of one event that match `condition`, and frees their capacity.
 * Their holders are locked. Returns the tickets that it changed.
 */
export async function refundTickets(
  context: AppContext,
  transaction: Database,
  condition: SQL | undefined,
  { endReason, refundedBy }: { endReason: EndReason; refundedBy: string },
): Promise<TicketRow[]> {
  const refundedTickets = await transaction
    .update(tickets)
    .set({ status: "refunded", endReason, endedAt: context.clock.now(), refundedBy })
    .where(and(condition, inArray(tickets.status, ["paid", "used"])))
    .returning();
  if (refundedTickets.length === 0) return [];

  const checkoutIds = refundedTickets.map((ticket) => ticket.checkoutId);
  const remainingTickets = transaction
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.checkoutId, checkouts.id), ne(tickets.status, "refunded")));
  await transaction
    .update(checkouts)
    .set({ status: "refunded", endReason })
    .where(and(inArray(checkouts.id, checkoutIds), notExists(remainingTickets)));
  const dueRefunds = refundedTickets.map((ticket) => ({ ...ticket, amount: ticket.paidAmount }));
  await recordRefunds(context, transaction, dueRefunds, endReason);
  await addToCounter(
    transaction,
    events.soldCount,
    refundedTickets.map((ticket) => [ticket.eventId, -1]),
  );
  return refundedTickets;
}

async function getTicketRow(database: Database, ticketId: string): Promise<TicketRow> {
  return requireRow(await database.select().from(tickets).where(eq(tickets.id, ticketId)));
}

/** Refunding a refunded ticket changes nothing and gives the same answer. */
export function refundTicket(
  context: AppContext,
  staff: { id: string },
  ticketId: string,
): Promise<{ ticketId: string; refundedAmount: number; paymentMethod: PaymentMethod }> {
  return runTransaction(context.database, async (transaction) => {
    const { checkoutId, userId, paidAmount, paymentMethod } = await getTicketRow(
      transaction,
      ticketId,
    );
    const checkout = await lockCheckout(transaction, { id: checkoutId, userId });
    const [refundedTicket] = await refundTickets(context, transaction, eq(tickets.id, ticketId), {
      endReason: "staff_refund",
      refundedBy: staff.id,
    });
    if (refundedTicket) {
      await notifyRefund(context, transaction, checkout, {
        amount: paidAmount,
        reason: "staff_refund",
      });
    } else if ((await getTicketRow(transaction, ticketId)).status !== "refunded") {
      throw new ApiError("ticket_not_refundable");
    }
    return { ticketId, refundedAmount: paidAmount, paymentMethod };
  });
}
