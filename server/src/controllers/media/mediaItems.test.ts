import { randomUUID } from "node:crypto";
import { MAX_BODY_LENGTH, mediaItemRoutes } from "@foyer/contract/mediaItems";
import { secondsInDay } from "date-fns/constants";
import { beforeEach, describe, expect, it } from "vitest";
import type { UserClient } from "../../../../dev/server/apiClient.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  drawLandscapeImage,
  publishArticle,
  publishMagazine,
  publishPodcast,
  publishVideo,
  sendUpload,
  TEST_VIDEO_ID,
} from "../../../../test/support/mediaFixtures.ts";
import { mediaItems } from "../../models/mediaItems.ts";

const server = setUpTestServer();
const image = await drawLandscapeImage(200, 64, 36);
let staff: UserClient;
let student: UserClient;

beforeEach(async () => {
  await server.database.delete(mediaItems);
  staff = await server.signInAs("staff");
  student = await server.signInAs("student");
});

async function listTitles(query = {}) {
  const { items } = await student.callRoute(mediaItemRoutes.list, { query });
  return items.map((item) => item.title);
}

function updateItem({ id }, body) {
  return staff.callRoute(mediaItemRoutes.update, { params: { id }, body });
}

describe("POST /media-items", () => {
  it("derives each type's measures", async () => {
    expect(await publishArticle(staff, { body: "word ".repeat(1000) })).toMatchObject({
      readingMinutes: 5,
      featured: false,
      fileUrl: null,
    });
    expect(await publishPodcast(staff, { durationSec: 3, body: "Notes" })).toMatchObject({
      durationSec: 3,
      fileSize: 96_044,
      readingMinutes: null,
      coverUrl: null,
    });
    expect(await publishMagazine(staff, { pageCount: 4 })).toMatchObject({ pageCount: 4 });
    expect(await publishVideo(staff, { durationSec: 90 })).toMatchObject({
      videoId: TEST_VIDEO_ID,
      durationSec: 90,
    });
  });

  it.each([
    [{ type: "article", body: " \n" }, "body"],
    [{ type: "article", body: "a".repeat(MAX_BODY_LENGTH + 1) }, "body"],
    [{ type: "podcast" }, "fileId"],
    [{ type: "magazine" }, "fileId"],
    [{ type: "video" }, "videoUrl"],
    [{ type: "video", videoUrl: "https://vimeo.com/1" }, "videoUrl"],
  ])("reports invalid content beside its field (%#)", async (fields, field) => {
    const request = staff.sendRequest(mediaItemRoutes.create, { body: { title: "A", ...fields } });
    expect(Object.keys((await expectApiError(request, "validation_failed")).fields)).toEqual([
      field,
    ]);
  });

  it("refuses a file of another kind or an unknown file, and stores nothing", async () => {
    const fileId = await staff.uploadFile(image);
    const createItem = (fields) =>
      staff.sendRequest(mediaItemRoutes.create, { body: { title: "A", ...fields } });
    await expectApiError(createItem({ type: "podcast", fileId }), "audio_required");
    await expectApiError(createItem({ type: "magazine", fileId }), "pdf_required");
    await expectApiError(createItem({ type: "podcast", fileId: randomUUID() }), "upload_expired");
    expect(await listTitles()).toEqual([]);
  });

  it("re-signs an article's images after their URLs have expired, also through an edit", async () => {
    const { url } = (await sendUpload(staff, image)).json();
    const externalImage = "![Other](https://example.org/a.png?expires=1&signature=a)";
    const article = await publishArticle(staff, {
      body: `![Ridge](${url} "Title") ${externalImage}`,
    });
    await server.advanceClock(30 * secondsInDay);
    expect((await fetch(url)).status).toBe(403);
    await updateItem(article, { body: `${article.body} Edited.` });

    const { body } = await student.callRoute(mediaItemRoutes.get, { params: { id: article.id } });
    const [, freshUrl] = /^!\[Ridge\]\((\S+) "Title"\)/.exec(body!)!;
    expect((await fetch(freshUrl)).status).toBe(200);
    expect(body).toContain(`${externalImage} Edited.`);
  });
});

