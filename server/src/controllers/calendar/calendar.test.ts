import { calendarRoutes } from "@foyer/contract/calendar";
import { expect, it } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { createMenu, createWeeklyClass, MENU } from "../../../../test/support/calendarFixtures.ts";
import { insertEvent } from "../../../../test/support/checkoutFixtures.ts";

const server = setUpTestServer();

async function listItems(user: UserClient, from: string, to: string) {
  return (await user.callRoute(calendarRoutes.list, { query: { from, to } })).items;
}

async function listStarts(user: UserClient, from: string, to: string) {
  return (await listItems(user, from, to)).map((item) => item.startsAt.slice(5, 16));
}

it("merges published events, the caller's classes and menus in order of startsAt", async () => {
  const [user, staff] = [await server.createUser(), await server.createUser("staff")];
  const startsAt = new Date("2027-01-11T07:00:00Z");
  const event = await insertEvent(server, { startsAt });
  await insertEvent(server, { startsAt, status: "draft" });
  await insertEvent(server, { startsAt, status: "cancelled" });
  await createWeeklyClass(user);
  await createWeeklyClass(staff);
  for (const date of ["2027-01-10", "2027-01-11", "2027-01-12"]) await createMenu(staff, { date });

  expect(await listItems(user, "2027-01-11", "2027-01-12")).toMatchObject([
    {
      source: "menu",
      title: MENU.venue,
      startsAt: "2027-01-10T23:00:00.000Z",
      meals: { lunch: MENU.lunch },
    },
    { source: "event", sourceId: event.id, room: event.place },
    {
      source: "class",
      room: "B204",
      startsAt: "2027-01-11T08:00:00.000Z",
      endsAt: "2027-01-11T10:00:00.000Z",
    },
  ]);
});

it("lists an event that runs past midnight on both days", async () => {
  const user = await server.createUser();
  await insertEvent(server, { startsAt: new Date("2026-01-31T21:00:00+01:00") });
  expect(await listStarts(user, "2026-01-31", "2026-02-01")).toEqual(["01-31T20:00"]);
  expect(await listStarts(user, "2026-02-01", "2026-02-02")).toEqual(["01-31T20:00"]);
  expect(await listStarts(user, "2026-02-02", "2026-03-01")).toEqual([]);
});

it("keeps a weekly class's wall-clock time across both daylight-saving changes", async () => {
  const user = await server.createUser();
  await createWeeklyClass(user, { weekday: 7, repeatUntil: "2027-12-31" });
  expect(await listStarts(user, "2027-03-21", "2027-04-05")).toEqual([
    "03-21T08:00",
    "03-28T07:00",
    "04-04T07:00",
  ]);
  expect(await listStarts(user, "2027-10-24", "2027-11-08")).toEqual([
    "10-24T07:00",
    "10-31T08:00",
    "11-07T08:00",
  ]);
});

it("repeats a class from repeatFrom to repeatUntil, both included", async () => {
  const user = await server.createUser();
  await createWeeklyClass(user, { repeatFrom: "2027-02-08", repeatUntil: "2027-02-15" });
  expect(await listStarts(user, "2027-02-01", "2028-02-02")).toEqual([
    "02-08T08:00",
    "02-15T08:00",
  ]);
});

it.each(["2027-01-01", "2028-01-03", "2027-02-30"])(
  "refuses from=2027-01-01 with to=%s",
  async (to) => {
    const user = await server.signInAs("student");
    await expectApiError(
      user.sendRequest(calendarRoutes.list, { query: { from: "2027-01-01", to } }),
      "validation_failed",
    );
  },
);
