import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { ticketRoutes } from "@foyer/contract/tickets";
import { events } from "../../models/events.ts";
import { addDays } from "date-fns/addDays";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { completePurchase, payCheckout } from "../../../../dev/server/purchases.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  cancelCheckout,
  insertEvent,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { createTicketHolder } from "../../../../test/support/eventFixtures.ts";
import { readPass } from "../../../../test/support/passFixtures.ts";

const server = setUpTestServer();

async function refundTicket(id) {
  await (await server.signInAs("staff")).callRoute(ticketSalesRoutes.refund, { params: { id } });
}

describe("reading tickets", () => {
  it("returns qrToken only while the ticket is paid", async () => {
    const buyer = await server.createUser("student", { displayName: "Inès Ferreira" });
    const checkout = await startCheckout(buyer, {
      kind: "ticket",
      eventId: (await insertEvent(server)).id,
    });
    const request = { params: { id: checkout.ticketIds[0] } };
    expect(await buyer.callRoute(ticketRoutes.get, request)).toMatchObject({
      status: "pending",
      qrToken: null,
    });

    await payCheckout(buyer, checkout);
    expect(await buyer.callRoute(ticketRoutes.get, request)).toMatchObject({
      status: "paid",
      qrToken: expect.stringMatching(/^[\w-]{32}$/),
      paidAmount: 800,
      holderName: "Inès Ferreira",
      event: { title: "Winter Gala", place: "Main Hall" },
    });

    await refundTicket(request.params.id);
    expect(await buyer.callRoute(ticketRoutes.get, request)).toMatchObject({
      status: "refunded",
      endReason: "staff_refund",
      qrToken: null,
    });
  });

  it("returns not_found to anyone but the owner, admins included", async () => {
    const { ticket } = await createTicketHolder(server, (await insertEvent(server)).id);
    const admin = await server.signInAs("admin");
    for (const route of [ticketRoutes.get, ticketRoutes.getPass, ticketRoutes.getPassLink]) {
      await expectApiError(admin.sendRequest(route, { params: ticket }), "not_found");
    }
    expect((await admin.callRoute(ticketRoutes.list)).items).toEqual([]);
  });

  it("numbers a holder's sold tickets without a gap after a refund", async () => {
    const buyer = await server.createUser();
    const event = await insertEvent(server, { maxTicketsPerUser: 3 });
    const { ticketIds } = await completePurchase(buyer, {
      kind: "ticket",
      eventId: event.id,
      qty: 3,
    });
    await refundTicket(ticketIds[1]);
    const { items } = await buyer.callRoute(ticketRoutes.list);
    expect(items.map((ticket) => `${ticket.position}/${ticket.holderTicketCount}`).sort()).toEqual([
      "0/0",
      "1/2",
      "2/2",
    ]);
  });

  it("lists the ticket of an abandoned checkout as void", async () => {
    const buyer = await server.createUser();
    const { id: eventId } = await insertEvent(server);
    await cancelCheckout(buyer, await startCheckout(buyer, { kind: "ticket", eventId }));
    expect((await buyer.callRoute(ticketRoutes.list)).items).toMatchObject([
      { status: "void", endReason: "cancelled", qrToken: null },
    ]);
  });

  it("filters by period and pages by endsAt", async () => {
    const buyer = await server.createUser();
    const upcoming = await buyTicket(server, buyer, (await insertEvent(server)).id);
    const past = await buyTicket(server, buyer, (await insertEvent(server)).id);
    await server.database
      .update(events)
      .set({ endsAt: addDays(server.clock.now(), -1) })
      .where(eq(events.id, past.eventId));

    const firstPage = await buyer.callRoute(ticketRoutes.list, { query: { limit: 1 } });
    expect(firstPage.items).toMatchObject([{ id: upcoming.id }]);
    expect(
      await buyer.callRoute(ticketRoutes.list, { query: { cursor: firstPage.nextCursor } }),
    ).toMatchObject({ items: [{ id: past.id }], nextCursor: null });
    expect(
      (await buyer.callRoute(ticketRoutes.list, { query: { period: "upcoming" } })).items,
    ).toMatchObject([{ id: upcoming.id }]);
  });
});

describe("ticket passes", () => {
  it("holds qrToken, and is refused after a refund even through an earlier link", async () => {
    const holder = await createTicketHolder(server, (await insertEvent(server)).id);
    const request = { params: holder.ticket };
    const { pass } = readPass((await holder.sendRequest(ticketRoutes.getPass, request)).rawPayload);
    expect(pass.barcodes[0].message).toBe(holder.ticket.qrToken);
    expect(pass.eventTicket.primaryFields[0].value).toBe("Winter Gala");

    const { pathname, search } = new URL(
      (await holder.callRoute(ticketRoutes.getPassLink, request)).url,
    );
    expect(readPass((await server.app.inject(pathname + search)).rawPayload).pass).toEqual(pass);

    await refundTicket(holder.ticket.id);
    await expectApiError(server.app.inject(pathname + search), "ticket_not_valid");
    await expectApiError(holder.sendRequest(ticketRoutes.getPassLink, request), "ticket_not_valid");
  });
});
