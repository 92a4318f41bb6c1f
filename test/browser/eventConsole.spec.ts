import { readFile } from "node:fs/promises";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import type { Page } from "@playwright/test";
import { completePurchase } from "../../dev/server/purchases.ts";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import {
  getRelativeDate,
  getRelativeInstant,
} from "../../dev/server/sampleContent/sampleContext.ts";
import { GATEWAY_FAULTS } from "../fakes/FakePaymentGateway.ts";
import { insertEvent, readPayment } from "../support/checkoutFixtures.ts";
import { createTicketHolder, sendScan } from "../support/eventFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { chooseFile } from "./support/fileChooser.ts";
import { expect, test } from "./support/fixtures.ts";

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function clickAndConfirm(page: Page, name: string) {
  await clickButton(page, name);
  await page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
}

test("staff create an event with a cover, publish it and edit it without undoing a concurrent edit", async ({
  server,
  openApp,
}) => {
  const student = await server.signInAs("student");
  const { page } = await openApp({
    user: "staff",
    path: "/console/events",
    timeZone: "America/New_York",
  });

  async function fillDateTime(label: string, dayOffset: number, time: string) {
    await page.getByLabel(`${label}, date`).fill(getRelativeDate(server.context, dayOffset));
    await page.getByLabel(`${label}, time`).fill(time);
  }

  await expect(page.getByText("No upcoming event")).toBeVisible();
  await clickButton(page, "New event");
  await chooseFile(
    page.getByRole("button", { name: "Add a picture" }),
    "cover.jpg",
    await drawCoverImage(265),
    "image/jpeg",
  );
  await expect(page.getByRole("button", { name: "Remove the picture" })).toBeVisible();
  await page.getByLabel("Title").fill("Winter Gala");
  await page.getByLabel("Venue").fill("Main Hall");
  await fillDateTime("Starts", 7, "21:00");
  await fillDateTime("Ends", 7, "04:00");
  await fillDateTime("Sales close", 7, "18:00");
  await page.getByLabel("Number of places").fill("600");
  await page.getByLabel("Regular price").fill("8");
  await page.getByLabel("Member price").fill("5,50");
  await clickButton(page, "Save as draft");
  await expect(page.getByText("The end must be after the start")).toBeVisible();
  await expectAccessible(page);
  await fillDateTime("Ends", 8, "04:00");
  await clickButton(page, "Save as draft");

  await expect(page.getByRole("button", { name: "Delete the draft" })).toBeVisible();
  expect((await student.callRoute(eventRoutes.list)).items).toEqual([]);
  await clickAndConfirm(page, "Publish");
  await expect(page.getByText("Published", { exact: true })).toBeVisible();
  await clickButton(page, "Edit");
  await page.getByLabel("Venue").fill("Sports Hall");
  const [event] = (await student.callRoute(eventRoutes.list)).items;
  const admin = await server.signInAs("admin");
  await admin.callRoute(eventRoutes.update, { params: event, body: { capacity: 650 } });
  await clickButton(page, "Save");
  await expect(page.getByText("21:00 · Sports Hall")).toBeVisible();
  expect((await student.callRoute(eventRoutes.list)).items).toMatchObject([
    {
      title: "Winter Gala",
      coverUrl: expect.any(String),
      startsAt: getRelativeInstant(server.context, 7, "21:00"),
      capacity: 650,
      priceMember: 550,
      priceRegular: 800,
    },
  ]);
});

test("an admin issues a cash ticket, exports the attendees, refunds one and cancels the event", async ({
  server,
  openApp,
}) => {
  const event = await insertEvent(server);
  const holder = await createTicketHolder(server, event.id, { displayName: "Priya Raman" });
  await sendScan(await server.signInAs("staff"), holder.ticket.qrToken);
  await server.createUser("member", { displayName: "Jonas Müller" });
  const { page } = await openApp({ user: "admin", path: `/console/events/${event.id}` });

  await clickButton(page, "Issue a ticket");
  await page.getByLabel("Name or e-mail").fill("muller");
  await expect(page.getByText("Priya Raman")).toBeHidden();
  await page.getByRole("button", { name: "Jonas Müller" }).click();
  await clickButton(page, "Paid €5.00 in cash");
  await expect(page.getByTestId("soldCount")).toContainText("2 / 100");
  await expect(page.getByTestId("checkedInCount")).toContainText("1");
  await expect(page.getByText("€13.00")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Arrivals.*peak of 1/ })).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, "Attendees");
  const download = page.waitForEvent("download");
  await clickButton(page, "Export as CSV");
  expect(await readFile(await (await download).path(), "utf8")).toMatch(
    /^\ufeffName,.*\r\nJonas Müller,.*,Paid,Cash,.*\r\nPriya Raman,.*,Used,Card,/,
  );
  await page.getByLabel("Name or e-mail").fill("jonas");
  await expect(page.getByRole("button", { name: "Refund", exact: true })).toHaveCount(1);
  await clickAndConfirm(page, "Refund");
  await expect(page.getByText("Give back €5.00 in cash")).toBeVisible();
  await clickButton(page, "Back");
  await expect(page.getByTestId("refundedCount")).toContainText("1");

  await clickAndConfirm(page, "Cancel the event");
  await expect(page.getByTestId("refundedCount")).toContainText("2");
  await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
  await clickButton(page, "Activity");
  await expect(page.getByText(/ by Sample /)).toHaveText([
    "Refunded by Sample Admin",
    "Refunded by Sample Admin",
    "Ticket issued by Sample Admin",
    "Checked in by Sample Staff",
  ]);
});

test("a refund that keeps failing shows in the Console and can be sent again", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  const eventId = (await insertEvent(server)).id;
  const checkout = await completePurchase(await server.signInAs("student"), {
    kind: "ticket",
    eventId,
  });
  server.paymentGateway.interceptors.refundPayment = GATEWAY_FAULTS.error;
  await staff.callRoute(ticketSalesRoutes.refund, { params: { id: checkout.ticketIds[0]! } });
  await server.waitForQueuedJobs();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await server.advanceClock(3600);

  const { page } = await openApp({ user: staff, path: "/console" });
  await clickButton(page, "See the refunds");
  await expect(page.getByText(/^Failed \d+ times since/)).toBeVisible();
  await expectAccessible(page);
  delete server.paymentGateway.interceptors.refundPayment;
  await clickButton(page, "Try again now");
  await expect(page.getByText("No failing refund")).toBeVisible();
  expect(await readPayment(server, checkout)).toMatchObject({ refundedAmount: 800 });
});
