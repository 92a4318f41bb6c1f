import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import type { SupportRequest } from "@foyer/contract/supportRequests";
import { beforeEach, expect, test } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { supportRequests } from "../../models/supportRequests.ts";
import { deleteUserSupportRequests } from "./supportRequests.ts";

const server = setUpTestServer();
let author: UserClient;
let staff: UserClient;
let params: SupportRequest;

beforeEach(async () => {
  await server.database.delete(supportRequests);
  author = await server.createUser();
  staff = await server.signInAs("staff");
  params = await author.callRoute(supportRequestRoutes.create, {
    body: { topic: "Rent", message: "My grant is late." },
  });
});

async function listRequestIds(user: UserClient, query = {}) {
  const page = await user.callRoute(supportRequestRoutes.list, { query });
  return page.items.map(({ id }) => id);
}

async function listAuthorMail() {
  await server.waitForQueuedJobs();
  return server.mailer.messages.filter(({ to }) => to === author.email);
}

test("returns a request to its author and to staff only", async () => {
  const editor = await server.signInAs("editor");
  expect(await listRequestIds(author)).toEqual([params.id]);
  expect(await listRequestIds(staff, { status: "open" })).toEqual([params.id]);
  expect(await listRequestIds(staff, { isOwn: true })).toEqual([]);
  expect(await listRequestIds(editor, { isOwn: false })).toEqual([]);
  await expectApiError(editor.sendRequest(supportRequestRoutes.get, { params }), "not_found");
  await expectApiError(
    author.sendRequest(supportRequestRoutes.update, { params, body: { answer: "Yes" } }),
    "forbidden",
  );
});

test("mails the author once for an answer, without quoting the request", async () => {
  const body = { answer: "The emergency fund can help." };
  await staff.callRoute(supportRequestRoutes.update, { params, body });
  await staff.callRoute(supportRequestRoutes.update, { params, body });
  expect(await author.callRoute(supportRequestRoutes.get, { params })).toMatchObject({
    ...body,
    status: "answered",
  });
  expect(await listRequestIds(staff, { status: "open" })).toEqual([]);

  expect(
    await staff.callRoute(supportRequestRoutes.update, { params, body: { status: "closed" } }),
  ).toMatchObject({ ...body, status: "closed" });
  const messages = await listAuthorMail();
  expect(messages).toMatchObject([{ subject: "The board answered your request" }]);
  expect(messages[0]?.text).not.toMatch(/Rent|grant|fund/);
});

test("mails the author when a request is closed without an answer", async () => {
  await expectApiError(
    staff.sendRequest(supportRequestRoutes.update, { params, body: { status: "answered" } }),
    "support_answer_missing",
  );
  await staff.callRoute(supportRequestRoutes.update, { params, body: { status: "closed" } });
  expect(await listAuthorMail()).toMatchObject([{ subject: "The board closed your request" }]);
});

test("deleteUserSupportRequests removes that user's requests only", async () => {
  const staffRequest = await staff.callRoute(supportRequestRoutes.create, { body: params });
  await deleteUserSupportRequests(server.database, author.id);
  expect(await listRequestIds(staff)).toEqual([staffRequest.id]);
});
