import { randomUUID } from "node:crypto";
import { accountRoutes } from "@foyer/contract/account";
import { checkoutRoutes, ticketSalesRoutes } from "@foyer/contract/checkout";
import { scanRoutes } from "@foyer/contract/scan";
import { describe, expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  createUsers,
  insertCoupon,
  insertEvent,
  readMail,
  readPayment,
  readRow,
  setUpSale,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import { checkouts } from "../../models/checkouts.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";

const server = setUpAuditedServer();

describe("refundTicket", () => {
  it("frees capacity, refunds and notifies once for concurrent requests", async () => {
    const { event, body, buyer } = await setUpSale(server, { maxTicketsPerUser: 3 });
    const staff = await server.signInAs("staff");
    const checkout = await completePurchase(buyer, { ...body, qty: 3 });
    const params = { id: checkout.ticketIds[0] ?? "" };
    await Promise.all(
      Array.from({ length: 3 }, () => staff.callRoute(ticketSalesRoutes.refund, { params })),
    );

    expect(await readRow(server, tickets, params.id)).toMatchObject({
      status: "refunded",
      refundedBy: staff.id,
    });
    expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 2 });
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "paid" });
    expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
    expect(await readMail(server, buyer)).toHaveLength(2);
  });

  it("refunds exactly the discounted total over all of a checkout's tickets", async () => {
    const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 3 });
    const staff = await server.signInAs("staff");
    const { code: couponCode } = await insertCoupon(server, { kind: "amount", value: 100 });
    const checkout = await completePurchase(buyer, { ...body, qty: 3, couponCode });
    for (const id of checkout.ticketIds)
      await staff.callRoute(ticketSalesRoutes.refund, { params: { id } });
    expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 2300 });
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "refunded" });
    await completePurchase(buyer, { ...body, qty: 3 });
  });

  it("refuses a pending ticket", async () => {
    const { body, buyer } = await setUpSale(server);
    const params = { id: (await startCheckout(buyer, body)).ticketIds[0] };
    const staff = await server.signInAs("staff");
    await expectApiError(
      staff.sendRequest(ticketSalesRoutes.refund, { params }),
      "ticket_not_refundable",
    );
  });
});

describe("cancelEvent", () => {
  it("refunds card, cash and used tickets with one e-mail per holder when called twice", async () => {
    const { event, body, buyer } = await setUpSale(server, { maxTicketsPerUser: 4 });
    const staff = await server.signInAs("staff");
    const params = { id: event.id };
    await completePurchase(buyer, { ...body, qty: 2 });
    const { qrToken: token } = await buyTicket(server, buyer, event.id);
    await staff.callRoute(scanRoutes.create, { body: { token, scanId: randomUUID() } });
    await staff.callRoute(ticketSalesRoutes.issue, {
      params,
      body: { userId: buyer.id, paymentMethod: "cash" },
    });
    const mailCount = (await readMail(server, buyer)).length;

    await Promise.all(
      Array.from({ length: 2 }, () => staff.callRoute(ticketSalesRoutes.cancelEvent, { params })),
    );
    expect(await readRow(server, events, event.id)).toMatchObject({
      status: "cancelled",
      soldCount: 0,
    });
    expect((await readMail(server, buyer)).slice(mailCount)).toMatchObject([
      {
        subject: "Cancelled: Winter Gala",
        text: expect.stringMatching(/€24\.00 .* card.*€8\.00 in cash/),
      },
    ]);
    await expectApiError(buyer.sendRequest(checkoutRoutes.create, { body }), "event_cancelled");
  });

  it("refunds payments that land during and after the cancellation", async () => {
    const { event, body, buyer: lateBuyer } = await setUpSale(server);
    const staff = await server.signInAs("staff");
    const lateCheckout = await startCheckout(lateBuyer, body);
    const racingCheckouts = await Promise.all(
      (await createUsers(server, 12)).map((buyer) => startCheckout(buyer, body)),
    );
    await Promise.all([
      ...racingCheckouts.map((checkout) => payCheckout(server.anonymous, checkout)),
      staff.callRoute(ticketSalesRoutes.cancelEvent, { params: { id: event.id } }),
    ]);
    await payCheckout(lateBuyer, lateCheckout);
    for (const checkout of [lateCheckout, ...racingCheckouts]) {
      expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
    }
  });

  it("refunds more holders than HOLDER_BATCH_SIZE", async () => {
    const { event, body } = await setUpSale(server, { capacity: 200 });
    await Promise.all(
      (await createUsers(server, 120)).map((buyer) => completePurchase(buyer, body)),
    );
    const staff = await server.signInAs("staff");
    await staff.callRoute(ticketSalesRoutes.cancelEvent, { params: { id: event.id } });
    expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 0 });
  });
});

describe("endUserPurchases", () => {
  it("voids future tickets without a refund, and refunds a pending checkout that is paid later", async () => {
    const { body, buyer } = await setUpSale(server);
    const ticket = await buyTicket(server, buyer, (await insertEvent(server)).id);
    const pendingCheckout = await startCheckout(buyer, body);
    await buyer.callRoute(accountRoutes.delete, { body: { confirmation: "DELETE" } });
    await payCheckout(server.anonymous, pendingCheckout);

    expect(await readRow(server, tickets, ticket.id)).toMatchObject({
      status: "void",
      endReason: "account_deleted",
    });
    expect(await readRow(server, checkouts, ticket.checkoutId)).toMatchObject({
      refundedAmount: 0,
    });
    expect(await readPayment(server, pendingCheckout)).toMatchObject({ refundedAmount: 800 });
  });
});
