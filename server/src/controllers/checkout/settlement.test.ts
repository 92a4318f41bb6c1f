import { checkoutRoutes } from "@foyer/contract/checkout";
import { PAYMENT_RETURN_URL, paymentRoutes } from "@foyer/contract/payments";
import { describe, expect, it } from "vitest";
import { deliverWebhook } from "../../../../dev/server/paymentRoutes.ts";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  cancelCheckout,
  confirmCheckout,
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

async function setUpPendingCheckout() {
  const { event, body, buyer } = await setUpSale(server);
  // Another reservation, so that a second release would not be caught by a constraint.
  await startCheckout(await server.createUser(), body);
  const checkout = await startCheckout(buyer, body);
  const { paymentId } = await readPayment(server, checkout);
  return {
    event,
    buyer,
    checkout,
    paymentId,
    webhook: server.paymentGateway.createWebhook(paymentId),
  };
}
type PendingSale = Awaited<ReturnType<typeof setUpPendingCheckout>>;

async function setUpCapturedCheckout() {
  const sale = await setUpPendingCheckout();
  await server.paymentGateway.capturePayment(sale.paymentId);
  return sale;
}

async function expectOneTicketAndMail({ event, buyer, checkout }: PendingSale) {
  expect(await readRow(server, tickets, checkout.ticketIds[0])).toMatchObject({ status: "paid" });
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 1 });
  expect(await readMail(server, buyer)).toMatchObject([
    { subject: "Booking confirmed: Winter Gala" },
  ]);
}

async function expectRefund(
  { event, buyer, checkout }: PendingSale,
  endReason: string,
  amount = 800,
) {
  expect(await readRow(server, checkouts, checkout.id)).toMatchObject({
    status: "refunded",
    endReason,
  });
  expect(await readRow(server, tickets, checkout.ticketIds[0])).toMatchObject({ status: "void" });
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 0 });
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: amount });
  expect(await readMail(server, buyer)).toMatchObject([{ subject: "Refund: Winter Gala" }]);
}

describe("one ticket and one e-mail", () => {
  it.each([
    ["webhook", "webhook", "confirm"],
    ["confirm", "webhook", "webhook"],
  ])("results from %s, %s, %s", async (...steps) => {
    const sale = await setUpCapturedCheckout();
    for (const step of steps) {
      if (step === "confirm")
        expect((await confirmCheckout(sale.buyer, sale.checkout)).status).toBe("paid");
      else expect((await deliverWebhook(server.app, sale.webhook)).statusCode).toBe(204);
      await expectOneTicketAndMail(sale);
    }
  });

  it("results from concurrent webhooks and confirm calls", async () => {
    const sale = await setUpCapturedCheckout();
    server.paymentGateway.synchronizeCalls("getCapturedAmount", 8);
    const statuses = await Promise.all(
      Array.from({ length: 4 }, () => [
        deliverWebhook(server.app, sale.webhook).then((response) => response.statusCode),
        confirmCheckout(sale.buyer, sale.checkout).then((checkout) => checkout.status),
      ]).flat(),
    );
    expect(new Set(statuses)).toEqual(new Set([204, "paid"]));
    await expectOneTicketAndMail(sale);
  });

  it("results from a webhook retried after its first attempt failed halfway", async () => {
    const sale = await setUpCapturedCheckout();
    await server.database.execute(
      "alter table tickets add constraint injected_failure check (status <> 'paid') not valid",
    );
    const failedResponse = await deliverWebhook(server.app, sale.webhook);
    await server.database.execute("alter table tickets drop constraint injected_failure");
    expect(failedResponse.statusCode).toBe(500);
    expect(await readMail(server, sale.buyer)).toEqual([]);

    await deliverWebhook(server.app, sale.webhook);
    await expectOneTicketAndMail(sale);
  });

  it.each([30, 3600])(
    "results from reconciliation after %i s when no webhook comes",
    async (seconds) => {
      const sale = await setUpCapturedCheckout();
      await server.advanceClock(seconds);
      await expectOneTicketAndMail(sale);
    },
  );

  it("results from paying again after a declined card", async () => {
    const sale = await setUpPendingCheckout();
    await payCheckout(sale.buyer, sale.checkout, { outcome: "decline" });
    expect(await confirmCheckout(sale.buyer, sale.checkout)).toEqual(sale.checkout);
    await payCheckout(sale.buyer, sale.checkout);
    await expectOneTicketAndMail(sale);
  });
});

