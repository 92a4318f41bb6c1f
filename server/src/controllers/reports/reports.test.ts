import { accountRoutes } from "@foyer/contract/account";
import { postRoutes } from "@foyer/contract/posts";
import { reportRoutes } from "@foyer/contract/reports";
import { addDays } from "date-fns/addDays";
import { expect, test } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";

const server = setUpTestServer();

async function createTarget(path, body) {
  const staff = await server.signInAs("staff");
  const response = await staff.sendRequest({ method: "POST", path }, { body });
  expect(response.statusCode, response.body).toBe(200);
  return { staff, targetId: response.json().id };
}

const createPost = () => createTarget("/posts", { kind: "post", text: "Cheap essays" });
const createReporters = (length) => Promise.all(Array.from({ length }, () => server.createUser()));

function sendReport(reporter, targetId, targetType = "post") {
  return reporter.sendRequest(reportRoutes.create, {
    body: { targetType, targetId, reason: "Spam" },
  });
}

async function isListed(client, targetId, path = "/posts") {
  const response = await client.sendRequest({ method: "GET", path });
  return response.json().items.some((item) => item.id === targetId);
}

async function listQueueEntries(staff, targetId, status) {
  const { items } = await staff.callRoute(reportRoutes.listQueue, { query: { status } });
  return items.filter((item) => item.targetId === targetId);
}

test("three concurrent reports hide a post and queue it once", async () => {
  const { staff, targetId } = await createPost();
  const reporters = await createReporters(3);
  await Promise.all(reporters.map((reporter) => sendReport(reporter, targetId)));

  expect(await isListed(staff, targetId)).toBe(false);
  await expectApiError(
    reporters[0].sendRequest(postRoutes.get, { params: { id: targetId } }),
    "not_found",
  );
  expect(await listQueueEntries(staff, targetId, "open")).toMatchObject([
    {
      reportCount: 3,
      reasons: ["Spam"],
      target: { text: "Cheap essays", authorName: "Sample Staff", isHidden: true },
    },
  ]);
  expect(await staff.callRoute(reportRoutes.countOpen)).toEqual({ count: 1 });
});

test("repeated reports by one user count once", async () => {
  const { targetId } = await createPost();
  const [first, second] = await createReporters(2);
  await sendReport(first, targetId);
  await sendReport(second, targetId);
  await expectApiError(sendReport(first, targetId), "already_reported");
  expect(await isListed(first, targetId)).toBe(true);
});

test("reports from the deleted accounts of one address do not hide a post", async () => {
  const { staff, targetId } = await createPost();
  for (let index = 0; index < 3; index++) {
    const reporter = await server.createUser("student", { email: "reporter@school.example" });
    expect((await sendReport(reporter, targetId)).statusCode).toBe(200);
    await reporter.callRoute(accountRoutes.delete, { body: { confirmation: "DELETE" } });
  }
  expect(await isListed(staff, targetId)).toBe(true);
});

test("the same users cannot hide a restored post again", async () => {
  const { staff, targetId } = await createPost();
  const reporters = await createReporters(3);
  for (const reporter of reporters) await sendReport(reporter, targetId);
  const [entry] = await listQueueEntries(staff, targetId, "open");
  await staff.callRoute(reportRoutes.review, { params: entry, body: { status: "dismissed" } });

  for (const reporter of reporters)
    await expectApiError(sendReport(reporter, targetId), "already_reported");
  await sendReport(await server.createUser(), targetId);
  expect(await isListed(reporters[0], targetId)).toBe(true);
  expect(await listQueueEntries(staff, targetId, "open")).toMatchObject([{ reportCount: 1 }]);
});

test.each([
  ["post", "/posts", { kind: "post", text: "Text" }, null],
  [
    "housing",
    "/hub-entries",
    {
      section: "housing",
      title: "Studio",
      body: "Text",
      rent: 40_000,
      contact: "owner@mail.example",
    },
    "Studio",
  ],
  [
    "carpool",
    "/carpools",
    { from: "Campus", to: "Annecy", seats: 2, departAt: addDays(new Date(), 2).toISOString() },
    "Campus → Annecy",
  ],
])("staff hide and restore a reported %s", async (targetType, path, body, expectedTitle) => {
  const { staff, targetId } = await createTarget(path, body);
  const reporter = await server.createUser();
  const params = (await sendReport(reporter, targetId, targetType)).json();

  await staff.callRoute(reportRoutes.review, { params, body: { status: "actioned" } });
  expect(await isListed(reporter, targetId, path)).toBe(false);
  expect(await listQueueEntries(staff, targetId, "open")).toEqual([]);
  expect(await listQueueEntries(staff, targetId, "actioned")).toMatchObject([
    { target: { title: expectedTitle } },
  ]);

  await staff.callRoute(reportRoutes.review, { params, body: { status: "dismissed" } });
  expect(await isListed(reporter, targetId, path)).toBe(true);
});

test("returns not_found when targetId is not of targetType", async () => {
  const { staff, targetId } = await createPost();
  await expectApiError(sendReport(staff, targetId, "carpool"), "not_found");
});
