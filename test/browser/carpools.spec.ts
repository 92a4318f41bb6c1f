import { carpoolRoutes } from "@foyer/contract/carpools";
import { reportRoutes } from "@foyer/contract/reports";
import type { Page } from "@playwright/test";
import { createCarpool } from "../support/hubFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";

async function confirmAction(page: Page, name: string) {
  await page.getByRole("button", { name }).click();
  await page.getByRole("alertdialog").getByRole("button", { name }).click();
}

test("a driver offers a ride, a rider joins and leaves it, and the driver cancels it", async ({
  server,
  openApp,
}) => {
  const rider = await server.signInAs("student");
  const { page: driverPage } = await openApp({
    user: "member",
    path: "/hub/carpools",
    timeZone: "Asia/Tokyo",
  });
  await driverPage.getByRole("button", { name: "New ride" }).click();
  await driverPage.getByLabel("From").fill("Campus");
  await driverPage.getByLabel("To", { exact: true }).fill("Annecy");
  await driverPage.getByLabel("Departure, date").fill("2020-06-12");
  await driverPage.getByLabel("Departure, time").fill("17:30");
  await driverPage.getByLabel("Seats offered").fill("1");
  await expect(driverPage.getByLabel("Departure, date")).toHaveValue("12/06/2020");
  await driverPage.getByRole("button", { name: "Publish" }).click();
  await expect(driverPage.getByText("Choose a departure in the future")).toBeVisible();
  await driverPage.getByLabel("Departure, date").fill("2099-06-12");
  await driverPage.getByRole("button", { name: "Publish" }).click();
  await expect(driverPage.getByRole("button", { name: "Cancel this ride" })).toBeVisible();
  const [params] = (await rider.callRoute(carpoolRoutes.list)).items;
  expect(params?.departAt).toBe("2099-06-12T15:30:00.000Z");

  const { page } = await openApp({ user: rider, path: "/hub/carpools" });
  await page.getByRole("button", { name: /Campus → Annecy.*1 seat left/ }).click();
  await page.getByRole("button", { name: "Join this ride" }).click();
  await expect(page.getByText("member@school.example")).toBeVisible();
  await expectAccessible(page);
  await confirmAction(page, "Leave this ride");
  await expect(page.getByRole("button", { name: "Join this ride" })).toBeEnabled();
  await expect(page.getByText("member@school.example")).toBeHidden();

  await rider.callRoute(carpoolRoutes.join, { params });
  await confirmAction(driverPage, "Cancel this ride");
  await expect
    .poll(() => server.mailer.messages)
    .toMatchObject([{ to: rider.email, subject: "Ride cancelled" }]);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("No rides offered yet")).toBeVisible();
  await page.getByRole("tab", { name: "My rides" }).click();
  await expect(page.getByRole("button", { name: /Annecy.*Cancelled/ })).toBeVisible();
  await expectAccessible(page);
});

test("a student answers a ride request and reports it", async ({ server, openApp }) => {
  const author = await server.signInAs("member");
  await createCarpool(author, { kind: "request" });
  const { page } = await openApp({ user: "student", path: "/hub/carpools" });
  await page.getByRole("tab", { name: "Requests" }).click();
  await page.getByRole("button", { name: "2 seats needed" }).click();
  await page.getByRole("button", { name: "Offer to drive" }).click();
  await expect(page.getByText(author.email)).toBeVisible();
  await expect
    .poll(() => server.mailer.messages)
    .toMatchObject([{ to: author.email, subject: "Someone can drive you" }]);

  await page.getByRole("button", { name: "Report" }).click();
  await page.getByLabel("Reason").fill("Asks for money");
  await page.getByRole("button", { name: "Send the report" }).click();
  const staff = await server.signInAs("staff");
  await expect
    .poll(async () => (await staff.sendRequest(reportRoutes.list)).body)
    .toContain("Asks for money");
});
