import type { Locator, Page } from "@playwright/test";
import { createMenu, createWeeklyClass } from "../support/calendarFixtures.ts";
import { insertEvent } from "../support/checkoutFixtures.ts";
import { buildCalendar, buildClass, buildEvent } from "../support/icsFixtures.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { chooseFile } from "./support/fileChooser.ts";
import { expect, test } from "./support/fixtures.ts";

/** Friday in Paris, two days before its clocks go forward; still Thursday on the device. */
const NOW = Date.parse("2027-03-26T10:30:00+01:00");
const DEVICE = { timeZone: "Pacific/Honolulu", path: "/calendar" };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const getBox = async (locator: Locator) => (await locator.boundingBox())!;

async function swipeLeft(page: Page, pointerY: number) {
  await page.mouse.move(300, pointerY);
  await page.mouse.down();
  await page.mouse.move(120, pointerY, { steps: 8 });
  await page.mouse.up();
}

async function chooseTimetable(page: Page, text: string) {
  await chooseFile(
    getButton(page, "Choose an .ics file"),
    "timetable.ics",
    Buffer.from(text),
    "text/calendar",
  );
}

test.beforeEach(({ server }) => server.clock.advanceSeconds((NOW - Date.now()) / 1000));

test("merges the three sources in school time, and remembers the filters", async ({
  server,
  openApp,
}) => {
  const user = await server.signInAs("student");
  await createWeeklyClass(user, { weekday: 5 });
  await createWeeklyClass(user, { weekday: 5, title: "Physics", start: "10:00", end: "12:00" });
  await createMenu(await server.signInAs("staff"));
  await insertEvent(server, { startsAt: new Date("2027-03-26T21:00:00+01:00") });
  const { page, setOffline } = await openApp({ ...DEVICE, user });

  const maths = getButton(page, /^Maths.*09:00 – 11:00/);
  await expect(maths).toBeVisible();
  await expect(getButton(page, /^Friday 26 March.*Today, Events, Classes, Menus/)).toBeVisible();
  await expect(getButton(page, /^Winter Gala.*21:00 – 03:00/)).toBeVisible();
  await expect(page.getByText("Lentil dhal")).toBeVisible();
  await expectAccessible(page);

  await swipeLeft(page, 300);
  await expect(page.getByRole("heading", { name: "April 2027", exact: true })).toBeVisible();
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await getButton(page, /^Friday 2 April/).click();
  await expect(maths).toBeVisible();
  await getButton(page, "Go to today").click();

  await page.getByRole("tab", { name: "Day" }).click();
  const marker = await getBox(page.getByRole("img", { name: /Current time, 10:3/ }));
  const [mathsBox, physicsBox] = [await getBox(maths), await getBox(getButton(page, /^Physics/))];
  expect(physicsBox.x).toBeGreaterThanOrEqual(mathsBox.x + mathsBox.width);
  expect(marker.y + marker.height / 2).toBeGreaterThan(physicsBox.y);
  expect(marker.y + marker.height / 2).toBeLessThan(mathsBox.y + mathsBox.height);
  await expectAccessible(page);
  await getButton(page, "Menu: Campus Restaurant").click();
  await expect(page.getByRole("dialog").getByText("Apple crumble")).toBeVisible();
  await page.keyboard.press("Escape");

  await page.getByRole("checkbox", { name: "Classes" }).click();
  await expect(maths).toBeHidden();
  await setOffline(true);
  await page.clock.setSystemTime(NOW);
  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Classes" })).not.toBeChecked();
  await expect(getButton(page, /^Winter Gala/)).toBeVisible();
  await expect(maths).toBeHidden();
  await setOffline(false);

  await swipeLeft(page, 500);
  await expect(page.getByRole("heading", { name: "Saturday 27 March" })).toBeVisible();
  await getButton(page, /^Winter Gala, Fri 26 Mar.*21:00 – 03:00/).click();
  await expect(page.getByText("100 places left")).toBeVisible();
});

