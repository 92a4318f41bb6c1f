import { events } from "@foyer/server/models/events";
import type { Page } from "@playwright/test";
import {
  buyTicket,
  cancelCheckout,
  insertCoupon,
  insertEvent,
  readPayment,
  readRow,
  setUpSale,
  startCheckout,
} from "../support/checkoutFixtures.ts";
import { payCheckout } from "../../dev/server/purchases.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";
import type { AppOptions, OpenApp } from "./support/fixtures.ts";
import { payInSheet, submitPaymentPage } from "./support/payment.ts";

async function openCheckout(openApp: OpenApp, user: AppOptions["user"], eventId: string) {
  const app = await openApp({ user, path: `/events/${eventId}` });
  await app.page.getByRole("button", { name: "Buy" }).click();
  return app;
}

/** The server handles the next `POST /checkout`, and the app gets no response. */
async function dropNextCheckoutResponse(page: Page, beforeRequest?: () => Promise<unknown>) {
  let hasDropped = false;
  await page.route("**/checkout", async (route) => {
    if (hasDropped || route.request().method() !== "POST") return route.fallback();
    hasDropped = true;
    await beforeRequest?.();
    await route.fetch();
    await route.abort();
  });
}

test("acceptance check 3: the total is priceMember for a member and priceRegular otherwise", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server, { priceMember: 500, priceRegular: 800 });
  for (const [role, expectedTotal] of [
    ["member", "€5.00"],
    ["student", "€8.00"],
  ] as const) {
    const { page } = await openCheckout(openApp, role, event.id);
    await expect(page.getByText("Total", { exact: true }).locator("..")).toHaveText(
      `Total${expectedTotal}`,
    );
    await expect(page.getByRole("button", { name: `Pay ${expectedTotal}` })).toBeEnabled();
  }
});

test("acceptance check 4: two payments for capacity 1 give one ticket and one refund", async ({
  server,
  openApp,
}) => {
  const { event, body, buyer } = await setUpSale(server, { capacity: 1 });
  const { page: firstPage } = await openCheckout(openApp, "student", event.id);
  await expect(firstPage.getByText(/Your place is held/)).toBeVisible();
  const { page: secondPage } = await openCheckout(openApp, buyer, event.id);
  await expect(secondPage.getByText("The last places are being paid for")).toBeVisible();
  const secondCheckout = await startCheckout(buyer, body);

  const pages = [firstPage, secondPage];
  await Promise.all(pages.map((page) => page.getByRole("button", { name: /^Pay/ }).click()));
  await Promise.all(pages.map((page) => submitPaymentPage(page)));

  await expect(firstPage.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
  await expect(secondPage.getByText("Your payment is refunded")).toBeVisible();
  await expect(secondPage.getByText(/Someone else paid for the last place first/)).toBeVisible();
  expect(await readPayment(server, secondCheckout)).toMatchObject({
    capturedAmount: 800,
    refundedAmount: 800,
  });

  await secondPage.getByRole("button", { name: "Close" }).click();
  await expect(secondPage.getByRole("button", { name: "Sold out" })).toBeDisabled();
  await secondPage.goto(`/tickets/${secondCheckout.ticketIds[0]}`);
  await expect(secondPage.getByText("Void", { exact: true })).toBeVisible();
  await expect(secondPage.getByTestId("qr-code")).toHaveCount(0);
});

test("keeps the checkout and its coupon after a decline, and accepts a second payment", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server);
  await insertCoupon(server, { code: "WELCOME10" });
  const { page } = await openCheckout(openApp, "member", event.id);

  await page.getByLabel("Coupon").fill("unknown");
  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByRole("alert")).toContainText(/coupon/i);
  await page.getByLabel("Coupon").fill(" welcome10 ");
  await page.getByRole("button", { name: "Pay €5.00" }).click();
  await expect(page.getByRole("button", { name: "Pay €4.50" })).toBeEnabled();

  await payInSheet(page, "decline");
  await expect(page.getByRole("alert")).toContainText("Payment not completed");
  await expect(page.getByText("−€0.50")).toBeVisible();
  await expectAccessible(page);

  await payInSheet(page);
  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Show ticket" })).toBeVisible();
  await expect(page.getByText("99 places left")).toBeVisible();
  await expectAccessible(page);
});

