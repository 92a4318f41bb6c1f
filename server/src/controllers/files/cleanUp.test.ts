import { randomUUID } from "node:crypto";
import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import { profileRoutes } from "@foyer/contract/profile";
import { secondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  drawLandscapeImage,
  listStoredFileIds,
  publishArticle,
  publishPodcast,
} from "../../../../test/support/mediaFixtures.ts";
import { runTransaction } from "../../database/connection.ts";
import { files } from "../../models/files.ts";
import { deleteUserUploads, UNREFERENCED_FILE_TTL_HOURS } from "./cleanUp.ts";
import { signImageUrl } from "./urls.ts";

const TTL_SECONDS = UNREFERENCED_FILE_TTL_HOURS * secondsInHour;

const server = setUpTestServer();
const image = await drawLandscapeImage(200, 64, 36);

describe("deleteExpiredUploads", () => {
  it("deletes an unreferenced upload only after the TTL", async () => {
    const student = await server.createUser();
    const photoFileId = await student.uploadFile(image);
    await server.advanceClock(TTL_SECONDS - secondsInHour);
    expect(await listStoredFileIds(server, "files")).toContain(photoFileId);

    await server.advanceClock(2 * secondsInHour);
    expect((await fetch(signImageUrl(server.context, photoFileId, "full"))).status).toBe(404);
    await expectApiError(
      student.sendRequest(profileRoutes.update, { body: { photoFileId } }),
      "upload_expired",
    );
  });

  it("keeps a file while any foreign key refers to it", async () => {
    const staff = await server.createUser("staff");
    const [photoFileId, coverFileId, bodyFileId] = await Promise.all(
      [1, 2, 3].map(() => staff.uploadFile(image)),
    );
    await staff.callRoute(profileRoutes.update, { body: { photoFileId } });
    const body = `![](${signImageUrl(server.context, bodyFileId, "full")})`;
    const article = await publishArticle(staff, { coverFileId, body });
    const episode = await publishPodcast(staff, { durationSec: 1 });
    await server.advanceClock(2 * TTL_SECONDS);
    expect((await listStoredFileIds(server, "files")).sort()).toEqual(
      [photoFileId, coverFileId, bodyFileId, episode.fileId].sort(),
    );

    await staff.callRoute(mediaItemRoutes.update, {
      params: { id: article.id },
      body: { body: "No image." },
    });
    await staff.callRoute(mediaItemRoutes.delete, { params: { id: episode.id } });
    await server.advanceClock(1);
    expect((await listStoredFileIds(server, "files")).sort()).toEqual(
      [photoFileId, coverFileId].sort(),
    );
  });

  it("deletes what a killed process left in staging", async () => {
    await server.context.fileStore.stageFile(randomUUID(), "full.jpg", [image]);
    await server.advanceClock(25 * secondsInHour);
    expect(await listStoredFileIds(server, "staging")).toEqual([]);
  });
});

describe("deleteUserUploads", () => {
  it("deletes the user's unreferenced uploads at once and anonymises the rest", async () => {
    const staff = await server.createUser("staff");
    const draftFileId = await staff.uploadFile(image);
    const coverFileId = await staff.uploadFile(image);
    const otherUserFileId = await (await server.createUser()).uploadFile(image);
    await publishArticle(staff, { coverFileId });

    await runTransaction(server.database, (transaction) =>
      deleteUserUploads(transaction, staff.id),
    );
    await server.waitForQueuedJobs();

    const storedFileIds = await listStoredFileIds(server, "files");
    expect(storedFileIds).not.toContain(draftFileId);
    expect(storedFileIds).toEqual(expect.arrayContaining([coverFileId, otherUserFileId]));
    expect(await server.database.$count(files, eq(files.uploadedBy, staff.id))).toBe(0);
  });
});