test("adds, edits and deletes a weekly class", async ({ openApp }) => {
  const { page } = await openApp({ ...DEVICE, user: "student" });
  await getButton(page, /^Monday 22 March/).click();
  await getButton(page, "Add classes").click();
  await getButton(page, "Add a weekly class").click();
  await expect(page.getByRole("radio", { name: "Monday" })).toBeChecked();
  await page.getByLabel("Title").fill("Algebra");
  await page.getByLabel("Start", { exact: true }).fill("14:00");
  await page.getByLabel("End", { exact: true }).fill("13:00");
  await page.getByLabel("Repeat until").fill("2027-03-29");
  await getButton(page, "Save").click();
  await expect(page.getByText("The end must be after the start")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("End", { exact: true }).fill("15:30");
  await getButton(page, "Save").click();

  const algebra = getButton(page, /^Algebra.*14:00 – 15:30/);
  await expect(algebra).toBeVisible();
  await getButton(page, /^Monday 29 March.*Classes/).click();
  await algebra.click();
  await page.getByLabel("Room").fill("C012");
  await getButton(page, "Save").click();
  await expect(algebra).toContainText("C012");

  await algebra.click();
  await expect(page.getByLabel("Room")).toHaveValue("C012");
  await page.getByLabel("Room").fill("Unsaved");
  await getButton(page, "Delete class").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Nothing planned")).toBeVisible();
  await expect(getButton(page, "Add classes")).toBeVisible();
});

test("previews, imports, updates and removes a timetable", async ({ openApp }) => {
  const buildTimetable = (start: string) =>
    buildCalendar(
      "X-WR-CALNAME:Year 2",
      buildClass("Optics", start, "UID:optics", "LOCATION:Lab 4", "RRULE:FREQ=WEEKLY;INTERVAL=2"),
      buildClass("Law", "20270316T080000", "STATUS:CANCELLED"),
      buildEvent("SUMMARY:Open day", "DTSTART;VALUE=DATE:20270320"),
    );
  const { page } = await openApp({ ...DEVICE, user: "student" });
  await getButton(page, "Add classes").click();
  await getButton(page, "Import a timetable").click();
  await chooseTimetable(page, "Name;Room\nOptics;Lab 4");
  await expect(page.getByText("This file is not a calendar")).toBeVisible();
  await expect(page.getByText("No timetable imported")).toBeVisible();

  await chooseTimetable(page, buildTimetable("20270315T080000"));
  const preview = page.getByRole("dialog", { name: "27 classes found" });
  await expect(preview).toContainText("1 all-day entry 1 cancelled entry");
  await expect(preview).toContainText("until 13 Mar 2028");
  await expectAccessible(page);
  await getButton(page, "Import").click();

  await chooseTimetable(page, buildTimetable("20270315T100000"));
  await expect(preview).toContainText("Updates “Year 2”");
  await getButton(page, "Update timetable").click();
  await getButton(page, "Back").click();
  const optics = getButton(page, /^Optics/);
  for (const date of [/^Monday 15 March/, /^Monday 29 March/]) {
    await getButton(page, date).click();
    await expect(optics).toContainText("10:00 – 11:00 · Lab 4");
  }

  await optics.click();
  await getButton(page, "Manage timetables").click();
  await getButton(page, "Remove Year 2").click();
  await getButton(page, "Remove").click();
  await expect(page.getByText("No timetable imported")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText("Nothing planned")).toBeVisible();
});

test("lets staff enter, correct and delete a menu in the Console", async ({ server, openApp }) => {
  await createMenu(await server.signInAs("staff"));
  const { page } = await openApp({ ...DEVICE, user: "staff", path: "/console" });
  await getButton(page, "Cafeteria menus").click();
  await getButton(page, "New menu").click();
  await page.getByLabel("Venue").fill("campus restaurant");
  await page.getByLabel("Dinner").fill("- Leek soup\n\n Chicken, rice \n");
  await getButton(page, "Save").click();
  await expect(page.getByText("This venue already has a menu for that day")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Venue").fill("Library Café");
  await getButton(page, "Save").click();

  await getButton(page, /Friday 26 March.*Library Café/).click();
  await expect(page.getByLabel("Dinner")).toHaveValue("Leek soup\nChicken, rice");
  await page.getByLabel("Lunch").fill("Falafel wrap");
  await getButton(page, "Save").click();
  await getButton(page, /Campus Restaurant/).click();
  await getButton(page, "Delete menu").click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, /Friday 26 March/)).toHaveText([/Falafel wrap/]);

  await page.goto("/calendar");
  await expect(page.getByRole("heading", { name: "Library Café" })).toBeVisible();
  await expect(page.getByText("Chicken, rice")).toBeVisible();
});
