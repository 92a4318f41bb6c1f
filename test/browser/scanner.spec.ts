import { cardRoutes } from "@foyer/contract/card";
import { toWallClock } from "@foyer/contract/core/time";
import { ticketRoutes } from "@foyer/contract/tickets";
import type { Page } from "@playwright/test";
import QRCode from "qrcode";
import { insertEvent } from "../support/checkoutFixtures.ts";
import { createTicketHolder, sendScan } from "../support/eventFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { test } from "./support/fakeCamera.ts";
import { expect } from "./support/fixtures.ts";

/** Longer than the time after which the Scanner considers a code to have left its view. */
const DETECTION_EXPIRY_MS = 4000;

async function expectResult(page: Page, ...texts: (string | RegExp)[]) {
  for (const text of texts) {
    await expect(page.getByTestId("scan-result").getByText(text, { exact: true })).toBeVisible();
  }
}

function recordScanRequests(page: Page) {
  const bodies: { token: string; scanId: string }[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/scan"))
      bodies.push(request.postDataJSON());
  });
  return bodies;
}

test("check 5: the Ticket screen's QR code is valid once, then already used with the time of the first scan", async ({
  server,
  openApp,
  camera,
}) => {
  const event = await insertEvent(server);
  const holder = await createTicketHolder(
    server,
    event.id,
    { displayName: "Chloé Marchand" },
    "member",
  );
  const { page: ticketPage } = await openApp({
    user: holder,
    path: `/tickets/${holder.ticket.id}`,
  });
  const picture = await ticketPage.getByTestId("qr-code").screenshot();
  await ticketPage.close();

  const { page } = await openApp({
    user: "staff",
    path: "/scanner",
    permissions: ["camera"],
    timeZone: "Asia/Tokyo",
  });
  await page.getByRole("button", { name: "Choose the event" }).click();
  await page.getByRole("button", { name: "Winter Gala" }).click();
  await expect(page.getByText("0 of 1 checked in")).toBeVisible();
  await camera.showPicture(picture);
  await expectResult(page, "Valid", "Chloé Marchand", "Member · ticket 1 of 1");
  await expect(page.getByText("1 of 1 checked in")).toBeVisible();

  await camera.clearView();
  await expectAccessible(page);
  await page.waitForTimeout(DETECTION_EXPIRY_MS);
  await camera.showPicture(picture);
  const { usedAt } = await holder.callRoute(ticketRoutes.get, { params: holder.ticket });
  const { time } = toWallClock(new Date(usedAt!), "Europe/Paris");
  await expectResult(page, `Already used at ${time}`, /^Scanned .+ by Sample Staff$/);
});

