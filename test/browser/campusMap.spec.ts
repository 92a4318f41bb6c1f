import type { Page } from "@playwright/test";
import { createHubEntry } from "../support/hubFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { mockTiles, TILE_URL_PATTERN } from "./support/embeddedServices.ts";
import { expect, test } from "./support/fixtures.ts";

async function expectLibrarySheet(page: Page, buttonName: RegExp) {
  await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByRole("dialog", { name: "Library" })).toContainText("Open late.");
  await page.getByRole("button", { name: "Close" }).click();
}

test.beforeEach(async ({ server }) => {
  const staff = await server.signInAs("staff");
  await createHubEntry(staff, {
    section: "place",
    title: "Library",
    body: "Open late.",
    lat: 45.785,
    lng: 4.871,
  });
  await createHubEntry(staff, { section: "place", title: "Gym", lat: 45.78, lng: 4.879 });
});

test("lists the buildings when no token is set", async ({ openApp }) => {
  const { page } = await openApp({ user: "student", path: "/hub/map" });
  await expectLibrarySheet(page, /Library.*Open late/);
  await expect(page.getByRole("button", { name: "Show my position" })).toBeHidden();
});

test.describe("with a Mapbox token", () => {
  test.use({ serverOptions: { environment: { MAPBOX_ACCESS_TOKEN: "pk.test" } } });

  test("shows the pins with location refused, and the position once it is granted", async ({
    openApp,
  }) => {
    const { page } = await openApp({
      user: "student",
      path: "/hub/map",
      permissions: [],
      prepare: mockTiles,
    });
    await page.getByRole("button", { name: "Show my position" }).click();
    await expect(page.getByText("Location access is off")).toBeVisible();
    await expect(page.getByRole("button", { name: "Gym" })).toBeInViewport();
    await expectAccessible(page);
    await expectLibrarySheet(page, /^Library$/);

    await page.context().grantPermissions(["geolocation"]);
    await page.context().setGeolocation({ latitude: 45.75, longitude: 4.83 });
    await page.getByRole("button", { name: "Show my position" }).click();
    await expect(page.getByRole("img", { name: "Your position" })).toBeInViewport();
    await expect(page.getByRole("button", { name: "Gym" })).not.toBeInViewport();
    await page.getByRole("button", { name: "Show the campus" }).click();
    await expect(page.getByRole("button", { name: "Gym" })).toBeInViewport();
  });

  test("falls back to the list when tiles fail, and shows the map after Retry", async ({
    openApp,
  }) => {
    const { page } = await openApp({
      user: "student",
      path: "/hub/map",
      prepare: (newPage) => newPage.route(TILE_URL_PATTERN, (route) => route.abort()),
    });
    await expect(page.getByText("The map could not be loaded")).toBeVisible();
    await expectLibrarySheet(page, /Library.*Open late/);

    await mockTiles(page);
    await page.getByRole("button", { name: "Retry" }).click();
    await expectLibrarySheet(page, /^Library$/);
  });
});