describe("receiveWebhook", () => {
  it("confirms nothing without the signature of its rawBody", async () => {
    const { checkout, webhook } = await setUpCapturedCheckout();
    const otherHeaders = server.paymentGateway.createWebhook("pay_other").headers;
    for (const headers of [{}, { "content-type": "application/json" }, otherHeaders]) {
      await expectApiError(
        deliverWebhook(server.app, { ...webhook, headers }),
        "webhook_signature_invalid",
      );
    }
    await expectApiError(
      server.anonymous.sendRequest(paymentRoutes.receiveWebhook),
      "webhook_signature_invalid",
    );
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "pending" });
    await deliverWebhook(server.app, webhook);
  });

  it("confirms nothing that the gateway has not captured", async () => {
    const { checkout, webhook } = await setUpPendingCheckout();
    for (const signedWebhook of [webhook, server.paymentGateway.createWebhook("pay_unknown")]) {
      expect((await deliverWebhook(server.app, signedWebhook)).statusCode).toBe(204);
    }
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ status: "pending" });
  });

  it.each([799, 801])("refunds a capturedAmount of %i for a total of 800", async (amount) => {
    const sale = await setUpPendingCheckout();
    await server.paymentGateway.capturePayment(sale.paymentId, amount);
    await deliverWebhook(server.app, sale.webhook);
    await expectRefund(sale, "amount_mismatch", amount);
  });
});

describe("expiry", () => {
  it("voids the ticket and frees its reservation after RESERVATION_TTL_SECONDS", async () => {
    const { event, buyer, checkout } = await setUpPendingCheckout();
    const params = { id: checkout.id };
    await server.advanceClock(570);
    expect(await buyer.callRoute(checkoutRoutes.get, { params })).toEqual(checkout);
    await server.advanceClock(30);
    expect(await buyer.callRoute(checkoutRoutes.get, { params })).toMatchObject({
      status: "expired",
    });
    expect(await readRow(server, tickets, checkout.ticketIds[0])).toMatchObject({ status: "void" });
    expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 0 });
  });

  it("refunds a payment that lands after expiry once, for concurrent webhooks", async () => {
    const sale = await setUpPendingCheckout();
    await server.advanceClock(600);
    server.paymentGateway.synchronizeCalls("getCapturedAmount", 4);
    await server.paymentGateway.capturePayment(sale.paymentId);
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => deliverWebhook(server.app, sale.webhook)),
    );
    expect(responses.map((response) => response.statusCode)).toEqual([204, 204, 204, 204]);
    await expectRefund(sale, "expired");
  });

  it("refunds a payment that lands days after cancellation with no webhook", async () => {
    const sale = await setUpPendingCheckout();
    await cancelCheckout(sale.buyer, sale.checkout);
    await server.advanceClock(2 * 86_400);
    await server.paymentGateway.capturePayment(sale.paymentId);
    await server.advanceClock(3 * 86_400);
    await expectRefund(sale, "cancelled");
  });

  it("stops asking the gateway after LATE_PAYMENT_WINDOW_DAYS", async () => {
    const { checkout } = await setUpPendingCheckout();
    await server.advanceClock(600);
    await server.advanceClock(31 * 86_400);
    expect(await readRow(server, checkouts, checkout.id)).toMatchObject({ nextCheckAt: null });
  });
});

it("writes the confirmation in the buyer's language and the school's time zone", async () => {
  const { body } = await setUpSale(server, { startsAt: new Date("2100-01-22T20:00:00Z") });
  const buyer = await server.createUser("student", { language: "fr" });
  await completePurchase(buyer, body);
  const [mail] = await readMail(server, buyer);
  expect(mail?.subject).toBe("Réservation confirmée : Winter Gala");
  expect(mail?.text).toMatch(/vendredi 22 janvier à 21:00\nMain Hall\n\nTotal payé : 8,00\s€/);
});

it("gives the gateway a returnUrl that redirects to the app", async () => {
  const { checkout } = await setUpPendingCheckout();
  const { returnUrl } = await readPayment(server, checkout);
  const response = await fetch(returnUrl, { redirect: "manual" });
  expect([response.status, response.headers.get("location")]).toEqual([303, PAYMENT_RETURN_URL]);
});
