import { checkoutRoutes, toCheckoutRequest } from "@foyer/contract/checkout";
import { addHours } from "date-fns/addHours";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  cancelCheckout,
  confirmCheckout,
  insertCoupon,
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

describe("quoteCheckout", () => {
  it("uses priceMember for a member, priceRegular otherwise, and reserves nothing", async () => {
    const { event, body, buyer } = await setUpSale(server);
    const member = await server.createUser("member");
    expect(await member.callRoute(checkoutRoutes.quote, { body })).toEqual({
      lines: [
        {
          itemId: event.id,
          title: "Winter Gala",
          imageUrl: null,
          qty: 1,
          unitPrice: 500,
          isMemberPrice: true,
        },
      ],
      couponCode: null,
      subtotal: 500,
      discount: 0,
      total: 500,
    });
    expect(await buyer.callRoute(checkoutRoutes.quote, { body })).toMatchObject({ total: 800 });
    expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 0 });
  });
});

describe("createCheckout", () => {
  it.each([
    ["not_found", { status: "draft" }],
    ["event_cancelled", { status: "cancelled" }],
    ["sales_not_open", { salesOpenAt: addHours(new Date(), 48) }],
    ["sales_closed", { salesCloseAt: new Date() }],
    ["members_only", { membersOnly: true }],
  ] as const)("refuses with %s", async (code, overrides) => {
    const { body, buyer } = await setUpSale(server, overrides);
    await expectApiError(buyer.sendRequest(checkoutRoutes.create, { body }), code);
  });

  it("returns the pending checkout for a repeat, with its expiresAt and prices", async () => {
    const { event, body, buyer } = await setUpSale(server);
    const checkout = await startCheckout(buyer, body);
    await server.advanceClock(120);
    await server.database
      .update(events)
      .set({ priceRegular: 2000, salesCloseAt: server.clock.now() })
      .where(eq(events.id, event.id));

    expect(await startCheckout(buyer, { ...body, qty: 1, couponCode: " " })).toEqual(checkout);
    expect(await buyer.callRoute(checkoutRoutes.quote, { body })).toMatchObject({ total: 800 });
    await payCheckout(buyer, checkout);
    expect(await readRow(server, tickets, checkout.ticketIds[0])).toMatchObject({
      status: "paid",
      paidAmount: 800,
    });
  });

  it("creates one checkout for concurrent identical requests", async () => {
    const { event, body, buyer } = await setUpSale(server);
    server.paymentGateway.synchronizeCalls("createPayment", 6);
    const results = await Promise.all(Array.from({ length: 6 }, () => startCheckout(buyer, body)));
    expect(new Set(results.map((checkout) => checkout.clientSecret)).size).toBe(1);
    expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 1 });
  });

  it("replaces the pending checkout for a changed request, unless that is refused", async () => {
    const { body, buyer } = await setUpSale(server, { capacity: 1 });
    const { code } = await insertCoupon(server);
    const first = await startCheckout(buyer, body);
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body: { ...body, couponCode: "UNKNOWN" } }),
      "coupon_unknown",
    );
    expect(await readRow(server, checkouts, first.id)).toMatchObject({ status: "pending" });

    const second = await startCheckout(buyer, { ...body, couponCode: code });
    expect(second).toMatchObject({ total: 720, isReserved: true, couponCode: code });
    expect(await readRow(server, checkouts, first.id)).toMatchObject({ status: "cancelled" });
  });

  it("confirms a pending checkout that is already captured instead of replacing it", async () => {
    const { body, buyer } = await setUpSale(server);
    const { code: couponCode } = await insertCoupon(server);
    const checkout = await startCheckout(buyer, body);
    await payCheckout(buyer, checkout, { deliverWebhook: false });
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body: { ...body, couponCode } }),
      "ticket_limit_reached",
    );
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "paid" });
  });

  it("starts a new checkout when the repeated one is overdue", async () => {
    const { body, buyer } = await setUpSale(server, { capacity: 1 });
    const first = await startCheckout(buyer, body);
    server.clock.advanceSeconds(600);
    const second = await startCheckout(buyer, body);
    expect(second.id).not.toBe(first.id);
    expect(second.isReserved).toBe(true);
    expect(await readRow(server, checkouts, first.id)).toMatchObject({ status: "expired" });
  });

  it("gives each ticket its own qrToken and share of the total, up to maxTicketsPerUser", async () => {
    const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 4 });
    const { code: couponCode } = await insertCoupon(server, { kind: "amount", value: 100 });
    const { ticketIds } = await completePurchase(buyer, { ...body, qty: 3, couponCode });
    const rows = await Promise.all(ticketIds.map((id) => readRow(server, tickets, id)));
    expect(rows.map((ticket) => ticket.paidAmount)).toEqual([767, 767, 766]);
    expect(new Set(rows.map((ticket) => ticket.qrToken)).size).toBe(3);
    expect(rows[0]?.qrToken).toMatch(/^[\w-]{32}$/);

    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body: { ...body, qty: 2 } }),
      "ticket_limit_reached",
    );
    await completePurchase(buyer, body);
  });

  it("keeps maxTicketsPerUser when a ticket is bought during another request's gateway call", async () => {
    const { event, body, buyer } = await setUpSale(server);
    server.paymentGateway.interceptors.createPayment = async (invoke) => {
      server.paymentGateway.interceptors = {};
      await buyTicket(server, buyer, event.id);
      return invoke();
    };
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body }),
      "ticket_limit_reached",
    );
  });

  it("skips the gateway when total is 0", async () => {
    const { body, buyer } = await setUpSale(server, { priceRegular: 0 });
    const checkout = await startCheckout(buyer, body);
    expect(checkout).toMatchObject({ status: "paid", clientSecret: null, paymentUrl: null });
    expect(await confirmCheckout(buyer, checkout)).toEqual(checkout);
    expect(await readMail(server, buyer)).toHaveLength(1);
  });
});

