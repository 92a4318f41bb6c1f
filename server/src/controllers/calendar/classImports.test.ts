import { calendarRoutes } from "@foyer/contract/calendar";
import { classImportRoutes, MAX_IMPORTS_PER_USER } from "@foyer/contract/classImports";
import { describe, expect, it } from "vitest";
import { parseIcsFile } from "../../../../client/src/services/icsImport.ts";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  buildCalendar,
  buildClass,
  buildLargeTimetable,
} from "../../../../test/support/icsFixtures.ts";

const server = setUpTestServer();

const FIRST_VERSION = { Maths: "11T08", Physics: "12T08", English: "13T08", Sport: "14T08" };
const SECOND_VERSION = { Maths: "11T08", Physics: "12T14", English: "13T08", Law: "15T08" };

const parseText = (text: string) => parseIcsFile(text, "Europe/Paris");

/** `startsByTitle` holds `DDTHH` in January 2027, UTC. */
function buildTimetable(
  startsByTitle: Record<string, string>,
  { name = "", getUid = (title: string, _index: number) => title } = {},
) {
  const events = Object.entries(startsByTitle).map(([title, start], index) =>
    buildClass(title, `202701${start}0000Z`, `UID:${getUid(title, index)}`),
  );
  return buildCalendar(`X-WR-CALNAME:${name}`, ...events);
}

function importText(user: UserClient, text: string, isSeparate = false) {
  return user.callRoute(classImportRoutes.create, { body: { ...parseText(text), isSeparate } });
}

async function listItems(user: UserClient) {
  return (
    await user.callRoute(calendarRoutes.list, { query: { from: "2027-01-01", to: "2028-01-01" } })
  ).items;
}

async function listStarts(user: UserClient) {
  return (await listItems(user)).map((item) => [item.title, item.startsAt.slice(8, 13)]);
}

describe.each([
  ["stable", (title: string) => title],
  ["regenerated", () => crypto.randomUUID()],
  ["sequential", (_title: string, index: number) => `${index}@default`],
  ["no", () => ""],
])("with %s UIDs", (_kind, getUid) => {
  it.each(["", "Year 2"])(
    "applies moved, removed and added sessions (calendarName=%j)",
    async (name) => {
      const user = await server.createUser();
      const { id } = await importText(user, buildTimetable(FIRST_VERSION, { name, getUid }));
      const result = await importText(user, buildTimetable(SECOND_VERSION, { name, getUid }));
      expect(result).toEqual({ id, sessionCount: 4, isUpdate: true });
      expect(await listStarts(user)).toEqual(Object.entries(SECOND_VERSION));
    },
  );

  it("keeps two different timetables that have the same calendarName", async () => {
    const user = await server.createUser();
    await importText(user, buildTimetable(FIRST_VERSION, { name: "Calendar", getUid }));
    await importText(
      user,
      buildTimetable({ Judo: "11T08", Choir: "12T18" }, { name: "Calendar", getUid }),
    );
    expect(await listStarts(user)).toHaveLength(6);
  });
});

it("follows a UID through a change of both title and week", async () => {
  const user = await server.createUser();
  const options = { getUid: () => "course-a" };
  await importText(user, buildTimetable({ Maths: "11T08" }, options));
  await importText(user, buildTimetable({ Algebra: "26T10" }, options));
  expect(await listStarts(user)).toEqual([["Algebra", "26T10"]]);
});

it("keeps the timetables of two groups, and lists their common lecture once", async () => {
  const user = await server.createUser();
  await importText(user, buildTimetable({ Lecture: "11T08", Lab: "12T08" }, { name: "Group A" }));
  await importText(user, buildTimetable({ Lecture: "11T08", Lab: "13T08" }, { name: "Group B" }));
  expect(await listStarts(user)).toEqual([
    ["Lecture", "11T08"],
    ["Lab", "12T08"],
    ["Lab", "13T08"],
  ]);
});

