import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import sharp from "sharp";
import { expect, test } from "vitest";
import { parseIcsFile } from "../../client/src/services/icsImport.ts";
import { drawCoverImage } from "../../dev/server/sampleContent/images.ts";
import { buildLargeTimetable } from "../support/icsFixtures.ts";
import { generateMusicWav } from "../support/mediaFixtures.ts";
import { ADMIN_EMAIL, callServer, createDeployment, runCommand } from "./deployment.ts";

const MEGABYTE = 1024 * 1024;
const HEAP_LIMIT_MEGABYTES = 128;
const MAX_RESIDENT_MEGABYTES = 400;

/** Uploads `start` and `paddingMegabytes` of zeros with no declared length, and returns the answer. */
async function uploadPaddedFile(url, token, start, paddingMegabytes) {
  const upload = request(`${url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=limit-test",
    },
  });
  // The server may close the connection as soon as it has refused.
  upload.on("error", () => {});
  Readable.from([
    '--limit-test\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n',
    start,
    ...Array(paddingMegabytes).fill(Buffer.alloc(MEGABYTE)),
    "\r\n--limit-test--\r\n",
  ]).pipe(upload);
  const [response] = await once(upload, "response");
  const body = await json(response);
  upload.destroy();
  return { status: response.statusCode, message: body.message };
}

test(
  "input past each limit gets a 4xx that names the limit, under a memory cap",
  { timeout: 180_000 },
  async () => {
    const deployment = await createDeployment();
    const { url, child } = await deployment.startServer({
      NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
    });
    const { token } = await deployment.signIn(url, ADMIN_EMAIL);
    const sendJson = (line, body) => callServer(url, line, { token, body }).catch((error) => error);
    const sendFile = async (start, paddingMegabytes) =>
      uploadPaddedFile(url, token, await start, paddingMegabytes);

    const hugeImage = sharp({
      create: { width: 10_001, height: 10_000, channels: 3, background: "black" },
    });
    const { entries } = parseIcsFile(buildLargeTimetable(5000), "Europe/Paris");
    const requestsByLimit = {
      "1 MB": () => sendJson("PATCH /me", { displayName: "x".repeat(MEGABYTE) }),
      "25 MB": () => sendFile(drawCoverImage(0, 16, 16), 26),
      "100 megapixels": () => sendFile(hugeImage.jpeg({ optimiseCoding: false }).toBuffer(), 0),
      "200 MB": () => sendFile("%PDF-1.7\n", 201),
      "500 MB": () => sendFile(generateMusicWav(1), 501),
      "5,?000 (classes|sessions|items)": () =>
        sendJson("POST /class-sessions/import", { entries: [...entries, entries[0]] }),
      "5,?000 characters": () => sendJson("POST /posts", { kind: "post", text: "x".repeat(5001) }),
      "200,?000 characters": () =>
        sendJson("POST /media-items", {
          type: "article",
          title: "Long",
          body: "x".repeat(200_001),
        }),
      "100 or less": () => sendJson("GET /posts?limit=101"),
    };
    for (const [limitPattern, sendRequest] of Object.entries(requestsByLimit)) {
      const { status, message } = await sendRequest();
      expect(message).toMatch(new RegExp(limitPattern));
      expect(Math.floor(status / 100), limitPattern).toBe(4);
      const { stdout: residentKilobytes } = await runCommand("ps", ["-o", "rss=", "-p", child.pid]);
      expect(residentKilobytes / 1024, limitPattern).toBeLessThan(MAX_RESIDENT_MEGABYTES);
    }
  },
);