describe("listPendingCheckouts", () => {
  it("returns what resumes the caller's checkout, and nothing to another user", async () => {
    const { body, buyer } = await setUpSale(server, { maxTicketsPerUser: 2 });
    const checkout = await startCheckout(buyer, { ...body, qty: 2 });
    expect((await buyer.callRoute(checkoutRoutes.listPending)).items).toEqual([checkout]);
    expect(await startCheckout(buyer, toCheckoutRequest(checkout))).toEqual(checkout);

    const admin = await server.signInAs("admin");
    expect((await admin.callRoute(checkoutRoutes.listPending)).items).toEqual([]);
    for (const route of [checkoutRoutes.get, checkoutRoutes.confirm, checkoutRoutes.cancel]) {
      await expectApiError(admin.sendRequest(route, { params: { id: checkout.id } }), "not_found");
    }
  });
});

describe("cancelCheckout", () => {
  it("releases the reservation once when called twice", async () => {
    const { event, body, buyer } = await setUpSale(server);
    await startCheckout(await server.createUser(), body);
    const checkout = await startCheckout(buyer, body);
    server.paymentGateway.synchronizeCalls("getCapturedAmount", 2);
    const results = await Promise.all([
      cancelCheckout(buyer, checkout),
      cancelCheckout(buyer, checkout),
    ]);
    expect(results.map((result) => result.status)).toEqual(["cancelled", "cancelled"]);
    expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 1 });
    expect((await buyer.callRoute(checkoutRoutes.listPending)).items).toEqual([]);
  });

  it("returns paid when the payment was captured first", async () => {
    const { body, buyer } = await setUpSale(server);
    const checkout = await startCheckout(buyer, body);
    await payCheckout(buyer, checkout, { deliverWebhook: false });
    expect(await cancelCheckout(buyer, checkout)).toMatchObject({ status: "paid" });
    expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 0 });
  });
});
