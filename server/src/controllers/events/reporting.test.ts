import { attendeeRoutes } from "@foyer/contract/attendees";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { eventStatisticsRoutes } from "@foyer/contract/eventStatistics";
import { scanRoutes } from "@foyer/contract/scan";
import { beforeAll, describe, expect, it } from "vitest";
import { setUpTestServer } from "../../../../test/support/apiTest.ts";
import { insertEvent, startCheckout } from "../../../../test/support/checkoutFixtures.ts";
import { createTicketHolder, sendScan } from "../../../../test/support/eventFixtures.ts";

const server = setUpTestServer();
let staff, admin, params, checkIn;

beforeAll(async () => {
  staff = await server.signInAs("staff");
  admin = await server.signInAs("admin");
  const { id } = await insertEvent(server);
  params = { id };
  await createTicketHolder(server, (await insertEvent(server)).id, { displayName: "Émile Other" });
  await createTicketHolder(server, id, { displayName: "=1+1" });
  await startCheckout(await server.createUser(), { kind: "ticket", eventId: id });
  const arrived = await createTicketHolder(
    server,
    id,
    { displayName: "Émile Fontaine", email: "ef42@school.example" },
    "member",
  );
  const refunded = await createTicketHolder(server, id, { displayName: "Zoé Carpentier" });
  const cashBuyer = await server.createUser("student", { displayName: "de Souza" });

  await staff.callRoute(ticketSalesRoutes.issue, {
    params,
    body: { userId: cashBuyer.id, paymentMethod: "cash" },
  });
  await admin.callRoute(scanRoutes.revert, {
    params: await sendScan(staff, arrived.ticket.qrToken),
  });
  server.clock.advanceSeconds(1);
  checkIn = await sendScan(staff, arrived.ticket.qrToken);
  await sendScan(staff, arrived.ticket.qrToken);
  await sendScan(staff, refunded.ticket.qrToken);
  await admin.callRoute(ticketSalesRoutes.refund, { params: refunded.ticket });
});

async function listAllItems(route, query = {}) {
  const page = await staff.callRoute(route, { params, query: { ...query, limit: 2 } });
  return page.nextCursor
    ? [...page.items, ...(await listAllItems(route, { ...query, cursor: page.nextCursor }))]
    : page.items;
}

describe("attendees", () => {
  it("lists tickets that were paid, by name ignoring case and accents, without tokens", async () => {
    const attendees = await listAllItems(attendeeRoutes.list);
    expect(attendees).toMatchObject([
      { displayName: "=1+1", status: "paid", checkInScanId: null },
      { displayName: "de Souza", status: "paid", paymentMethod: "cash" },
      { displayName: "Émile Fontaine", status: "used", checkInScanId: checkIn.id },
      { displayName: "Zoé Carpentier", status: "refunded" },
    ]);
    expect(JSON.stringify(attendees)).not.toMatch(/token|amount/i);
  });

  it.each([
    ["EMILE", 1],
    [" fontaine émi ", 1],
    ["EF42@", 1],
    ["%", 0],
    ["emile zoe", 0],
  ])("finds %j %i times", async (query, expectedCount) => {
    const attendees = await listAllItems(attendeeRoutes.list, { query });
    expect(attendees.map((attendee) => attendee.displayName)).toEqual(
      Array(expectedCount).fill("Émile Fontaine"),
    );
  });

  it("exports CSV with escaped formulas, and amounts only for an admin", async () => {
    const response = await staff.sendRequest(attendeeRoutes.export, { params });
    expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(response.body.split("\r\n")).toEqual([
      "\ufeffName,E-mail,Status,Payment,Bought,Checked in",
      expect.stringMatching(/^'=1\+1,/),
      expect.stringMatching(/^de Souza,.*,Paid,Cash,/),
      expect.stringMatching(
        /^Émile Fontaine,ef42@school.example,Used,Card(,[\d-]{10} \d\d:\d\d){2}$/,
      ),
      expect.stringMatching(/^Zoé Carpentier,.*,Refunded,/),
      "",
    ]);
    const { body } = await admin.sendRequest(attendeeRoutes.export, {
      params,
      headers: { "accept-language": "fr" },
    });
    expect(body).toMatch(/Émile Fontaine;.*;Utilisé;Carte;.*;5\r\n/);
  });
});

describe("statistics", () => {
  function sumBuckets({ buckets }) {
    return buckets.reduce((total, bucket) => total + bucket.count, 0);
  }

  it("leaves a refunded ticket out of soldCount, checkedInCount and both series", async () => {
    const expected = { soldCount: 3, reservedCount: 1, checkedInCount: 1, refundedCount: 1 };
    expect(await staff.callRoute(eventStatisticsRoutes.getCounts, { params })).toEqual(expected);
    const { sales, arrivals, ...counts } = await staff.callRoute(eventStatisticsRoutes.get, {
      params,
    });
    expect(counts).toEqual(expected);
    expect([sumBuckets(sales), sumBuckets(arrivals)]).toEqual([3, 1]);
  });

  it("returns revenue, net of refunds, only to an admin", async () => {
    expect(await staff.callRoute(eventStatisticsRoutes.get, { params })).not.toHaveProperty(
      "revenue",
    );
    expect(await admin.callRoute(eventStatisticsRoutes.get, { params })).toMatchObject({
      revenue: 2100,
      cashRevenue: 800,
    });
  });

  it("records who issued, checked in, reverted and refunded, newest first", async () => {
    const entries = await listAllItems(eventStatisticsRoutes.listAuditEntries);
    expect(
      entries.map(({ action, staffName, holderName }) => [action, staffName, holderName]),
    ).toEqual([
      ["refunded", "Sample Admin", "Zoé Carpentier"],
      ["checked_in", "Sample Staff", "Zoé Carpentier"],
      ["checked_in", "Sample Staff", "Émile Fontaine"],
      ["reverted", "Sample Admin", "Émile Fontaine"],
      ["checked_in", "Sample Staff", "Émile Fontaine"],
      ["issued", "Sample Staff", "de Souza"],
    ]);
  });
});
