import { randomUUID } from "node:crypto";
import { checkoutRoutes, ticketSalesRoutes } from "@foyer/contract/checkout";
import { describe, expect, it } from "vitest";
import { completePurchase } from "../../../../dev/server/purchases.ts";
import { GATEWAY_FAULTS } from "../../../../test/fakes/FakePaymentGateway.ts";
import { expectApiError } from "../../../../test/support/apiTest.ts";
import {
  insertPlan,
  readRow,
  setUpSale,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { setUpAuditedServer } from "../../../../test/support/moneyInvariants.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { issueMembership } from "./staffSales.ts";

async function sendIssueRequest(
  server: TestServer,
  eventId: string,
  userId: string,
  paymentMethod = "cash",
  idempotencyKey?: string,
) {
  const staff = await server.signInAs("staff");
  return staff.sendRequest(ticketSalesRoutes.issue, {
    params: { id: eventId },
    body: { userId, paymentMethod, idempotencyKey },
  });
}

describe("issueTicket", () => {
  const server = setUpAuditedServer();

  it.each([
    ["student", "cash", 800],
    ["member", "cash", 500],
    ["student", "guest", 0],
  ] as const)(
    "issues a %s a %s ticket for %i after sales close",
    async (role, paymentMethod, paidAmount) => {
      const { event } = await setUpSale(server, { salesCloseAt: new Date(), membersOnly: true });
      const holder = await server.createUser(role);
      const { ticketId } = (
        await sendIssueRequest(server, event.id, holder.id, paymentMethod)
      ).json();
      expect(await readRow(server, tickets, ticketId)).toMatchObject({
        status: "paid",
        userId: holder.id,
        issuedBy: (await server.signInAs("staff")).id,
        paymentMethod,
        paidAmount,
      });
      await expectApiError(sendIssueRequest(server, event.id, holder.id), "ticket_limit_reached");
    },
  );

  it("issues one ticket per student for requests with the same idempotencyKey", async () => {
    const { event, buyer } = await setUpSale(server, { maxTicketsPerUser: 5 });
    const otherStudent = await server.createUser();
    const idempotencyKey = randomUUID();
    const ticketIds = [];
    for (const { id } of [buyer, buyer, otherStudent]) {
      const response = await sendIssueRequest(server, event.id, id, "cash", idempotencyKey);
      ticketIds.push(response.json().ticketId);
    }
    expect(ticketIds[1]).toBe(ticketIds[0]);
    expect(await readRow(server, tickets, ticketIds[2])).toMatchObject({ userId: otherStudent.id });
    expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 2 });
  });

  it("takes over the student's own reservation while the gateway is down, and nobody else's", async () => {
    const { event, body, buyer } = await setUpSale(server, { capacity: 1 });
    const otherStudent = await server.createUser();
    await startCheckout(buyer, body);
    server.paymentGateway.interceptors.getCapturedAmount = GATEWAY_FAULTS.error;

    await expectApiError(sendIssueRequest(server, event.id, otherStudent.id), "capacity_reserved");
    expect((await sendIssueRequest(server, event.id, buyer.id)).statusCode).toBe(200);
    await expectApiError(sendIssueRequest(server, event.id, otherStudent.id), "sold_out");
  });
});

describe("without a payment gateway", () => {
  const server = setUpAuditedServer({ overrides: { paymentGateway: null } });

  it("answers payments_unavailable, and still serves free and staff-issued sales", async () => {
    const { event, body, buyer } = await setUpSale(server, { priceMember: 0 });
    await expectApiError(
      buyer.sendRequest(checkoutRoutes.create, { body }),
      "payments_unavailable",
    );

    const { id: planId } = await insertPlan(server);
    await issueMembership(server.context, await server.signInAs("admin"), {
      planId,
      userId: buyer.id,
      paymentMethod: "cash",
    });
    expect(await completePurchase(buyer, body)).toMatchObject({ total: 0 });
    expect(
      (await sendIssueRequest(server, event.id, (await server.createUser()).id)).statusCode,
    ).toBe(200);
  });
});
