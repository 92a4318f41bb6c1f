import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { scanRoutes } from "@foyer/contract/scan";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { buyTicket, insertEvent, setUpSale } from "../support/checkoutFixtures.ts";
import { readPass } from "../support/passFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";
import { payInSheet } from "./support/payment.ts";

test("acceptance check 6: a paid ticket opens after an offline cold start", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server, { startsAt: addHours(server.clock.now(), 2) });
  const { page, setOffline } = await openApp({ user: "student", path: `/events/${event.id}` });
  await page.getByRole("button", { name: "Buy" }).click();
  await payInSheet(page);
  const qrPath = page.getByRole("img", { name: "Ticket QR code" }).locator("path");
  const expectedPath = await qrPath.getAttribute("d");

  await setOffline(true);
  await page.goto("/");
  await page.getByRole("button", { name: /Your ticket for tonight/ }).click();
  await expect(qrPath).toHaveAttribute("d", expectedPath!);
  await expect(page.getByText(/You're offline · Last updated \d\d:\d\d/).last()).toBeVisible();
  await expect(page.getByRole("button", { name: "Add to Wallet" })).toBeDisabled();
  await expectAccessible(page);
});

test("keeps a stored ticket through failed refreshes and shows it while requests hang", async ({
  server,
  openApp,
}) => {
  const { event, buyer } = await setUpSale(server);
  const ticket = await buyTicket(server, buyer, event.id);
  const { page } = await openApp({ user: buyer, path: `/tickets/${ticket.id}` });
  const qrCode = page.getByRole("img", { name: "Ticket QR code" });
  await expect(qrCode).toBeVisible();

  for (const status of [500, 404, 200]) {
    const headers = { "access-control-allow-origin": "*" };
    await page.route(`${server.url}/**`, (route) =>
      route.fulfill({ status, headers, body: "<html>Proxy</html>" }),
    );
    await Promise.all([page.reload(), page.waitForResponse(`${server.url}/tickets?*`)]);
    await expect(qrCode).toBeVisible();
  }

  await page.route(`${server.url}/**`, () => {});
  await page.reload();
  await expect(qrCode).toBeVisible();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
});

test("updates an open ticket when it is scanned, then refunded", async ({ server, openApp }) => {
  const { event, buyer } = await setUpSale(server);
  const ticket = await buyTicket(server, buyer, event.id);
  const staff = await server.signInAs("staff");
  const { page } = await openApp({ user: buyer, path: `/tickets/${ticket.id}` });

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Add to Wallet" }).click();
  const { pass } = await readPass(await readFile(await (await download).path()));
  expect(pass.barcodes[0].message).toBe(ticket.qrToken);

  await staff.callRoute(scanRoutes.create, {
    body: { token: ticket.qrToken, scanId: randomUUID(), eventId: event.id },
  });
  await expect(page.getByText("Used", { exact: true })).toBeVisible();

  await staff.callRoute(ticketSalesRoutes.refund, { params: { id: ticket.id } });
  await expect(page.getByText("The board cancelled this purchase.")).toBeVisible();
  await expect(page.getByTestId("qr-code")).toHaveCount(0);
});

test("enables Buy by the server's clock and issues several free tickets with no sheet", async ({
  server,
  openApp,
}) => {
  const salesOpenAt = addMinutes(server.clock.now(), 30);
  await insertEvent(server, { priceMember: 0, priceRegular: 0, maxTicketsPerUser: 2, salesOpenAt });
  const { page } = await openApp({ user: "student", path: "/events" });
  await expect(page.getByRole("button", { name: /Winter Gala/ })).toContainText("Not open yet");
  await expectAccessible(page);
  await page.getByRole("button", { name: /Winter Gala/ }).click();
  await expect(page.getByRole("button", { name: "Not open yet", exact: true })).toBeDisabled();

  await server.advanceClock(1800);
  await page.getByRole("button", { name: "Increase Tickets" }).click();
  await expect(page.getByRole("button", { name: "Increase Tickets" })).toBeDisabled();
  await page.getByRole("button", { name: "Buy" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(page.getByText("Ticket 1 of 2")).toBeVisible();
  const qrPath = page.getByRole("img", { name: "Ticket QR code" }).locator("path");
  const firstPath = await qrPath.getAttribute("d");
  await page.getByRole("button", { name: "Next ticket" }).click();
  await expect(page.getByText("Ticket 2 of 2")).toBeVisible();
  await expect(qrPath).not.toHaveAttribute("d", firstPath!);
});
