import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import { createHubEntry, HOUSING_LISTING } from "../support/hubFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { expect, test } from "./support/fixtures.ts";

test("staff create a building from pasted coordinates, edit it and delete it", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  const { page } = await openApp({ user: staff, path: "/console" });
  await page.getByRole("button", { name: "Buildings" }).click();
  await page.getByRole("button", { name: "New building" }).click();
  await page.getByLabel("Title").fill("Library");
  await page.getByLabel("Coordinates").fill("45,78,4");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("These commas can be read in several ways")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Coordinates").fill("45,78 4,87");
  await page.getByRole("button", { name: "Save" }).click();

  await page.getByRole("button", { name: "Library" }).click();
  await expect(page.getByLabel("Coordinates")).toHaveValue("45.78, 4.87");
  await page.getByRole("switch", { name: "Featured" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: /Library.*Featured/ }).click();
  expect((await staff.callRoute(hubEntryRoutes.list)).items).toMatchObject([
    { section: "place", lat: 45.78, lng: 4.87, featured: true },
  ]);

  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Nothing here yet")).toBeVisible();
});

test("an edit form starts from the saved entry and keeps a concurrent change of another field", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  const params = await createHubEntry(staff, HOUSING_LISTING);
  const { page } = await openApp({ user: staff, path: `/hub/entries/${params.id}` });
  await expect(page.getByText(HOUSING_LISTING.body)).toBeVisible();
  await staff.callRoute(hubEntryRoutes.update, { params, body: { body: "Unfurnished." } });

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Console" }).click();
  await page.getByRole("button", { name: "Housing" }).click();
  await page.getByRole("button", { name: HOUSING_LISTING.title }).click();
  const descriptionInput = page.getByLabel("Description");
  await expect(descriptionInput).toHaveValue("Unfurnished.");

  await staff.callRoute(hubEntryRoutes.update, { params, body: { rent: 50_000 } });
  const body = "Bright.\n".repeat(9).trim();
  await descriptionInput.fill(body);
  expect(await descriptionInput.evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(
    0,
  );
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /€500\.00/ })).toBeVisible();
  expect(await staff.callRoute(hubEntryRoutes.get, { params })).toMatchObject({
    body,
    rent: 50_000,
  });
});

test("staff create a listing, a partner and a help topic", async ({ server, openApp }) => {
  const staff = await server.signInAs("staff");
  const { page } = await openApp({ user: staff, path: "/console" });
  await page.getByRole("button", { name: "Housing" }).click();
  await page.getByRole("button", { name: "New listing" }).click();
  await page.getByLabel("Title").fill("Attic room");
  await page.getByLabel("Monthly rent").fill("395,50");
  await page.getByLabel("Contact e-mail").fill("the owner");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter a valid e-mail address")).toBeVisible();
  await page.getByLabel("Contact e-mail").fill(" owner@rentals.example ");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /Attic room.*€395\.50/ })).toBeVisible();

  for (const [sectionLabel, title] of [
    ["Partners", "Cinema"],
    ["Help topics", "Money worries"],
  ] as const) {
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: sectionLabel }).click();
    await page.getByRole("button", { name: /^New / }).click();
    await page.getByLabel("Title").fill(title);
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("button", { name: title })).toBeVisible();
  }
  expect((await staff.callRoute(hubEntryRoutes.list)).items).toMatchObject([
    { section: "support" },
    { section: "partner" },
    { section: "housing", rent: 39_550, contact: "owner@rentals.example" },
  ]);
});
