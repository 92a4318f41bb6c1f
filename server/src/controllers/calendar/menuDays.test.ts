import { menuDayRoutes } from "@foyer/contract/menuDays";
import { beforeEach, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { createMenu, MENU } from "../../../../test/support/calendarFixtures.ts";
import { menuDays } from "../../models/menuDays.ts";

const server = setUpTestServer();

beforeEach(async () => {
  await server.database.delete(menuDays);
});

it("lets staff write a menu and a student only read it", async () => {
  const [staff, student] = [await server.signInAs("staff"), await server.signInAs("student")];
  const params = { id: (await createMenu(staff)).id };
  await staff.callRoute(menuDayRoutes.update, { params, body: { dinner: ["Soup"] } });
  expect(await student.callRoute(menuDayRoutes.get, { params })).toEqual({
    ...params,
    ...MENU,
    dinner: ["Soup"],
  });

  await expectApiError(student.sendRequest(menuDayRoutes.create, { body: MENU }), "forbidden");
  await expectApiError(student.sendRequest(menuDayRoutes.delete, { params }), "forbidden");
  await staff.callRoute(menuDayRoutes.delete, { params });
  expect((await student.callRoute(menuDayRoutes.list)).items).toEqual([]);
});

it("allows one menu per date and venue, whatever the case and spacing", async () => {
  const staff = await server.signInAs("staff");
  await createMenu(staff);
  const params = { id: (await createMenu(staff, { venue: "Café" })).id };
  const body = { ...MENU, venue: " campus  RESTAURANT " };
  await expectApiError(staff.sendRequest(menuDayRoutes.create, { body }), "menu_day_exists");
  await expectApiError(
    staff.sendRequest(menuDayRoutes.update, { params, body }),
    "menu_day_exists",
  );
});

it("refuses an update that leaves no dish", async () => {
  const staff = await server.signInAs("staff");
  const params = { id: (await createMenu(staff)).id };
  await expectApiError(
    staff.sendRequest(menuDayRoutes.update, { params, body: { lunch: [] } }),
    "menu_day_empty",
  );
  expect(await staff.callRoute(menuDayRoutes.get, { params })).toMatchObject(MENU);
});

it("pages upcoming menus forwards and past menus backwards", async () => {
  const staff = await server.signInAs("staff");
  for (const year of [2101, 2001, 2100, 2002]) await createMenu(staff, { date: `${year}-01-01` });

  async function listYears(period: "upcoming" | "past") {
    const first = await staff.callRoute(menuDayRoutes.list, { query: { period, limit: 1 } });
    const rest = await staff.callRoute(menuDayRoutes.list, {
      query: { period, cursor: first.nextCursor! },
    });
    return [...first.items, ...rest.items].map((menu) => menu.date.slice(0, 4));
  }
  expect(await listYears("upcoming")).toEqual(["2100", "2101"]);
  expect(await listYears("past")).toEqual(["2002", "2001"]);
});
