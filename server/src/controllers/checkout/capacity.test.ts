import { randomUUID } from "node:crypto";
import { checkoutRoutes, RESERVATION_TTL_SECONDS } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import { expect, it, onTestFinished, vi } from "vitest";
import { payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  cancelCheckout,
  confirmCheckout,
  createUsers,
  raceConfirmations,
  readPayment,
  readRow,
  setUpSale,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { GATEWAY_BATCH_SIZE } from "./batches.ts";
import { expireReservations } from "./reconciliation.ts";

const server = setUpAuditedServer();

async function setUpWaitingBuyer(overrides = {}) {
  const { event, body, buyer: holder } = await setUpSale(server, { capacity: 1, ...overrides });
  const waiter = await server.createUser("member");
  const reserved = await startCheckout(holder, body);
  const waiting = await startCheckout(waiter, body);
  expect([reserved.isReserved, waiting.isReserved, waiting.status]).toEqual([
    true,
    false,
    "pending",
  ]);
  return { event, body, holder, waiter, reserved, waiting };
}

it("reserves exactly capacity for concurrent buyers", async () => {
  const { body } = await setUpSale(server, { capacity: 5 });
  const buyers = await createUsers(server, 20);
  server.paymentGateway.synchronizeCalls("createPayment", buyers.length);
  const results = await Promise.all(buyers.map((buyer) => startCheckout(buyer, body)));
  expect(results.filter((checkout) => checkout.isReserved)).toHaveLength(5);
});

it("gives the ticket to the reserved buyer and refunds one who pays first without a reservation", async () => {
  const { body, holder, waiter, reserved, waiting } = await setUpWaitingBuyer();
  await payCheckout(waiter, waiting);
  await payCheckout(holder, reserved);

  expect(await confirmCheckout(holder, reserved)).toMatchObject({ status: "paid" });
  expect(await confirmCheckout(waiter, waiting)).toMatchObject({
    status: "refunded",
    endReason: "sold_out",
  });
  expect(await readRow(server, tickets, waiting.ticketIds[0])).toMatchObject({ status: "void" });
  expect(await readPayment(server, waiting)).toMatchObject({ refundedAmount: 500 });
  await expectApiError(waiter.sendRequest(checkoutRoutes.create, { body }), "sold_out");
});

it("sells exactly capacity when every buyer confirms at once", async () => {
  const { event, body } = await setUpSale(server, { capacity: 3 });
  const buyers = await createUsers(server, 9);
  const results = await raceConfirmations(
    server,
    buyers.map((buyer) => [buyer, body]),
  );
  expect(results.map((checkout) => checkout.status)).toEqual([
    ...Array(3).fill("paid"),
    ...Array(6).fill("refunded"),
  ]);
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 3 });
});

it("gives freed capacity to one of the unreserved buyers who confirm at once", async () => {
  const { body, holder, reserved } = await setUpWaitingBuyer();
  const confirmations = [];
  for (const buyer of await createUsers(server, 6)) {
    const checkout = await startCheckout(buyer, body);
    await payCheckout(buyer, checkout, { deliverWebhook: false });
    confirmations.push(() => confirmCheckout(buyer, checkout));
  }
  await cancelCheckout(holder, reserved);
  server.paymentGateway.synchronizeCalls("getCapturedAmount", confirmations.length);
  const results = await Promise.all(confirmations.map((sendConfirmation) => sendConfirmation()));
  expect(results.map((checkout) => checkout.status).sort()).toEqual([
    "paid",
    ...Array(5).fill("refunded"),
  ]);
});

it("gives a waiting buyer a reservation on retry, without extending expiresAt", async () => {
  const { body, holder, waiter, reserved, waiting } = await setUpWaitingBuyer();
  expect(await startCheckout(waiter, body)).toEqual(waiting);
  await cancelCheckout(holder, reserved);
  expect(await startCheckout(waiter, body)).toEqual({ ...waiting, isReserved: true });
});

it("completes a waiting checkout with a total of 0 once it gets a reservation", async () => {
  const { body, holder, waiter, reserved, waiting } = await setUpWaitingBuyer({ priceMember: 0 });
  await cancelCheckout(holder, reserved);
  expect(await startCheckout(waiter, body)).toMatchObject({ id: waiting.id, status: "paid" });
});

