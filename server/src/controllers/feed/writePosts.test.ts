import { postRoutes } from "@foyer/contract/posts";
import { expect, test } from "vitest";
import { drawCoverImage } from "../../../../dev/server/sampleContent/images.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import { associations } from "../../models/associations.ts";

const server = setUpTestServer();

function createPost(client, body) {
  return client.callRoute(postRoutes.create, { body: { kind: "post", text: "Hello", ...body } });
}

test("lists pinned posts first, and repeats or skips none while new ones arrive", async () => {
  const staff = await server.signInAs("staff");
  await createPost(staff, { kind: "announcement", text: "pinned", pinned: true });
  for (const text of ["1", "2", "3", "4"]) await createPost(staff, { text });

  const texts = [];
  let cursor;
  do {
    const page = await staff.callRoute(postRoutes.list, { query: { limit: 2, cursor } });
    texts.push(...page.items.map((post) => post.text));
    await createPost(staff, { text: "newer" });
    cursor = page.nextCursor;
  } while (cursor);
  expect(texts).toEqual(["pinned", "4", "3", "2", "1"]);
});

test("an editor posts for their own association only", async () => {
  const editor = await server.signInAs("editor");
  const [other] = await server.database.insert(associations).values({ name: "Chess" }).returning();
  expect(await createPost(editor, {})).toMatchObject({
    associationName: "Photo Club",
    authorName: "Sample Editor",
    status: "visible",
  });

  const body = { kind: "post", text: "Hello" };
  await expectApiError(
    editor.sendRequest(postRoutes.create, { body: { ...body, associationId: other.id } }),
    "association_not_allowed",
  );
  const unassignedEditor = await server.createUser("editor", { associationIds: [] });
  await expectApiError(
    unassignedEditor.sendRequest(postRoutes.create, { body }),
    "association_not_allowed",
  );
});

test("only staff announce and pin", async () => {
  const editor = await server.signInAs("editor");
  for (const body of [{ kind: "announcement" }, { kind: "post", pinned: true }]) {
    await expectApiError(
      editor.sendRequest(postRoutes.create, { body: { text: "Hello", ...body } }),
      "announcement_staff_only",
    );
  }
  const request = { params: await createPost(editor, {}), body: { pinned: true } };
  await expectApiError(editor.sendRequest(postRoutes.update, request), "announcement_staff_only");
  const staff = await server.signInAs("staff");
  await staff.callRoute(postRoutes.update, request);
  expect((await editor.callRoute(postRoutes.get, { params: request.params })).pinned).toBe(true);
});

test("only the author edits a post, and another editor cannot delete it", async () => {
  const author = await server.signInAs("editor");
  const other = await server.createUser("editor");
  const params = await createPost(author, {});
  await expectApiError(
    other.sendRequest(postRoutes.update, { params, body: { text: "Changed" } }),
    "forbidden",
  );
  await expectApiError(other.sendRequest(postRoutes.delete, { params }), "forbidden");
  await author.callRoute(postRoutes.delete, { params });
  await expectApiError(author.sendRequest(postRoutes.get, { params }), "not_found");
});

test("keeps the order of images and accepts a post of images alone", async () => {
  const editor = await server.signInAs("editor");
  const imageFileIds = [];
  for (const hue of [10, 120, 240])
    imageFileIds.push(await editor.uploadFile(await drawCoverImage(hue, 64, 64)));
  const post = await createPost(editor, { text: "", imageFileIds });
  expect(post.imageUrls).toEqual(imageFileIds.map((fileId) => expect.stringContaining(fileId)));
});

const createOptions = (labels) => [...labels].map((label) => ({ label }));

test.each([
  ["text", { text: " \r\n " }],
  ["text", { text: "x".repeat(5001) }],
  ["imageFileIds", { imageFileIds: Array.from({ length: 5 }, () => crypto.randomUUID()) }],
  ["imageFileIds", { imageFileIds: [crypto.randomUUID()] }],
  ["pollOptions", { kind: "poll" }],
  ["pollOptions", { kind: "poll", pollOptions: createOptions("a") }],
  ["pollOptions", { kind: "poll", pollOptions: createOptions("abcdefg") }],
  ["pollOptions.2.label", { kind: "poll", pollOptions: createOptions("abA") }],
  [
    "pollClosesAt",
    { kind: "poll", pollOptions: createOptions("ab"), pollClosesAt: "2020-01-01T00:00:00Z" },
  ],
  ["kind", { pollOptions: createOptions("ab") }],
])("reports an error on %s (case %#)", async (field, body) => {
  const staff = await server.signInAs("staff");
  const response = await staff.sendRequest(postRoutes.create, {
    body: { kind: "post", text: "Hello", ...body },
  });
  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().fields)).toEqual([field]);
});
