import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { membershipRoutes } from "@foyer/contract/memberships";
import { orderRoutes } from "@foyer/contract/orders";
import { salesRoutes, sumSales } from "@foyer/contract/sales";
import { beforeAll, expect, it } from "vitest";
import { devPaymentRoutes } from "../../../../dev/server/paymentRoutes.ts";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { GATEWAY_FAULTS } from "../../../../test/fakes/FakePaymentGateway.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  cancelCheckout,
  insertEvent,
  insertPlan,
  insertProduct,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { buyProduct } from "../../../../test/support/shopFixtures.ts";

const server = setUpTestServer();
let admin;

function advanceClockTo(instant) {
  return server.advanceClock(
    Math.ceil((Date.parse(instant) - server.clock.now().getTime()) / 1000),
  );
}

async function expectCardTotalsToEqualLedger() {
  await server.waitForQueuedJobs();
  const totals = await admin.callRoute(salesRoutes.getTotals);
  const ledger = await admin.callRoute(devPaymentRoutes.list);
  const grossAmount = ledger.items.reduce((sum, payment) => sum + payment.capturedAmount, 0);
  const refundedAmount = ledger.items.reduce((sum, payment) => sum + payment.refundedAmount, 0);
  expect(sumSales(totals.items.filter((row) => row.paymentMethod === "card"))).toMatchObject({
    grossAmount,
    refundedAmount,
    netAmount: grossAmount - refundedAmount,
  });
}

// Both instants are on 31 March in UTC, and on either side of midnight in Paris.
beforeAll(async () => {
  await advanceClockTo("2090-03-31T23:30:00+02:00");
  admin = await server.signInAs("admin");
  const buyer = await server.createUser();
  const [event, product, plan] = await Promise.all([
    insertEvent(server),
    insertProduct(server),
    insertPlan(server),
  ]);
  await completePurchase(buyer, { kind: "ticket", eventId: event.id });
  const order = await buyProduct(buyer, product.id, 3);

  await advanceClockTo("2090-04-01T00:30:00+02:00");
  await admin.callRoute(orderRoutes.refund, { params: order });
  await completePurchase(buyer, { kind: "membership", planId: plan.id });
  const lateCheckout = await startCheckout(admin, { kind: "ticket", eventId: event.id });
  await cancelCheckout(admin, lateCheckout);
  await payCheckout(admin, lateCheckout);
  await admin.callRoute(ticketSalesRoutes.issue, {
    params: event,
    body: { userId: admin.id, paymentMethod: "guest" },
  });
  await admin.callRoute(membershipRoutes.grant, {
    body: { userId: admin.id, planId: plan.id, paymentMethod: "cash" },
  });
  await server.waitForQueuedJobs();
});

it("groups by month in the school's time zone, kind and paymentMethod", async () => {
  const { items } = await admin.callRoute(salesRoutes.getTotals);
  expect(
    items.map((row) => [
      row.period,
      row.kind,
      row.paymentMethod,
      row.saleCount,
      row.grossAmount,
      row.refundedAmount,
      row.netAmount,
    ]),
  ).toEqual([
    ["2090-03-01", "order", "card", 1, 450, 0, 450],
    ["2090-03-01", "ticket", "card", 1, 800, 0, 800],
    ["2090-04-01", "membership", "card", 1, 2000, 0, 2000],
    ["2090-04-01", "membership", "cash", 1, 2000, 0, 2000],
    ["2090-04-01", "order", "card", 0, 0, 450, -450],
    ["2090-04-01", "ticket", "card", 1, 800, 800, 0],
  ]);
});

it("includes from, excludes to, and refuses an empty range", async () => {
  const query = { from: "2090-03-31", to: "2090-04-01", interval: "day" };
  const { items } = await admin.callRoute(salesRoutes.getTotals, { query });
  expect(items).toMatchObject([
    { period: "2090-03-31", netAmount: 450 },
    { period: "2090-03-31", netAmount: 800 },
  ]);
  await expectApiError(
    admin.sendRequest(salesRoutes.getTotals, { query: { ...query, to: query.from } }),
    "validation_failed",
  );
});

it("exports the same rows as CSV, for admins only", async () => {
  const response = await admin.sendRequest(salesRoutes.exportTotals, {
    headers: { "accept-language": "fr" },
  });
  expect(response.body.trim().split("\r\n")).toHaveLength(7);
  expect(response.body).toContain('2090-04-01;Boutique;Carte;0;0;"4,5";"-4,5";EUR');
  await expectApiError(
    (await server.signInAs("staff")).sendRequest(salesRoutes.exportTotals),
    "forbidden",
  );
});

it("equals the gateway's ledger while a refund fails and after it succeeds", async () => {
  const order = await buyProduct(admin, (await insertProduct(server)).id);
  server.paymentGateway.interceptors.refundPayment = GATEWAY_FAULTS.error;
  await admin.callRoute(orderRoutes.refund, { params: order });
  await expectCardTotalsToEqualLedger();

  delete server.paymentGateway.interceptors.refundPayment;
  await server.advanceClock(3600);
  await expectCardTotalsToEqualLedger();
  expect(sumSales((await admin.callRoute(salesRoutes.getTotals)).items).refundedAmount).toBe(
    450 + 800 + order.total,
  );
});
