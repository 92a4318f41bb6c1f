import { sumSales } from "@foyer/contract/sales";
import { getSalesTotals } from "@foyer/server/controllers/sales/salesTotals";
import { checkouts } from "@foyer/server/models/checkouts";
import { and, eq, gt } from "drizzle-orm";
import { afterEach, expect } from "vitest";
import { setUpTestServer } from "./apiTest.ts";
import type { TestServer, TestServerOptions } from "./testServer.ts";

/** Each query returns the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  "soldCount equals the paid and used tickets": `
    select id from events where sold_count <> (
      select count(*) from tickets where event_id = events.id and status in ('paid', 'used'))`,
  "reservedCount equals the tickets of reserved pending checkouts": `
    select id from events where reserved_count <> (
      select coalesce(sum(cardinality(ticket_ids)), 0) from checkouts
      where event_id = events.id and status = 'pending' and is_reserved)`,
  "sales and reservations fit in capacity": `
    select id from events where sold_count + reserved_count > capacity`,
  "a cancelled event has no valid ticket": `
    select id from events where status = 'cancelled' and sold_count + reserved_count > 0`,
  "no user exceeds maxTicketsPerUser": `
    select user_id from tickets join events on events.id = event_id
    where tickets.status in ('pending', 'paid', 'used')
    group by user_id, events.id having count(*) > max_tickets_per_user`,
  "tickets and orders are pending exactly while their checkout is": `
    select checkouts.id from checkouts
    join (select checkout_id, status from tickets union all select checkout_id, status from orders) item
      on checkout_id = checkouts.id
    where (item.status = 'pending') <> (checkouts.status = 'pending')`,
  "usedCount equals the coupon's pending and fulfilled checkouts, up to maxUses": `
    select id from coupons where used_count > max_uses or used_count <> (
      select count(*) from checkouts where coupon_id = coupons.id and ended_at is null)`,
  "a user's memberships do not overlap": `
    select earlier.id from memberships earlier join memberships later using (user_id)
    where earlier.id < later.id and earlier.revoked_at is null and later.revoked_at is null
      and earlier.valid_from <= later.valid_to and later.valid_from <= earlier.valid_to`,
  "refundedAmount equals the checkout's refunds": `
    select id from checkouts where refunded_amount <> (
      select coalesce(sum(amount), 0) from refunds where checkout_id = checkouts.id)`,
  "every captured cent bought something or is refunded, once": `
    select id from checkouts where captured_amount - refunded_amount <>
      (select coalesce(sum(paid_amount), 0) from tickets
        where checkout_id = checkouts.id and paid_at is not null and status <> 'refunded')
      + (select coalesce(sum(total), 0) from orders
        where checkout_id = checkouts.id and status in ('paid', 'ready', 'collected'))
      + total * (select count(*) from memberships where checkout_id = checkouts.id)`,
};

/** Asserts what holds whenever no request is in flight. */
export async function expectConsistentTables({ database }: TestServer) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    expect((await database.execute(query)).rows, invariant).toEqual([]);
  }
}

interface PaymentAmounts {
  paymentId: string | null;
  capturedAmount: number;
  refundedAmount: number;
}

function indexAmounts(payments: PaymentAmounts[]) {
  return new Map(
    payments.map((payment) => [
      payment.paymentId,
      [payment.capturedAmount, payment.refundedAmount],
    ]),
  );
}

/** Asserts what holds once every capture is reconciled and every refund is sent. */
export async function expectBalancedLedger(server: TestServer) {
  await server.waitForQueuedJobs();
  await expectConsistentTables(server);
  const payments = (await server.paymentGateway.ledger.listPayments()).filter(
    (payment) => payment.capturedAmount > 0,
  );
  const cardCheckouts = await server.database
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.paymentMethod, "card"), gt(checkouts.capturedAmount, 0)));
  expect(indexAmounts(cardCheckouts)).toEqual(indexAmounts(payments));

  // Not through the route, because a test may have deleted the admin's account.
  const items = await getSalesTotals(server.context, { interval: "month" });
  expect(sumSales(items.filter((row) => row.paymentMethod === "card"))).toMatchObject({
    grossAmount: payments.reduce((sum, payment) => sum + payment.capturedAmount, 0),
    refundedAmount: payments.reduce((sum, payment) => sum + payment.refundedAmount, 0),
  });
}

/** `setUpTestServer`, with gateway faults removed and the ledger checked after each test. */
export function setUpAuditedServer(options?: TestServerOptions) {
  const server = setUpTestServer(options);
  afterEach(async () => {
    server.paymentGateway.interceptors = {};
    await expectBalancedLedger(server);
  });
  return server;
}
