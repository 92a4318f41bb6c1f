import { checkoutRoutes, ticketSalesRoutes } from "@foyer/contract/checkout";
import { refundRoutes } from "@foyer/contract/payments";
import { checkouts } from "@foyer/server/models/checkouts";
import { events } from "@foyer/server/models/events";
import { describe, expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../dev/server/purchases.ts";
import { GATEWAY_FAULTS } from "../fakes/FakePaymentGateway.ts";
import type { Interceptor } from "../fakes/FakePaymentGateway.ts";
import { expectApiError } from "../support/apiTest.ts";
import {
  cancelCheckout,
  confirmCheckout,
  readMail,
  readPayment,
  readRow,
  setUpSale,
  startCheckout,
} from "../support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../support/moneyInvariants.ts";

const server = setUpAuditedServer();

async function refundTicketWithFault(fault: Interceptor) {
  const { body, buyer } = await setUpSale(server);
  const staff = await server.signInAs("staff");
  const checkout = await completePurchase(buyer, body);
  server.paymentGateway.interceptors.refundPayment = fault;
  await staff.callRoute(ticketSalesRoutes.refund, { params: { id: checkout.ticketIds[0] ?? "" } });
  await server.waitForQueuedJobs();
  return { buyer, staff, checkout };
}

describe.each(Object.entries(GATEWAY_FAULTS))("gateway fault: %s", (_name, fault) => {
  it("reserves nothing when createPayment fails", async () => {
    const { event, body, buyer } = await setUpSale(server);
    server.paymentGateway.interceptors.createPayment = fault;
    await expectApiError(buyer.sendRequest(checkoutRoutes.create, { body }), "gateway_unavailable");
    expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 0 });

    server.paymentGateway.interceptors = {};
    await completePurchase(buyer, body);
  });

  it("confirms through reconciliation after getCapturedAmount fails", async () => {
    const { body, buyer } = await setUpSale(server);
    const checkout = await startCheckout(buyer, body);
    await payCheckout(buyer, checkout, { deliverWebhook: false });
    server.paymentGateway.interceptors.getCapturedAmount = fault;
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.confirm, { params: { id: checkout.id } }),
      "gateway_unavailable",
    );

    server.paymentGateway.interceptors = {};
    await server.advanceClock(60);
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "paid" });
  });

  it("refunds once after refundPayment fails", async () => {
    const { buyer, checkout } = await refundTicketWithFault(fault);
    server.paymentGateway.interceptors = {};
    await server.advanceClock(15);
    expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
    expect(await readMail(server, buyer)).toHaveLength(2);
  });
});

it("keeps a payment made in time when the gateway is down at expiry", async () => {
  const { body, buyer } = await setUpSale(server);
  const checkout = await startCheckout(buyer, body);
  server.paymentGateway.interceptors.getCapturedAmount = GATEWAY_FAULTS.error;
  await payCheckout(buyer, checkout);
  await server.advanceClock(3600);
  await expectApiError(buyer.sendRequest(checkoutRoutes.create, { body }), "gateway_unavailable");
  expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "pending" });

  server.paymentGateway.interceptors = {};
  await server.advanceClock(30);
  expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "paid" });
});

it("cancels while the gateway is down, and refunds the capture that it could not see", async () => {
  const { body, buyer } = await setUpSale(server);
  const checkout = await startCheckout(buyer, body);
  server.paymentGateway.interceptors.getCapturedAmount = GATEWAY_FAULTS.error;
  await payCheckout(buyer, checkout);
  expect(await cancelCheckout(buyer, checkout)).toMatchObject({ status: "cancelled" });

  server.paymentGateway.interceptors = {};
  await server.advanceClock(60);
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
});

it("lists a refund that keeps failing, retries it without limit, and sends it on request", async () => {
  const { staff, checkout } = await refundTicketWithFault(GATEWAY_FAULTS.error);
  expect((await staff.callRoute(refundRoutes.listFailing)).items).toEqual([]);
  for (let index = 0; index < 29; index++) await server.advanceClock(4000);
  const { items } = await staff.callRoute(refundRoutes.listFailing);
  expect(items).toMatchObject([
    {
      title: "Winter Gala",
      amount: 800,
      attemptCount: 30,
      lastError: "Error: injected gateway error",
    },
  ]);

  const params = { id: items[0]?.id ?? "" };
  expect(await staff.callRoute(refundRoutes.retry, { params })).toMatchObject({
    completedAt: null,
  });
  server.paymentGateway.interceptors = {};
  expect(await staff.callRoute(refundRoutes.retry, { params })).toMatchObject({
    completedAt: expect.any(String),
  });
  expect((await staff.callRoute(refundRoutes.listFailing)).items).toEqual([]);
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
});

it("holds no row lock during a gateway call", async () => {
  const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 2 });
  let callCount = 0;
  const requireNoLocks: Interceptor = async (invoke) => {
    await server.database.execute(
      "select from users for update nowait; select from events for update nowait",
    );
    callCount++;
    return invoke();
  };
  server.paymentGateway.interceptors = {
    createPayment: requireNoLocks,
    getCapturedAmount: requireNoLocks,
    refundPayment: requireNoLocks,
  };
  const replaced = await startCheckout(buyer, body);
  await completePurchase(buyer, { ...body, qty: 2 });
  await payCheckout(buyer, replaced, { deliverWebhook: false });
  await confirmCheckout(buyer, replaced);
  expect(await readPayment(server, replaced)).toMatchObject({ refundedAmount: 800 });
  expect(callCount).toBe(6);
});