it("stores one import when the same file is sent concurrently", async () => {
  const user = await server.createUser();
  await Promise.all(
    Array.from({ length: 6 }, () => importText(user, buildTimetable(FIRST_VERSION))),
  );
  expect((await user.callRoute(classImportRoutes.list)).items).toHaveLength(1);
});

it("changes nothing on a preview or on a file with no class", async () => {
  const user = await server.createUser();
  const { id } = await importText(user, buildTimetable(FIRST_VERSION));
  const preview = await user.callRoute(classImportRoutes.preview, {
    body: parseText(buildTimetable(SECOND_VERSION)),
  });
  expect(preview.replacedImport).toMatchObject({ id, sessionCount: 4 });
  expect(await importText(user, buildTimetable({}))).toMatchObject({ id: null, sessionCount: 0 });
  expect(await listStarts(user)).toEqual(Object.entries(FIRST_VERSION));
});

it("removes one import as a whole, for its owner only", async () => {
  const [owner, otherUser] = [await server.createUser(), await server.createUser("admin")];
  const { id } = await importText(owner, buildTimetable(FIRST_VERSION));
  await importText(owner, buildTimetable({ Judo: "11T18" }));
  await importText(otherUser, buildTimetable(FIRST_VERSION));

  await expectApiError(
    otherUser.sendRequest(classImportRoutes.delete, { params: { id } }),
    "not_found",
  );
  await owner.callRoute(classImportRoutes.delete, { params: { id: id! } });
  expect(await listStarts(owner)).toEqual([["Judo", "11T18"]]);
  expect(await listStarts(otherUser)).toHaveLength(4);
});

describe("limits", () => {
  it("imports 5,000 sessions from a 5 MB file, twice", async () => {
    const user = await server.createUser();
    const text = buildLargeTimetable(5000);
    expect(Buffer.byteLength(text)).toBeGreaterThan(5_000_000);
    await importText(user, text);
    await importText(user, text);
    expect(await listItems(user)).toHaveLength(5000);
  });

  it("imports a 5 MB file whose text doubles in JSON", async () => {
    const events = Array.from({ length: 4800 }, () =>
      buildClass('"'.repeat(1000), "20270111T080000"),
    );
    expect(await importText(await server.createUser(), buildCalendar(...events))).toMatchObject({
      sessionCount: 4800,
    });
  });

  it("refuses more than 5,000 sessions, naming the limit", async () => {
    const user = await server.createUser();
    const { entries } = parseText(
      buildCalendar(buildClass("Maths", "20270111T080000", "RRULE:FREQ=DAILY;COUNT=2501")),
    );
    const request = user.sendRequest(classImportRoutes.create, {
      body: { entries: [...entries, ...entries] },
    });
    expect((await expectApiError(request, "validation_failed")).message).toContain("5,000");
  });

  it.each([
    ["entries", Array(500_000).fill(null)],
    ["sessions", [{ sessions: Array(500_000).fill({}) }]],
  ])("refuses an oversized %s array without validating its elements", async (_name, entries) => {
    const user = await server.createUser();
    const request = user.sendRequest(classImportRoutes.create, { body: { entries } });
    const { fields } = await expectApiError(request, "validation_failed");
    expect(fields).toEqual({ entries: "An import is limited to 5,000 classes" });
  });

  it("refuses a new import at the limit per user, but accepts an update", async () => {
    const user = await server.createUser();
    const text = buildTimetable(FIRST_VERSION);
    for (let count = 0; count < MAX_IMPORTS_PER_USER; count += 1)
      await importText(user, text, true);
    const body = parseText(buildTimetable({ Judo: "11T18" }));
    await expectApiError(
      user.sendRequest(classImportRoutes.create, { body }),
      "class_import_limit_reached",
    );
    expect(await importText(user, text)).toMatchObject({ isUpdate: true });
  });
});
