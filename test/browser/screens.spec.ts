import type { Page, Request } from "@playwright/test";
import { loadSampleContent } from "../../dev/server/sampleContent/index.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { mockTiles, mockYouTube } from "./support/embeddedServices.ts";
import { test } from "./support/fakeCamera.ts";
import { expect } from "./support/fixtures.ts";
import type { AppOptions, OpenApp } from "./support/fixtures.ts";
import { createScreenPaths, readRegisteredScreenNames } from "./support/screenPaths.ts";

const TEST_TIMEOUT_MS = 900_000;

function trackPendingRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => {
    if (request.headers().authorization) pendingRequests.add(request);
  });
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));
  return pendingRequests;
}

/** Navigates through the history API, which is faster than a page load. */
function navigateToPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState({}, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

/** Runs in the page. Lists the text and controls that cross a side of the viewport. */
function findOverflowingElements() {
  function isInCarousel(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (overflowX === "auto" && overflowY === "hidden") || isInCarousel(element.parentElement);
  }
  return [...document.querySelectorAll("[dir], [role], input, textarea")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        !element.closest("[aria-hidden=true], .pigeon-overlays") &&
        !isInCarousel(element.parentElement)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function checkScreens(
  openApp: OpenApp,
  user: AppOptions["user"],
  paths: Record<string, string>,
) {
  const { page } = await openApp({
    user,
    language: "fr",
    viewport: { width: 320, height: 640 },
    permissions: ["camera"],
    prepare: (newPage) => Promise.all([mockTiles(newPage), mockYouTube(newPage)]),
  });
  const pendingRequests = trackPendingRequests(page);
  const body = page.locator("body");
  await expect(page.getByRole("heading").first()).toBeVisible();

  let previousSnapshot = "";
  for (const [name, path] of Object.entries(paths)) {
    await test.step(name, async () => {
      await navigateToPath(page, path);
      await expect.poll(() => body.ariaSnapshot()).not.toBe(previousSnapshot);
      await expect.poll(() => pendingRequests.size).toBe(0);
      // A list with a next page keeps a spinner under its last row.
      await expect(
        page.getByRole("progressbar", { name: "Chargement" }).first(),
      ).not.toBeInViewport();
      await expect(page.getByRole("button", { name: "Réessayer" })).toHaveCount(0);
      // The navigator replaces a path that matches no screen.
      await expect(page).toHaveURL(path);

      await expect.poll(() => page.evaluate(findOverflowingElements)).toEqual([]);
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
      previousSnapshot = await body.ariaSnapshot();
    });
  }
  await page.close();
}

// The `openApp` fixture fails the test on any console error or warning.
test("every registered screen passes axe in both themes and fits 320 points in French", async ({
  server,
  openApp,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  await loadSampleContent(server.app);
  const admin = await server.signInAs("admin");
  const newUser = await server.createUser("student", { displayName: "" });
  const sessions = [
    { paths: { SignIn: "/sign-in", SignInCode: `/sign-in/${admin.email}` } },
    { user: newUser, paths: { ProfileSetup: "/welcome" } },
    { user: admin, paths: await createScreenPaths(server, admin) },
  ];

  const screenNames = sessions.flatMap(({ paths }) => Object.keys(paths));
  expect(screenNames.sort()).toEqual(readRegisteredScreenNames().sort());
  for (const { user, paths } of sessions) await checkScreens(openApp, user, paths);
});
