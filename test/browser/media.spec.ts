import {
  drawLandscapeImage,
  publishArticle,
  publishMagazine,
  publishPodcast,
  publishVideo,
  sendUpload,
  TEST_VIDEO_ID,
} from "../support/mediaFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getAudioState, recordAudioElements } from "./support/audio.ts";
import { mockYouTube } from "./support/embeddedServices.ts";
import { expect, test } from "./support/fixtures.ts";

/** Reads a copy, because Chromium warns about repeated readbacks of one canvas. */
function countColors(canvas) {
  const context = new OffscreenCanvas(canvas.width, canvas.height).getContext("2d");
  context.drawImage(canvas, 0, 0);
  return new Set(
    new Uint32Array(context.getImageData(0, 0, canvas.width, canvas.height).data.buffer),
  ).size;
}

async function expectDrawnPage(page, pageNumber) {
  const canvas = page.locator(`canvas[data-page-number="${pageNumber}"]`);
  await expect(canvas).toBeInViewport();
  await expect.poll(() => canvas.evaluate(countColors)).toBeGreaterThan(20);
}

function countStoredFiles(page) {
  return page.evaluate(async () => (await (await caches.open("foyer-downloads")).keys()).length);
}

test("an article is found without accents, renders Markdown, keeps HTML as text and opens offline", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  const image = (await sendUpload(staff, await drawLandscapeImage(200, 400, 300))).json();
  const body = `## Budget\n\n<b>raw</b> and [the report](https://union.school.example/report)\n\n![The lake](${image.url})\n\n> A quote\n\n- Drinks\n  1. Water\n\n| Item | Cost |\n| - | - |\n| Stage | 900 |`;
  await publishArticle(staff, { title: "Soirée d'été", body });
  await publishArticle(staff, { title: "Exams" });

  const { page, setOffline } = await openApp({ user: "student", path: "/media" });
  await page.getByRole("button", { name: "Search" }).click();
  await page.getByLabel("Search all media").fill("SOIREE");
  await expect(page.getByRole("button", { name: /^Exams/ })).toHaveCount(0);
  await page.getByRole("button", { name: /^Soirée d'été/ }).click();

  await expect(page.getByRole("heading", { name: "Budget" })).toBeVisible();
  for (const text of ["<b>raw</b>", "A quote", "1.Water", "Stage"])
    await expect(page.getByText(text)).toBeVisible();
  await expect
    .poll(() => page.locator(`img[src*="${image.id}"]`).evaluate((element) => element.naturalWidth))
    .toBe(400);
  await expectAccessible(page);

  await page
    .context()
    .route("https://union.school.example/**", (route) => route.fulfill({ body: "Report" }));
  const popup = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "the report" }).click();
  await expect(await popup).toHaveURL("https://union.school.example/report");

  await setOffline(true);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Budget" })).toBeVisible();
});

test("a magazine offers Retry, draws its pages, zooms and reopens at the last page", async ({
  server,
  openApp,
}) => {
  await publishMagazine(await server.signInAs("staff"), { title: "Winter issue", pageCount: 12 });
  const { page } = await openApp({ user: "student", path: "/media?type=magazine" });
  await page.route("**/document.pdf?*", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: /^Winter issue.*12 pages/ }).click();
  await page.getByRole("button", { name: "Retry" }).click();
  await expectDrawnPage(page, 1);
  await expectAccessible(page);

  await page.getByRole("button", { name: "1 / 12" }).click();
  await page.getByLabel("Page (1 to 12)").fill("9");
  await page.getByRole("button", { name: "Go", exact: true }).click();
  await expectDrawnPage(page, 9);
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect(page.locator('canvas[data-page-number="9"]')).toHaveCSS("width", "585px");

  await page.reload();
  await expectDrawnPage(page, 9);
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.locator('canvas[data-page-number="9"]')).toHaveCSS("width", "640px");
  await expect(page.getByText("9 / 12")).toBeVisible();
});

test("a video embeds its id, pauses the podcast, and offers the browser when it cannot play", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  await publishPodcast(staff, { featured: true });
  await publishVideo(staff, { title: "Gala aftermovie" });
  const { page, setOffline } = await openApp({
    user: "student",
    path: "/media?type=podcast",
    prepare: recordAudioElements,
  });
  await mockYouTube(page);

  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect.poll(async () => (await getAudioState(page)).currentTime).toBeGreaterThan(0);
  await page.getByRole("tab", { name: "Videos" }).click();
  await page.getByRole("button", { name: /^Gala aftermovie/ }).click();

  const embed = page.getByTitle("Gala aftermovie");
  await expect(embed).toHaveAttribute(
    "src",
    new RegExp(`^https://www.youtube.com/embed/${TEST_VIDEO_ID}\\?`),
  );
  const { width, height } = await embed.boundingBox();
  expect(width / height).toBeCloseTo(16 / 9, 1);
  await page.waitForFunction(() => window.playerEvents);
  expect((await getAudioState(page)).paused).toBe(false);
  await page.evaluate(() => window.playerEvents.onStateChange({ data: 1 }));
  expect((await getAudioState(page)).paused).toBe(true);

  await page.evaluate(() => window.playerEvents.onError({ data: 150 }));
  await expect(page.getByText("This video was removed or cannot be played")).toBeVisible();
  await setOffline(true);
  await page.reload();
  await expect(page.getByText("Videos need a connection")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open in the browser" })).toBeVisible();
});

test("complete downloads open after an offline cold start, and signing out removes them", async ({
  server,
  openApp,
}) => {
  const staff = await server.signInAs("staff");
  await publishPodcast(staff, { title: "Episode", durationSec: 30 });
  await publishMagazine(staff, { title: "Issue" });
  const { page, setOffline } = await openApp({
    user: "student",
    path: "/media?type=podcast",
    prepare: recordAudioElements,
  });
  const downloadButton = page.getByRole("button", { name: "Download Episode" });

  await page.route("**/audio.wav?*", () => {});
  await downloadButton.click();
  await page.getByRole("button", { name: "Cancel the download of Episode" }).click();
  await page.route("**/audio.wav?*", (route) =>
    route.fulfill({ body: "truncated", headers: { "access-control-allow-origin": "*" } }),
  );
  await downloadButton.click();
  await expect(page.getByText("The download failed")).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);

  await page.unroute("**/audio.wav?*");
  await downloadButton.click();
  await expect(page.getByRole("button", { name: "Delete the download of Episode" })).toBeVisible();
  await page.getByRole("tab", { name: "Magazine" }).click();
  await page.getByRole("button", { name: "Download Issue" }).click();
  await expect(page.getByRole("button", { name: "Delete the download of Issue" })).toBeVisible();
  await page.getByRole("button", { name: "Downloads" }).click();
  await expect(page).toHaveURL(/downloads/);

  await setOffline(true);
  await page.reload();
  await expect(page.getByText(/[\d.]+\s[kKM]B used on this device/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Issue/ }).click();
  await expectDrawnPage(page, 1);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: /^Episode/ }).click();
  await expect.poll(async () => (await getAudioState(page)).currentTime).toBeGreaterThan(0.5);
  expect((await getAudioState(page)).src).toMatch(/^blob:/);
  await page.getByRole("button", { name: "Close", exact: true }).click();

  await page.getByRole("button", { name: "Delete the download of Issue" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  await setOffline(false);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  expect((await getAudioState(page)).paused).toBe(true);
});