it("answers sold_out to a waiting buyer once the last ticket is paid", async () => {
  const { body, holder, waiter, reserved } = await setUpWaitingBuyer();
  await payCheckout(holder, reserved);
  await expectApiError(waiter.sendRequest(checkoutRoutes.create, { body }), "sold_out");
});

it("never answers sold_out because of the buyer's own reservation", async () => {
  const { event, body, holder, reserved } = await setUpWaitingBuyer();
  expect(await startCheckout(holder, body)).toEqual(reserved);
  expect(await holder.callRoute(checkoutRoutes.quote, { body })).toMatchObject({ total: 800 });
  expect(await holder.callRoute(eventRoutes.get, { params: { id: event.id } })).toMatchObject({
    remainingCapacity: 1,
  });
});

it("refuses a qty above remainingCapacity with availableQuantity", async () => {
  const { body, buyer } = await setUpSale(server, { capacity: 2, maxTicketsPerUser: 4 });
  const request = buyer.sendRequest(checkoutRoutes.create, { body: { ...body, qty: 3 } });
  expect(await expectApiError(request, "insufficient_capacity")).toMatchObject({
    availableQuantity: 2,
  });
});

it("answers paid or sold_out to concurrent buyers of a free event", async () => {
  const { body } = await setUpSale(server, { capacity: 4, priceRegular: 0 });
  const buyers = await createUsers(server, 12);
  const responses = await Promise.all(
    buyers.map((buyer) => buyer.sendRequest(checkoutRoutes.create, { body })),
  );
  const outcomes = responses.map((response) => response.json().code ?? response.json().status);
  expect(outcomes.sort()).toEqual([...Array(4).fill("paid"), ...Array(8).fill("sold_out")]);
});

it("gives one free ticket for a buyer's concurrent requests", async () => {
  const { event, body, buyer } = await setUpSale(server, { priceRegular: 0 });
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => buyer.sendRequest(checkoutRoutes.create, { body })),
  );
  expect(responses.map((response) => response.statusCode).sort()).toEqual([
    200,
    ...Array(5).fill(409),
  ]);
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 1 });
});

it.each([1, 5])(
  "returns one free checkout for concurrent requests with one idempotencyKey at maxTicketsPerUser %i",
  async (maxTicketsPerUser) => {
    const { event, body, buyer } = await setUpSale(server, { priceRegular: 0, maxTicketsPerUser });
    const request = { ...body, idempotencyKey: randomUUID() };
    const responses = await Promise.all([1, 2, 3, 4].map(() => startCheckout(buyer, request)));
    const laterResponse = await startCheckout(buyer, request);
    expect(laterResponse.status).toBe("paid");
    expect(responses).toEqual(Array(4).fill(laterResponse));
    expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 1 });
  },
);

it("expires a reservation without waiting for the checkouts that are due before it", async () => {
  const contestedSale = await setUpSale(server, { capacity: 1 });
  await startCheckout(contestedSale.buyer, contestedSale.body);
  const waitingPaymentIds = [];
  for (const waitingBuyer of await createUsers(server, 2 * GATEWAY_BATCH_SIZE)) {
    const checkout = await startCheckout(waitingBuyer, contestedSale.body);
    waitingPaymentIds.push((await readPayment(server, checkout)).paymentId);
  }
  const { event, body, buyer } = await setUpSale(server);
  await startCheckout(buyer, body);
  const gatewaySpy = vi.spyOn(server.paymentGateway, "getCapturedAmount");
  onTestFinished(() => gatewaySpy.mockRestore());
  gatewaySpy.mockImplementation(async (id) => {
    if (waitingPaymentIds.includes(id)) throw new Error("injected gateway error");
    return 0;
  });

  server.clock.advanceSeconds(RESERVATION_TTL_SECONDS);
  await expireReservations(server.context);
  await expect.poll(() => readRow(server, events, event.id)).toMatchObject({ reservedCount: 0 });
});

it("refuses a capacity below soldCount + reservedCount", async () => {
  const { event, body, buyer } = await setUpSale(server);
  await buyTicket(server, buyer, event.id);
  await startCheckout(await server.createUser(), body);
  const staff = await server.signInAs("staff");
  const params = { id: event.id };
  await expectApiError(
    staff.sendRequest(eventRoutes.update, { params, body: { capacity: 1 } }),
    "capacity_below_committed",
  );
  expect(
    await staff.callRoute(eventRoutes.update, { params, body: { capacity: 2 } }),
  ).toMatchObject({ capacity: 2 });
});