test("scans continuously: a code in view is sent once and a bad code does not block the next", async ({
  server,
  openApp,
  camera,
}) => {
  const event = await insertEvent(server);
  const otherEvent = await insertEvent(server, { title: "Quiz Night" });
  const { ticket } = await createTicketHolder(server, event.id);
  const { ticket: otherDoorTicket } = await createTicketHolder(server, event.id);
  const { ticket: otherEventTicket } = await createTicketHolder(server, otherEvent.id);
  const { page } = await openApp({
    user: "staff",
    path: `/scanner?eventId=${event.id}`,
    permissions: ["camera"],
  });
  const requests = recordScanRequests(page);

  await camera.showQrCode("https://school.example/poster");
  await expectResult(page, "Invalid");
  await camera.showQrCode(otherEventTicket.qrToken);
  await expectResult(page, "Wrong event", "This ticket is for Quiz Night");
  await camera.showQrCode(ticket.qrToken);
  await expectResult(page, "Valid");

  await sendScan(await server.signInAs("admin"), otherDoorTicket.qrToken);
  await expect(page.getByText("2 of 2 checked in")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await page.waitForTimeout(DETECTION_EXPIRY_MS);
  await expectResult(page, "Check-in undone");
  await expect(page.getByText("1 of 2 checked in")).toBeVisible();
  expect(requests).toHaveLength(3);
});

test("marks a membership card as not a ticket at an event", async ({ server, openApp, camera }) => {
  const event = await insertEvent(server);
  const { membership } = await (await server.signInAs("member")).callRoute(cardRoutes.get);
  const { page } = await openApp({
    user: "staff",
    path: `/scanner?eventId=${event.id}`,
    permissions: ["camera"],
  });
  await camera.showQrCode(membership!.cardToken!);
  await expectResult(page, "Not a ticket", "Sample Member");

  await page.getByRole("button", { name: "Winter Gala" }).click();
  await page.getByRole("button", { name: "Orders and cards" }).click();
  await expect(page.getByText("Not a ticket")).toBeHidden();
  await expectResult(page, "Valid", "Sample Member", /^Member no\. \d+ · valid to /);
});

test("retries a lost reply with the same scanId and never shows no answer as a result", async ({
  server,
  openApp,
  camera,
}) => {
  const event = await insertEvent(server);
  const first = await createTicketHolder(server, event.id, { displayName: "Yanis Belkacem" });
  const second = await createTicketHolder(server, event.id, { displayName: "Sofia Ricci" });
  const { page, setOffline } = await openApp({
    user: "staff",
    path: `/scanner?eventId=${event.id}`,
    permissions: ["camera"],
  });
  const requests = recordScanRequests(page);

  // The server checks the ticket in, and the request then times out.
  await page.route("**/scan", (route) => route.fetch(), { times: 1 });
  await camera.showQrCode(first.ticket.qrToken);
  await expectResult(page, "Valid", "Yanis Belkacem");
  expect(requests.length).toBeGreaterThan(1);

  await page.route("**/scan", (route) => route.fetch().then(() => route.abort()));
  await camera.showQrCode(second.ticket.qrToken);
  await expectResult(page, "No answer");
  await page.unroute("**/scan");
  await page.getByRole("button", { name: "Retry" }).click();
  await expectResult(page, "Valid", "Sofia Ricci");
  expect(new Set(requests.map((request) => request.scanId)).size).toBe(2);

  await setOffline(true);
  await expect(page.getByText("The scanner needs a connection")).toBeVisible();
});

test("explains a refused camera, checks a guest in by name and undoes it from the last scans", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server);
  const holder = await createTicketHolder(server, event.id, { displayName: "Maëlle Le Goff" });
  await createTicketHolder(server, event.id, { displayName: "Noah Schneider" });
  const { page } = await openApp({
    user: "staff",
    path: `/scanner?eventId=${event.id}`,
    permissions: [],
  });
  await expect(page.getByText("Foyer needs the camera")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();

  await page.getByRole("button", { name: "Find by name" }).click();
  await expect(page.getByText("Noah Schneider")).toBeVisible();
  await page.getByLabel("Name or e-mail").fill("MAELLE");
  await expect(page.getByText("Noah Schneider")).toBeHidden();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Check in" }).click();
  await expectResult(page, "Valid", "Maëlle Le Goff");

  await page.getByRole("button", { name: "Last scans" }).click();
  await expect(page.getByText(/^Valid · .* · Sample Staff$/)).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByText(/^Check-in undone · /)).toBeVisible();
  await expectAccessible(page);
  expect(await holder.callRoute(ticketRoutes.get, { params: holder.ticket })).toMatchObject({
    status: "paid",
  });
});

test("scans a picture from the dev panel and asks for the event before checking a ticket in", async ({
  server,
  openApp,
}) => {
  const { ticket } = await createTicketHolder(server, (await insertEvent(server)).id);
  const { page } = await openApp({
    user: "staff",
    path: "/scanner",
    hasPanel: true,
    viewport: { width: 1200, height: 900 },
  });
  await expectResult(page, "Scan a QR code");
  await page.getByLabel("Picture of a QR code").setInputFiles({
    name: "ticket.png",
    mimeType: "image/png",
    buffer: await QRCode.toBuffer(ticket.qrToken),
  });
  await expectResult(page, "Ticket for Winter Gala");
  await page.getByRole("button", { name: "Scan for this event" }).click();
  await expectResult(page, "Valid");
  await expect(page.getByText("1 of 1 checked in")).toBeVisible();
});
