import { reportRoutes } from "@foyer/contract/reports";
import { createHubEntry, createPartnerCoupon, HOUSING_LISTING } from "../support/hubFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";

test("a student opens a featured listing, writes to its contact and reports it", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  await createHubEntry(staff, HOUSING_LISTING);
  await createHubEntry(staff, { ...HOUSING_LISTING, title: "Attic room", featured: true });
  await createHubEntry(staff, {
    section: "place",
    title: "Library",
    body: "Open late.",
    featured: true,
  });
  const { page } = await openApp({ user: "student", path: "/hub" });

  await page.getByRole("button", { name: "Library" }).click();
  await expect(page.getByRole("dialog", { name: "Library" })).toContainText("Open late.");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: HOUSING_LISTING.title })).toBeHidden();
  await expectAccessible(page);

  await page.getByRole("button", { name: /Attic room.*€480\.00 a month/ }).click();
  await page.getByRole("button", { name: "Write to the contact" }).click();
  await page.getByLabel("Your message").fill("Is it free in May?");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Message sent")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(HOUSING_LISTING.contact);
  await server.waitForQueuedJobs();
  expect(server.mailer.messages).toMatchObject([
    { to: HOUSING_LISTING.contact, replyTo: "student@school.example" },
  ]);

  await page.getByRole("button", { name: "Report" }).click();
  await page.getByLabel("Reason").fill("Already rented");
  await page.getByRole("button", { name: "Send the report" }).click();
  await expect
    .poll(async () => (await staff.sendRequest(reportRoutes.list)).body)
    .toContain("Already rented");
});

test("a partner's members-only coupon is shown to members only", async ({ server, openApp }) => {
  const staff = await server.signInAs("staff");
  const partner = await createHubEntry(staff, {
    section: "partner",
    title: "Cinema",
    body: "€5 seats.",
  });
  await createPartnerCoupon(staff, { partnerId: partner.id, code: "CINEMA10", membersOnly: true });

  for (const user of ["member", "student"] as const) {
    const { page } = await openApp({ user, path: "/hub/partners" });
    await page.getByRole("button", { name: "Cinema" }).click();
    await expect(page.getByRole("heading", { name: "Cinema" })).toBeVisible();
    await expect(page.getByRole("button", { name: "CINEMA10" })).toHaveCount(
      user === "member" ? 1 : 0,
    );
    await expectAccessible(page);
  }
});

test("a student asks the board, and staff answer and close the request", async ({
  server,
  openApp,
}) => {
  await createHubEntry(await server.signInAs("staff"), {
    section: "support",
    title: "Money worries",
  });
  const { page } = await openApp({ user: "student", path: "/hub/support" });
  await expect(page.getByRole("button", { name: "Money worries" })).toBeVisible();
  await page.getByRole("button", { name: "Ask the board" }).click();
  await page.getByLabel("Topic").fill("Late grant");
  await page.getByLabel("Message").fill("I cannot pay my rent this month.");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Waiting for the board")).toBeVisible();

  const { page: staffPage } = await openApp({ user: "staff", path: "/console" });
  await staffPage.getByRole("button", { name: "Support requests" }).click();
  await staffPage.getByRole("button", { name: "Late grant" }).click();
  await staffPage.getByRole("button", { name: "Answer" }).click();
  await staffPage.getByLabel("Your answer").fill("The emergency fund can help.");
  await staffPage.getByRole("button", { name: "Send" }).click();
  await staffPage.getByRole("button", { name: "Close the request" }).click();
  await staffPage
    .getByRole("alertdialog")
    .getByRole("button", { name: "Close the request" })
    .click();
  await expect(staffPage.getByText("No requests here")).toBeVisible();
  await server.waitForQueuedJobs();
  expect(server.mailer.messages).toMatchObject([{ to: "student@school.example" }]);

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /Late grant.*Closed/ }).click();
  await expect(page.getByText("The emergency fund can help.")).toBeVisible();
  await expectAccessible(page);
});