describe("PATCH and DELETE /media-items/:id", () => {
  it("changes only the fields that are sent", async () => {
    const video = await publishVideo(staff, { featured: true, body: "Notes", durationSec: 60 });
    expect(await updateItem(video, {})).toEqual(video);
    expect(await updateItem(video, { title: "New" })).toEqual({ ...video, title: "New" });
  });

  it("refuses to remove an item's content", async () => {
    const { id } = await publishPodcast(staff, { durationSec: 1 });
    await expectApiError(
      staff.sendRequest(mediaItemRoutes.update, { params: { id }, body: { fileId: null } }),
      "required",
    );
  });

  it("uses page 1 as a magazine's cover unless one is chosen", async () => {
    const magazine = await publishMagazine(staff, { pageCount: 1 });
    expect((await fetch(magazine.coverUrl!)).headers.get("content-type")).toBe("image/jpeg");
    const coverFileId = await staff.uploadFile(image);
    expect((await updateItem(magazine, { coverFileId })).coverUrl).toContain(coverFileId);
    expect((await updateItem(magazine, { coverFileId: null })).coverUrl).toContain(magazine.fileId);
  });

  it("lets only staff write, and returns not_found after a deletion", async () => {
    const params = { id: (await publishArticle(staff)).id };
    const editor = await server.signInAs("editor");
    for (const route of [mediaItemRoutes.create, mediaItemRoutes.update, mediaItemRoutes.delete]) {
      await expectApiError(editor.sendRequest(route, { params }), "forbidden");
    }
    await staff.callRoute(mediaItemRoutes.delete, { params });
    await expectApiError(student.sendRequest(mediaItemRoutes.get, { params }), "not_found");
    await expectApiError(staff.sendRequest(mediaItemRoutes.delete, { params }), "not_found");
  });
});

describe("GET /media-items", () => {
  it("returns thumbnails and no bodies", async () => {
    await publishArticle(staff, { coverFileId: await staff.uploadFile(image) });
    const { items } = await student.callRoute(mediaItemRoutes.list);
    expect(items[0]).not.toHaveProperty("body");
    expect(items[0].coverUrl).toContain("/thumbnail.webp?");
  });

  it("filters by type and featured, and pages newest first with or without a search", async () => {
    await publishArticle(staff, { title: "Item B", publishedAt: "2020-01-02T00:00:00Z" });
    await publishVideo(staff, { title: "Item C", publishedAt: "2020-01-03T00:00:00Z" });
    await publishArticle(staff, {
      title: "Item A",
      publishedAt: "2020-01-01T00:00:00Z",
      featured: true,
    });
    expect(await listTitles({ type: "article" })).toEqual(["Item B", "Item A"]);
    expect(await listTitles({ type: "video" })).toEqual(["Item C"]);
    expect(await listTitles({ featured: true })).toEqual(["Item A"]);
    expect(await listTitles({ type: "article", featured: false })).toEqual(["Item B"]);
    for (const query of [undefined, "item"]) {
      const { nextCursor } = await student.callRoute(mediaItemRoutes.list, {
        query: { limit: 1, query },
      });
      expect(await listTitles({ cursor: nextCursor, query })).toEqual(["Item B", "Item A"]);
    }
  });

  it("searches titles and bodies, ignoring case, accents, word order and URLs", async () => {
    const title = "L'été au Café";
    await publishArticle(staff, {
      title,
      body: "Un **cœur** de [Noël](https://example.org/hidden)",
    });
    await publishArticle(staff, { title: "100% winter" });
    for (const query of ["ETE", "café l’ete", "coeur noel"])
      expect(await listTitles({ query })).toEqual([title]);
    expect(await listTitles({ query: "%" })).toEqual(["100% winter"]);
    expect(await listTitles({ query: "hidden" })).toEqual([]);
  });
});
