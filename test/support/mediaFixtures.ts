import { readdir } from "node:fs/promises";
import path from "node:path";
import type { RouteRequest } from "@foyer/contract/core/route";
import { fileRoutes, UPLOAD_FIELD_NAME } from "@foyer/contract/files";
import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { ApiClient } from "../../dev/server/apiClient.ts";
import { generateMagazinePdf } from "../../dev/server/sampleContent/media/magazine.ts";
import { generateMusicWav } from "../../dev/server/sampleContent/media/music.ts";
import type { TestServer } from "./testServer.ts";

type ItemFields = Partial<RouteRequest<typeof mediaItemRoutes.create>["body"]>;

export const TEST_VIDEO_ID = "aqz-KE-bpKQ";

export { drawLandscapeImage } from "../../dev/server/sampleContent/media/illustrations.ts";
export { generateMusicWav };

export function generatePdf(pageCount = 6) {
  return generateMagazinePdf({ title: "Test issue", pageCount, hue: 230 });
}

export function createUploadBody(bytes: Uint8Array, fileName = "upload", type = "") {
  const body = new FormData();
  body.append(UPLOAD_FIELD_NAME, new Blob([new Uint8Array(bytes)], { type }), fileName);
  return body;
}

/** Returns the upload's response, whatever its status. */
export function sendUpload(client: ApiClient, bytes: Uint8Array, fileName?: string, type?: string) {
  return client.sendRequest(fileRoutes.upload, { body: createUploadBody(bytes, fileName, type) });
}

export function publishArticle(staff: ApiClient, fields: ItemFields = {}) {
  return staff.callRoute(mediaItemRoutes.create, {
    body: { type: "article", title: "Test article", body: "Some text.", ...fields },
  });
}

export async function publishPodcast(
  staff: ApiClient,
  { durationSec, ...fields }: ItemFields = {},
) {
  const fileId = fields.fileId ?? (await staff.uploadFile(generateMusicWav(durationSec ?? 120)));
  return staff.callRoute(mediaItemRoutes.create, {
    body: { type: "podcast", title: "Test episode", fileId, ...fields },
  });
}

export async function publishMagazine(
  staff: ApiClient,
  { pageCount, ...fields }: ItemFields & { pageCount?: number } = {},
) {
  const fileId = await staff.uploadFile(await generatePdf(pageCount));
  return staff.callRoute(mediaItemRoutes.create, {
    body: { type: "magazine", title: "Test issue", fileId, ...fields },
  });
}

export function publishVideo(staff: ApiClient, fields: ItemFields = {}) {
  return staff.callRoute(mediaItemRoutes.create, {
    body: {
      type: "video",
      title: "Test video",
      videoUrl: `https://youtu.be/${TEST_VIDEO_ID}`,
      ...fields,
    },
  });
}

/** Lists the entries of the media directory's `staging` or `files`, which are file ids. */
export function listStoredFileIds({ context }: TestServer, directory: "staging" | "files") {
  return readdir(path.join(context.config.MEDIA_DIRECTORY, directory));
}
