import { publishPodcast } from "../support/mediaFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getAudioState, recordAudioElements } from "./support/audio.ts";
import { expect, test } from "./support/fixtures.ts";

const SECONDS_PER_DAY = 86_400;

async function openEpisodeList(server, openApp) {
  await publishPodcast(await server.signInAs("staff"), {
    title: "A term abroad",
    durationSec: 120,
    body: "Paperwork and rent.\n\n00:00 Intro\n01:00 Finding a room\n01:57 Goodbye",
  });
  const app = await openApp({
    user: "student",
    path: "/media?type=podcast",
    prepare: recordAudioElements,
  });
  const row = app.page.getByRole("button", { name: /^A term abroad/ });
  await expect(row).toContainText("2 min");
  return { ...app, row };
}

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function expectPlayingPast(page, positionSec) {
  await expect
    .poll(async () => (await getAudioState(page))?.currentTime)
    .toBeGreaterThan(positionSec);
  expect((await getAudioState(page)).paused).toBe(false);
}

test("an episode plays on through navigation, resumes after a reload and restarts once finished", async ({
  server,
  openApp,
}) => {
  const { page, row } = await openEpisodeList(server, openApp);
  const position = page.getByTestId("playback-position");
  await row.click();
  await expectPlayingPast(page, 1);
  await expect(page.getByText("Chapter 1: Intro")).toBeVisible();
  await expect(page.getByText("Paperwork and rent.")).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, "Pause");
  await pressButton(page, "Chapters");
  await pressButton(page, /Finding a room/);
  await pressButton(page, "Back 10 seconds");
  await expect(position).toHaveText("0:50");
  await pressButton(page, "Forward 30 seconds");
  await expect(position).toHaveText("1:20");
  const slider = page.getByRole("slider", { name: "Position" });
  await slider.click({ position: { x: (await slider.boundingBox()).width * 0.3, y: 20 } });
  await expect(position).toHaveText(/0:3\d/);
  await pressButton(page, /^Speed/);
  await pressButton(page, "1.25×");
  await pressButton(page, "Play");

  await pressButton(page, "Close");
  await expect(row).toContainText("left");
  await pressButton(page, "Back");
  await page.getByRole("tab", { name: "Events" }).click();
  await expectPlayingPast(page, (await getAudioState(page)).currentTime + 1);
  const { currentTime } = await getAudioState(page);

  await page.reload();
  await pressButton(page, "Play");
  await expectPlayingPast(page, currentTime);
  const resumed = await getAudioState(page);
  expect(resumed.firstPlayedSec).toBeGreaterThan(currentTime - 2);
  expect(resumed.playbackRate).toBe(1.25);

  await pressButton(page, /^Open the player/);
  await pressButton(page, "Chapters");
  await pressButton(page, /Goodbye/);
  await expect(position).toHaveText("0:00");
  await pressButton(page, "Close");
  await expect(page.getByTestId("mini-player")).toContainText("Played");
  await pressButton(page, "Play");
  await expectPlayingPast(page, 0.5);
  expect((await getAudioState(page)).firstPlayedSec).toBe(0);
});

test("playback goes on from the same second after a lost connection and an expired URL", async ({
  server,
  openApp,
}) => {
  const { page, row, setOffline } = await openEpisodeList(server, openApp);
  await row.click();
  await expectPlayingPast(page, 0.5);
  await pressButton(page, "Pause");
  await pressButton(page, "Chapters");
  await pressButton(page, /Finding a room/);

  await setOffline(true);
  server.clock.advanceSeconds(8 * SECONDS_PER_DAY);
  await page.reload();
  await pressButton(page, "Play");
  await expect(
    page.getByRole("status").filter({ hasText: "Waiting for a connection" }),
  ).toBeVisible();
  await setOffline(false);
  await expectPlayingPast(page, 60.5);
  expect((await getAudioState(page)).firstPlayedSec).toBe(60);
});

test("the sleep timer is in view on a small phone, counts down and pauses the episode", async ({
  server,
  openApp,
}) => {
  const { page, row } = await openEpisodeList(server, openApp);
  await row.click();
  await expectPlayingPast(page, 0.5);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole("button", { name: "Sleep timer" })).toBeInViewport({ ratio: 1 });
  await pressButton(page, "Sleep timer");
  await pressButton(page, "5 min");
  await expect(page.getByRole("button", { name: "Sleep timer" })).toContainText(/4:5\d/);
  await page.evaluate(() => {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + 5 * 60_000;
  });
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
  expect((await getAudioState(page)).paused).toBe(true);
});
