import { classSessionRoutes, MAX_WEEKLY_CLASSES_PER_USER } from "@foyer/contract/classSessions";
import { expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { createWeeklyClass, WEEKLY_CLASS } from "../../../../test/support/calendarFixtures.ts";
import { classSessions } from "../../models/classSessions.ts";

const server = setUpTestServer();

it("creates, changes, lists and deletes a class", async () => {
  const user = await server.createUser();
  const created = await createWeeklyClass(user, { start: "8:30", end: "10:00:00" });
  expect(created).toMatchObject({ ...WEEKLY_CLASS, start: "08:30", end: "10:00", userId: user.id });

  const params = { id: created.id };
  expect(await user.callRoute(classSessionRoutes.update, { params, body: {} })).toEqual(created);
  await user.callRoute(classSessionRoutes.update, { params, body: { title: "Algebra" } });
  expect((await user.callRoute(classSessionRoutes.list)).items).toEqual([
    { ...created, title: "Algebra" },
  ]);

  await user.callRoute(classSessionRoutes.delete, { params });
  await expectApiError(user.sendRequest(classSessionRoutes.get, { params }), "not_found");
});

it.each([
  [{ end: WEEKLY_CLASS.start }, "end"],
  [{ start: "23:00" }, "end"],
  [{ start: "25:00" }, "start"],
  [{ weekday: 8 }, "weekday"],
  [{ repeatFrom: "soon" }, "repeatFrom"],
  [{ repeatFrom: "2027-01-12", repeatUntil: "2027-01-17" }, "repeatUntil"],
])("refuses %j on create and on update, beside %s", async (changes, field) => {
  const user = await server.createUser();
  const created = await createWeeklyClass(user);
  const responses = [
    await user.sendRequest(classSessionRoutes.create, { body: { ...WEEKLY_CLASS, ...changes } }),
    await user.sendRequest(classSessionRoutes.update, {
      params: { id: created.id },
      body: changes,
    }),
  ];
  for (const response of responses) {
    expect(response.statusCode).toBe(400);
    expect(response.json().fields).toHaveProperty(field);
  }
  expect((await user.callRoute(classSessionRoutes.list)).items).toEqual([created]);
});

it("hides a class from everyone but its owner", async () => {
  const { id } = await createWeeklyClass(await server.createUser());
  const admin = await server.createUser("admin");
  const params = { id };
  await expectApiError(admin.sendRequest(classSessionRoutes.get, { params }), "not_found");
  await expectApiError(
    admin.sendRequest(classSessionRoutes.update, { params, body: {} }),
    "not_found",
  );
  await expectApiError(admin.sendRequest(classSessionRoutes.delete, { params }), "not_found");
  expect((await admin.callRoute(classSessionRoutes.list)).items).toEqual([]);
});

it("refuses a class past the limit per user", async () => {
  const user = await server.createUser();
  const rows = Array.from({ length: MAX_WEEKLY_CLASSES_PER_USER }, () => ({
    ...WEEKLY_CLASS,
    userId: user.id,
  }));
  await server.database.insert(classSessions).values(rows);
  await expectApiError(
    user.sendRequest(classSessionRoutes.create, { body: WEEKLY_CLASS }),
    "class_limit_reached",
  );
});
