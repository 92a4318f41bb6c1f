import { randomUUID } from "node:crypto";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { scanRoutes } from "@foyer/contract/scan";
import { eq, sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { insertEvent, readRow, startCheckout } from "../../../../test/support/checkoutFixtures.ts";
import { createTicketHolder, sendScan } from "../../../../test/support/eventFixtures.ts";
import { runTransaction } from "../../database/connection.ts";
import { events } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";

const server = setUpTestServer();
let staff, eventId, ticket;

beforeEach(async () => {
  staff = await server.signInAs("staff");
  eventId = (await insertEvent(server)).id;
  ({ ticket } = await createTicketHolder(
    server,
    eventId,
    { displayName: "Aïcha Diallo" },
    "member",
  ));
});

function scanTicket(options = {}) {
  return sendScan(staff, ticket.qrToken, { eventId, ...options });
}

/** Sends 20 scans, and holds the ticket's lock until several of them have read it as paid. */
async function scanConcurrently(options = {}) {
  const requests = await runTransaction(server.database, async (transaction) => {
    await transaction.select().from(tickets).where(eq(tickets.id, ticket.id)).for("no key update");
    const pendingRequests = Array.from({ length: 20 }, () => scanTicket(options));
    await expect
      .poll(() => countBlockedConnections(transaction), { timeout: 20_000 })
      .toBeGreaterThan(1);
    return pendingRequests;
  });
  return Promise.all(requests);
}

async function countBlockedConnections(transaction) {
  await transaction.execute(sql`select pg_stat_clear_snapshot()`);
  const { rowCount } = await transaction.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

function readTicket() {
  return readRow(server, tickets, ticket.id);
}

async function listScans() {
  return (await staff.callRoute(scanRoutes.list, { params: { id: eventId } })).items;
}

describe("scanning a ticket", () => {
  it("returns already_used with usedAt when qrToken is scanned twice", async () => {
    const first = await scanTicket();
    expect(first).toMatchObject({
      result: "valid",
      holderName: "Aïcha Diallo",
      ticket: { isMember: true, position: 1, holderTicketCount: 1 },
    });
    expect(await readTicket()).toMatchObject({
      status: "used",
      scannedBy: staff.id,
      usedAt: new Date(first.usedAt),
    });
    server.clock.advanceSeconds(60);
    expect(await scanTicket()).toMatchObject({
      result: "already_used",
      usedAt: first.usedAt,
      usedByName: "Sample Staff",
    });
  });

  it("returns valid to exactly one of 20 concurrent scanners", async () => {
    const scans = await scanConcurrently();
    expect(scans.map((scan) => scan.result).sort()).toEqual([
      ...Array(19).fill("already_used"),
      "valid",
    ]);
    expect(new Set(scans.map((scan) => scan.usedAt)).size).toBe(1);
  });

  it("returns the first answer to concurrent and later retries of a scanId", async () => {
    const scanId = randomUUID();
    const scans = await scanConcurrently({ scanId });
    const retry = await scanTicket({ scanId: scanId.toUpperCase() });
    expect(retry.result).toBe("valid");
    expect(scans).toEqual(Array(20).fill(retry));
    expect(await listScans()).toHaveLength(1);
  });

  it("does not return a stored answer to another token with the same scanId", async () => {
    const scanId = randomUUID();
    await scanTicket({ scanId });
    expect(await sendScan(staff, "other", { scanId })).toMatchObject({ result: "invalid" });
  });

  it("leaves the ticket paid when eventId is another event or null", async () => {
    expect(await scanTicket({ eventId: (await insertEvent(server)).id })).toMatchObject({
      result: "invalid",
      reason: "wrong_event",
      ticket: { eventId },
    });
    expect(await scanTicket({ eventId: randomUUID() })).toMatchObject({ reason: "wrong_event" });
    expect(await scanTicket({ eventId: null })).toMatchObject({ reason: "event_required" });
    expect(await scanTicket({ eventId: undefined })).toMatchObject({ result: "valid" });
  });

  it("refuses a refunded ticket, even if it was used", async () => {
    await scanTicket();
    await staff.callRoute(ticketSalesRoutes.refund, { params: ticket });
    expect(await scanTicket()).toMatchObject({ result: "invalid", reason: "refunded" });
  });

  it("refuses a pending ticket", async () => {
    const { ticketIds } = await startCheckout(await server.createUser(), {
      kind: "ticket",
      eventId,
    });
    ticket = await readRow(server, tickets, ticketIds[0]);
    expect(await scanTicket()).toMatchObject({ result: "invalid", reason: "void" });
  });

  it("refuses a ticket of a cancelled event before its refund is recorded", async () => {
    await server.database.update(events).set({ status: "cancelled" }).where(eq(events.id, eventId));
    expect(await scanTicket()).toMatchObject({ result: "invalid", reason: "event_cancelled" });
  });

  it.each([
    ["empty text", ""],
    ["a URL", "https://school.example/?a=%00'"],
    ["NUL characters", "\0".repeat(32)],
    ["an unpaired surrogate", "\ud800"],
    ["a well-formed token", "A".repeat(32)],
    ["500,000 characters", "x".repeat(500_000)],
  ])("returns unknown_token for %s", async (_description, token) => {
    expect(await sendScan(staff, token, { eventId })).toEqual({
      id: expect.any(String),
      result: "invalid",
      reason: "unknown_token",
    });
  });
});

describe("checking in by name", () => {
  it("follows the rules of a scan and does not reveal qrToken", async () => {
    const request = { params: ticket, body: { scanId: randomUUID() } };
    const checkIn = await staff.callRoute(scanRoutes.checkInTicket, request);
    expect(checkIn.result).toBe("valid");
    expect(JSON.stringify(checkIn)).not.toContain(ticket.qrToken);
    expect(await staff.callRoute(scanRoutes.checkInTicket, request)).toEqual(checkIn);
    expect(await listScans()).toMatchObject([{ id: checkIn.id }]);
    expect(await scanTicket()).toMatchObject({ result: "already_used" });
  });
});

describe("reverting a check-in", () => {
  it("makes the ticket paid, and a late retry of the scan does not check it in again", async () => {
    const scanId = randomUUID();
    await staff.callRoute(scanRoutes.revert, { params: await scanTicket({ scanId }) });
    expect(await scanTicket({ scanId })).toMatchObject({
      result: "valid",
      revertedAt: expect.any(String),
    });
    expect(await readTicket()).toMatchObject({ status: "paid", usedAt: null, scannedBy: null });
  });

  it("does not revert a later check-in when the request is repeated", async () => {
    const first = await scanTicket();
    await staff.callRoute(scanRoutes.revert, { params: first });
    const second = await scanTicket();
    await staff.callRoute(scanRoutes.revert, { params: first });
    expect((await readTicket()).status).toBe("used");
    expect(await listScans()).toMatchObject([
      {
        id: second.id,
        isRevertible: true,
        holderName: "Aïcha Diallo",
        scannedByName: "Sample Staff",
      },
      { id: first.id, isRevertible: false, revertedAt: expect.any(String) },
    ]);
  });

  it("refuses a scan that was not a check-in, and never restores a refunded ticket", async () => {
    const checkIn = await scanTicket();
    await expectApiError(
      staff.sendRequest(scanRoutes.revert, { params: await scanTicket() }),
      "scan_not_revertible",
    );
    await staff.callRoute(ticketSalesRoutes.refund, { params: ticket });
    await expectApiError(
      staff.sendRequest(scanRoutes.revert, { params: checkIn }),
      "scan_not_revertible",
    );
    expect((await readTicket()).status).toBe("refunded");
  });
});
