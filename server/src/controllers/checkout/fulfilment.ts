import type { EndReason } from "@foyer/contract/checkout";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { events } from "../../models/events.ts";
import { orders } from "../../models/orders.ts";
import { tickets } from "../../models/tickets.ts";
import { reserveCapacity } from "./capacity.ts";
import { LOCK_BUYER_SQL } from "./locks.ts";
import { createMembership, hasOverlappingMembership } from "./memberships.ts";
import { takeStock } from "./stock.ts";

// The event's status is read without a lock. A cancellation that commits later locks this buyer
// afterwards, finds the ticket paid and refunds it.
const PAY_CHECKOUT_SQL = sql`
  update ${checkouts}
  set status = 'paid', captured_amount = total, captured_at = ${sql.placeholder("capturedAt")},
    next_check_at = null
  where id = ${sql.placeholder("id")} and captured_at is null and ended_at is null and is_reserved
    and exists (select from buyer)
    and not exists (select from ${events} where id = event_id and status = 'cancelled')
  returning id, event_id, cardinality(ticket_ids) as ticket_count, order_id, captured_at`;

const SELL_RESERVATION_SQL = sql`
  update ${events}
  set sold_count = sold_count + ticket_count, reserved_count = reserved_count - ticket_count
  from paid where events.id = paid.event_id`;

const PAY_TICKETS_SQL = sql`
  update ${tickets} set status = 'paid', paid_at = captured_at
  from paid where checkout_id = paid.id`;

const PAY_ORDER_SQL = sql`
  update ${orders} set status = 'paid', paid_at = captured_at
  from paid where orders.id = paid.order_id`;

// PostgreSQL runs unreferenced steps last to first, so the event is locked just before the commit.
const executePayment = prepareQuery("mark_checkout_paid", (database) =>
  database
    .with(
      database.$with("buyer", {}).as(LOCK_BUYER_SQL),
      database.$with("paid", {}).as(PAY_CHECKOUT_SQL),
      database.$with("sale", {}).as(SELL_RESERVATION_SQL),
      database.$with("paid_tickets", {}).as(PAY_TICKETS_SQL),
      database.$with("paid_order", {}).as(PAY_ORDER_SQL),
    )
    .select({
      jobId: sql`(graphile_worker.add_job(
        'sendConfirmationMail', json_build_object('checkoutId', id))).id`,
    })
    .from(sql`paid`),
);

/**
 * Marks a pending, reserved checkout and its tickets or order paid, and queues the e-mail, in one
 * statement. Returns null if it changed nothing. Stock and memberships are the caller's concern.
 */
export async function markCheckoutPaid(
  context: AppContext,
  database: Database,
  checkout: CheckoutRow,
): Promise<CheckoutRow | null> {
  const { id, userId, total } = checkout;
  const capturedAt = context.clock.now();
  const rows = await executePayment(database, { id, userId, capturedAt });
  if (rows.length === 0) return null;
  return { ...checkout, status: "paid", capturedAmount: total, capturedAt, nextCheckAt: null };
}

async function allocateCapacity(
  transaction: Database,
  checkout: CheckoutRow,
  eventId: string,
): Promise<EndReason | null> {
  if ((await reserveCapacity(transaction, checkout)).isReserved) return null;
  const { status } = requireRow(
    await transaction.select({ status: events.status }).from(events).where(eq(events.id, eventId)),
  );
  return status === "cancelled" ? "event_cancelled" : "sold_out";
}

/** Takes the capacity, membership or stock that `checkout` buys, or returns why it cannot. */
async function allocateItems(
  context: AppContext,
  transaction: Database,
  checkout: CheckoutRow,
): Promise<EndReason | null> {
  const { id: checkoutId, userId, eventId, planId, validFrom, validTo, paymentId } = checkout;
  if (eventId) return allocateCapacity(transaction, checkout, eventId);
  if (validFrom && validTo) {
    const membership = { userId, validFrom, validTo, planId, checkoutId, paymentId };
    if (await hasOverlappingMembership(transaction, membership)) return "already_member";
    await createMembership(context, transaction, membership);
    return null;
  }
  return (await takeStock(transaction, checkout.lines)) ? null : "out_of_stock";
}

/** Delivers a locked, pending checkout. Returns its paid row, or why nothing was changed. */
export async function fulfilCheckout(
  context: AppContext,
  transaction: Database,
  checkout: CheckoutRow,
): Promise<{ paidCheckout: CheckoutRow } | { paidCheckout: null; reason: EndReason }> {
  const reason = await allocateItems(context, transaction, checkout);
  if (reason) return { paidCheckout: null, reason };
  const paidCheckout = await markCheckoutPaid(context, transaction, checkout);
  return paidCheckout ? { paidCheckout } : { paidCheckout: null, reason: "event_cancelled" };
}
