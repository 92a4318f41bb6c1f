import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { Page } from "@playwright/test";
import { secondsInDay } from "date-fns/constants";
import { getRelativeDate } from "../../dev/server/sampleContent/sampleContext.ts";
import {
  drawLandscapeImage,
  generateMusicWav,
  generatePdf,
  TEST_VIDEO_ID,
} from "../support/mediaFixtures.ts";
import type { TestServer } from "../support/testServer.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { chooseFile } from "./support/fileChooser.ts";
import { expect, test } from "./support/fixtures.ts";

const CONSOLE_OPTIONS = { user: "staff", path: "/console/media" } as const;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

async function openNewForm(page: Page, typeName: string) {
  await getButton(page, "New publication").click();
  await page.getByRole("tab", { name: typeName }).click();
}

async function listPublishedItems(server: TestServer) {
  const student = await server.signInAs("student");
  return (await student.callRoute(mediaItemRoutes.list)).items;
}

async function expectLoadedImage(page: Page) {
  const image = page.locator('img[src*="/files/"]').filter({ visible: true }).last();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

test("publishes an article whose image outlives its signed URL", async ({ server, openApp }) => {
  const { page } = await openApp(CONSOLE_OPTIONS);
  await openNewForm(page, "Article");
  await getButton(page, "Publish").click();
  await expect(page.getByText("Fill in this field")).toHaveCount(2);

  await getInput(page, "Title").fill("Ski report");
  await getInput(page, "Text").pressSequentially("The ridge");
  await getButton(page, "Heading").click();
  await page.keyboard.type("\nIt was ");
  await getButton(page, "Bold").click();
  await page.keyboard.type("cold");
  await chooseFile(
    getButton(page, "Insert a picture"),
    "ridge.jpg",
    await drawLandscapeImage(200),
    "image/jpeg",
  );
  const expectedText = "## The ridge\nIt was **cold**\n\n![](image-1)";
  await expect(getInput(page, "Text")).toHaveValue(`${expectedText}\n\n`);
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Preview" }).click();
  await expect(page.getByRole("heading", { name: "The ridge" })).toBeVisible();
  await expectLoadedImage(page);
  await getButton(page, "Publish").click();
  await getButton(page, /Ski report/).click();
  await expect(getInput(page, "Text")).toHaveValue(expectedText);

  await server.advanceClock(30 * secondsInDay);
  const reader = await openApp({ user: "student", path: "/media" });
  await getButton(reader.page, /Ski report/).click();
  await expectLoadedImage(reader.page);
});

test("keeps an episode's draft through refused, cancelled and failed uploads and a restart", async ({
  server,
  openApp,
}) => {
  const { page } = await openApp(CONSOLE_OPTIONS);
  const audio = generateMusicWav(75);
  const chooseButton = getButton(page, "Choose a file");
  await openNewForm(page, "Podcast");
  await getInput(page, "Episode notes").fill("0:00 Opening\n0:30 Interview");

  await chooseFile(chooseButton, "empty.mp3", Buffer.alloc(0));
  await expect(page.getByText("This file is empty")).toBeVisible();

  await page.route(`${server.url}/media`, () => {}, { times: 1 });
  await chooseFile(chooseButton, "Gala_night.wav", audio);
  await getButton(page, "Cancel the upload").click();

  await page.route(`${server.url}/media`, (route) => route.abort(), { times: 1 });
  await chooseFile(chooseButton, "Gala_night.wav", audio);
  await getButton(page, "Retry").click();
  await expect(page.getByText(/^1:15 · /)).toBeVisible();
  await chooseFile(
    getButton(page, "Add a picture"),
    "cover.jpg",
    await drawLandscapeImage(20),
    "image/jpeg",
  );
  await expectLoadedImage(page);

  await page.goto(new URL(CONSOLE_OPTIONS.path, page.url()).href);
  await getButton(page, "New publication").click();
  await expect(page.getByText("Gala_night.wav")).toBeVisible();
  await expectLoadedImage(page);
  await expect(getInput(page, "Title")).toHaveValue("Gala night");
  await expectAccessible(page);
  await getButton(page, "Publish").click();
  await expect(getButton(page, /Gala night.*Podcast/)).toBeVisible();

  await getButton(page, "New publication").click();
  await expect(getInput(page, "Title")).toHaveValue("");
  await getInput(page, "Title").fill("Second draft");
  await getButton(page, "Discard the draft").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard the draft" }).click();
  await getButton(page, "New publication").click();
  await expect(getInput(page, "Title")).toHaveValue("");

  const listener = await openApp({ user: "student", path: "/media?type=podcast" });
  await getButton(listener.page, /^Gala night/).click();
  await expect(listener.page.getByText("Chapter 1: Opening")).toBeVisible();
});

test("publishes a featured magazine with its first page as the cover, then deletes it", async ({
  server,
  openApp,
}) => {
  const { page } = await openApp(CONSOLE_OPTIONS);
  await openNewForm(page, "Magazine");
  await getInput(page, "Title").fill("Winter issue");
  await chooseFile(getButton(page, "Choose a file"), "issue.pdf", generateMusicWav(1));
  await expect(page.getByText("Choose a PDF file")).toBeVisible();
  await chooseFile(getButton(page, "Choose a file"), "issue.pdf", await generatePdf(5));
  await expectLoadedImage(page);

  await page.getByRole("tab", { name: "Video" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("switch", { name: "Featured" }).click();
  await getButton(page, "Publish").click();
  await getButton(page, /Winter issue.*Featured/).click();
  expect(await listPublishedItems(server)).toMatchObject([{ pageCount: 5, featured: true }]);

  await getButton(page, "Delete").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Nothing published yet")).toBeVisible();
});

test("schedules a video from a shared link", async ({ server, openApp }) => {
  const { page } = await openApp(CONSOLE_OPTIONS);
  await openNewForm(page, "Video");
  await getInput(page, "Title").fill("Aftermovie");
  await getInput(page, "YouTube link").fill("https://www.youtube.com/@union");
  await getButton(page, "Publish").click();
  await expect(page.getByText("Paste the link of a YouTube video")).toBeVisible();

  await getInput(page, "YouTube link").fill(` youtu.be/${TEST_VIDEO_ID}?si=abc `);
  await getInput(page, "Length in minutes").fill("4");
  await page.getByLabel("Publication, date").fill(getRelativeDate(server.context, 2));
  await page.getByLabel("Publication, time").fill("18:00");
  await getButton(page, "Schedule").click();
  await expect(getButton(page, /Aftermovie.*18:00.*Scheduled/)).toBeVisible();
  await expectAccessible(page);
  expect(await listPublishedItems(server)).toEqual([]);

  await server.advanceClock(3 * secondsInDay);
  expect(await listPublishedItems(server)).toMatchObject([
    { videoId: TEST_VIDEO_ID, durationSec: 240 },
  ]);
});