test("resumes after a restart, restarts after expiry, and releases capacity on cancel", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server, { capacity: 1 });
  const { page } = await openCheckout(openApp, "student", event.id);
  await expect(page.getByText(/held for another (10|9):/)).toBeVisible();

  await server.advanceClock(240);
  await page.goto("/events");
  await page.getByRole("button", { name: /Finish your purchase/ }).click();
  await expect(page.getByText(/held for another [45]:/)).toBeVisible();

  await server.advanceClock(400);
  await expect(page.getByText("Time is up")).toBeVisible();
  await page.getByRole("button", { name: "Start again" }).click();
  await expect(page.getByText(/held for another (10|9):/)).toBeVisible();

  await page.getByRole("button", { name: "Cancel purchase" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Cancel purchase" }).click();
  await expect(page.getByRole("heading", { name: "Events" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Finish your purchase/ })).toHaveCount(0);
  expect(await readRow(server, events, event.id)).toMatchObject({ reservedCount: 0 });
});

test("gives a waiting buyer the reservation that another buyer releases", async ({
  server,
  openApp,
}) => {
  const { event, body, buyer } = await setUpSale(server, { capacity: 1 });
  const firstCheckout = await startCheckout(buyer, body);
  const { page } = await openCheckout(openApp, "student", event.id);
  await page.getByRole("button", { name: "Wait for a place" }).click();

  await cancelCheckout(buyer, firstCheckout);
  await expect(page.getByText("A place was released for you")).toBeVisible();
  await payInSheet(page);
  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
});

test("tells a waiting buyer when the event sells out", async ({ server, openApp }) => {
  const { event, body, buyer } = await setUpSale(server, { capacity: 1 });
  await startCheckout(buyer, body);
  const { page } = await openCheckout(openApp, "student", event.id);
  await page.getByRole("button", { name: "Wait for a place" }).click();

  await buyTicket(server, buyer, event.id);
  await expect(page.getByText("Sold out").filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Pay/ })).toHaveCount(0);
});

test("confirms a payment with no webhook once the connection returns", async ({
  server,
  openApp,
}) => {
  const { event, body, buyer } = await setUpSale(server);
  const { page, setOffline } = await openCheckout(openApp, buyer, event.id);
  await page.getByRole("button", { name: /^Pay/ }).click();
  await page.frameLocator("dialog iframe").getByRole("button", { name: /^Pay/ }).waitFor();
  await payCheckout(buyer, await startCheckout(buyer, body), { deliverWebhook: false });

  await setOffline(true);
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await expect(page.getByText("Checking your payment")).toBeVisible();
  await expect(page.getByText("Payment not completed")).toHaveCount(0);

  await setOffline(false);
  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
});

test("pays the replacing checkout when the response to a coupon change is lost", async ({
  server,
  openApp,
}) => {
  const { event, buyer } = await setUpSale(server);
  const { code } = await insertCoupon(server, { kind: "amount", value: 300 });
  const { page } = await openCheckout(openApp, buyer, event.id);
  await expect(page.getByRole("button", { name: /^Cancel/ })).toBeVisible();
  await dropNextCheckoutResponse(page);
  await page.getByRole("textbox").fill(code);
  await page.getByRole("button", { name: "Apply" }).click();

  await expect(page.getByRole("button", { name: /^Pay/ })).toContainText("€5.00");
  await expect(page.getByText("You're offline").filter({ visible: true })).toHaveCount(0);
  await payInSheet(page);
  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
});

test("issues one free ticket when the response to Confirm is lost", async ({ server, openApp }) => {
  const { event, buyer } = await setUpSale(server, { priceRegular: 0, maxTicketsPerUser: 2 });
  const { page } = await openCheckout(openApp, buyer, event.id);
  await dropNextCheckoutResponse(page);
  await page.getByRole("button", { name: "Confirm" }).click();

  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 1 });
});

test("issues one free ticket to a waiting buyer when the retry's response is lost", async ({
  server,
  openApp,
}) => {
  const { event, body, buyer } = await setUpSale(server, {
    capacity: 2,
    priceMember: 0,
    maxTicketsPerUser: 2,
  });
  const reservation = await startCheckout(buyer, { ...body, qty: 2 });
  const { page } = await openCheckout(openApp, "member", event.id);
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByRole("button", { name: /^Cancel/ })).toBeVisible();
  await dropNextCheckoutResponse(page, () => cancelCheckout(buyer, reservation));

  await expect(page.getByRole("img", { name: "Ticket QR code" })).toBeVisible();
  expect(await readRow(server, events, event.id)).toMatchObject({ soldCount: 1 });
});
