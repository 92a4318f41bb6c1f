import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { fileRoutes, getMaxFileSize, MAX_FILE_MEGABYTES } from "@foyer/contract/files";
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  drawLandscapeImage,
  generateMusicWav,
  generatePdf,
  listStoredFileIds,
  sendUpload,
} from "../../../../test/support/mediaFixtures.ts";
import { files } from "../../models/files.ts";
import { STUDENT_UPLOAD_LIMIT } from "./uploadLimits.ts";

const MULTIPART_HEADERS = { "content-type": "multipart/form-data; boundary=boundary" };
const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const POLL_OPTIONS = { timeout: 20_000 };

const server = setUpTestServer();

/** Sends the start of an upload and leaves the request open. */
async function startUpload(firstBytes: Uint8Array, headers = {}) {
  const { token } = await server.signInAs("staff");
  const upload = request(`${server.url}/media`, {
    method: "POST",
    headers: { ...MULTIPART_HEADERS, ...headers, authorization: `Bearer ${token}` },
  });
  upload.on("error", () => {});
  onTestFinished(() => void upload.destroy());
  upload.write(PART_HEADER);
  upload.write(firstBytes);
  return upload;
}

afterEach(async () => {
  vi.restoreAllMocks();
  await expect.poll(() => listStoredFileIds(server, "staging"), POLL_OPTIONS).toEqual([]);
  expect(await listStoredFileIds(server, "files")).toHaveLength(
    await server.database.$count(files),
  );
});

describe("POST /media", () => {
  it.each(["student", "editor"] as const)("accepts only images from the role %s", async (role) => {
    const user = await server.signInAs(role);
    expect((await sendUpload(user, await drawLandscapeImage(200))).statusCode).toBe(200);
    await expectApiError(sendUpload(user, generateMusicWav(1)), "upload_images_only");
    await expectApiError(sendUpload(user, await generatePdf(1)), "upload_images_only");
  });

  it("rate-limits each student separately", async () => {
    const student = await server.createUser();
    for (let index = 0; index < STUDENT_UPLOAD_LIMIT.maxRequests; index++) {
      await expectApiError(sendUpload(student, Buffer.alloc(0)), "file_empty");
    }
    await expectApiError(sendUpload(student, Buffer.alloc(0)), "rate_limited");
    await expectApiError(sendUpload(await server.createUser(), Buffer.alloc(0)), "file_empty");
  });

  it.each([
    ["image", () => drawLandscapeImage(200)],
    ["pdf", () => generatePdf(1)],
    ["audio", () => generateMusicWav(1)],
  ] as const)(
    "refuses an oversized %s from Content-Length, before the body ends",
    async (kind, createBytes) => {
      const upload = await startUpload(await createBytes(), {
        "content-length": getMaxFileSize(kind) + 100_000,
      });
      const [response] = await once(upload, "response");
      expect(response.statusCode).toBe(413);
      expect(await json(response)).toMatchObject({
        message: `This file exceeds the limit of ${MAX_FILE_MEGABYTES[kind]} MB`,
      });
    },
  );

  it("refuses a chunked upload at the limit and lets the client finish sending", async () => {
    const upload = await startUpload(await drawLandscapeImage(200));
    upload.end(Buffer.alloc(2 * getMaxFileSize("image")));
    const [[response]] = await Promise.all([once(upload, "response"), once(upload, "finish")]);
    expect(await json(response)).toMatchObject({ code: "file_too_large" });
  });

  it("accepts a file of exactly the limit and refuses one more byte", async () => {
    const student = await server.createUser();
    const bytes = Buffer.concat([await drawLandscapeImage(200)], getMaxFileSize("image") + 1);
    expect((await sendUpload(student, bytes.subarray(0, -1))).statusCode).toBe(200);
    await expectApiError(sendUpload(student, bytes), "file_too_large");
  });

  it("leaves no file or row after an aborted upload", async () => {
    const rowCount = await server.database.$count(files);
    const upload = await startUpload(generateMusicWav(30));
    await expect.poll(() => listStoredFileIds(server, "staging"), POLL_OPTIONS).toHaveLength(1);
    upload.destroy();
    await expect.poll(() => listStoredFileIds(server, "staging"), POLL_OPTIONS).toEqual([]);
    expect(await server.database.$count(files)).toBe(rowCount);
  });

  it.each(["full.jpg", "thumbnail.webp"])(
    "leaves no file or row when the disk fills at %s",
    async (failingName) => {
      const rowCount = await server.database.$count(files);
      const { fileStore } = server.context;
      const { stageFile } = fileStore;
      function* failAfterFirstChunk() {
        yield Buffer.alloc(100);
        throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
      }
      vi.spyOn(fileStore, "stageFile").mockImplementation((fileId, name, chunks) =>
        stageFile(fileId, name, name === failingName ? failAfterFirstChunk() : chunks),
      );
      await expectApiError(
        sendUpload(await server.signInAs("staff"), await drawLandscapeImage(200)),
        "storage_full",
      );
      expect(await server.database.$count(files)).toBe(rowCount);
    },
  );

  it.each([
    ["no body", "file_missing", {}],
    ["a JSON body", "file_missing", { body: { file: "text" } }],
    [
      "another field name",
      "file_missing",
      {
        headers: MULTIPART_HEADERS,
        body: `${PART_HEADER.replace('"file"', '"photo"')}x\r\n--boundary--`,
      },
    ],
    [
      "no boundary",
      "malformed_request",
      { headers: { "content-type": "multipart/form-data" }, body: "x" },
    ],
    [
      "no final boundary",
      "malformed_request",
      {
        headers: MULTIPART_HEADERS,
        body: Buffer.concat([Buffer.from(PART_HEADER), generateMusicWav(1)]),
      },
    ],
  ] as const)("refuses a request with %s", async (_name, code, parts) => {
    await expectApiError(
      (await server.signInAs("staff")).sendRequest(fileRoutes.upload, parts),
      code,
    );
  });
});
