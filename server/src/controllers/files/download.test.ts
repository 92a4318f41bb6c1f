import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { beforeEach, describe, expect, it } from "vitest";
import { setUpTestServer } from "../../../../test/support/apiTest.ts";
import { generateMusicWav, publishPodcast } from "../../../../test/support/mediaFixtures.ts";

const server = setUpTestServer();
const bytes = generateMusicWav(20);
const size = bytes.length;
let itemId: string;
let url: string;

async function fetchFileUrl() {
  const student = await server.signInAs("student");
  return (await student.callRoute(mediaItemRoutes.get, { params: { id: itemId } })).fileUrl!;
}

beforeEach(async () => {
  const staff = await server.signInAs("staff");
  itemId = (await publishPodcast(staff, { fileId: await staff.uploadFile(bytes) })).id;
  url = await fetchFileUrl();
});

describe("GET /files/:id/:name", () => {
  it.each(["GET", "HEAD"])("answers %s with the type, length and cache headers", async (method) => {
    const response = await fetch(url, { method });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "audio/wav",
      "content-length": String(size),
      "accept-ranges": "bytes",
      "cache-control": expect.stringMatching(/^private, max-age=\d{6}, immutable$/),
      "x-content-type-options": "nosniff",
    });
    const expected = method === "GET" ? bytes : Buffer.alloc(0);
    expect(expected.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it.each([
    ["0-1", 0, 1],
    ["1000-300000", 1000, 300_000],
    ["600000-", 600_000, size - 1],
    ["-500", size - 500, size - 1],
    ["600000-99999999", 600_000, size - 1],
    ["-99999999", 0, size - 1],
  ])("returns 206 for the range %s", async (range, start, end) => {
    const response = await fetch(url, { headers: { range: `bytes=${range}` } });
    expect(response.status).toBe(206);
    expect(response.headers.get("content-range")).toBe(`bytes ${start}-${end}/${size}`);
    expect(bytes.subarray(start, end + 1).equals(Buffer.from(await response.arrayBuffer()))).toBe(
      true,
    );
  });

  it("returns 416 with the size for a range past the end", async () => {
    const response = await fetch(url, { headers: { range: `bytes=${size}-` } });
    expect(response.status).toBe(416);
    expect(response.headers.get("content-range")).toBe(`bytes */${size}`);
    expect(response.headers.get("cache-control")).toBe("no-store");
  });

  it("evaluates conditional headers against the ETag", async () => {
    const { etag } = (await server.app.inject({ method: "HEAD", url })).headers;
    const getStatus = async (headers) => (await server.app.inject({ url, headers })).statusCode;
    expect(await getStatus({ "if-none-match": etag })).toBe(304);
    expect(await getStatus({ "if-range": etag, range: "bytes=0-1" })).toBe(206);
    expect(await getStatus({ "if-range": '"other"', range: "bytes=0-1" })).toBe(200);
    expect(await getStatus({ "if-match": '"other"' })).toBe(412);
  });

  it("returns 403 when the signature is missing or any signed part differs", async () => {
    const otherFileId = await (await server.signInAs("staff")).uploadFile(bytes);
    const alteredUrls = [
      url.replace(/\?.*/, ""),
      url.slice(0, -1),
      url.replace("expires=", "expires=9"),
      url.replace("audio.wav", "full"),
      url.replace(/files\/[^/]+/, `files/${otherFileId}`),
    ];
    for (const alteredUrl of alteredUrls) expect((await fetch(alteredUrl)).status).toBe(403);
  });

  it("keeps a URL stable for the UTC day, valid for two more, then expires it", async () => {
    const secondOfDay = Math.floor(server.clock.now().getTime() / 1000) % secondsInDay;
    await server.advanceClock(secondsInDay - secondOfDay);
    const morningUrl = await fetchFileUrl();
    await server.advanceClock(23 * secondsInHour);
    expect(await fetchFileUrl()).toBe(morningUrl);

    await server.advanceClock(2 * secondsInDay);
    expect((await fetch(morningUrl, { method: "HEAD" })).status).toBe(200);
    await server.advanceClock(secondsInHour);
    expect(await (await fetch(morningUrl)).json()).toMatchObject({ code: "signature_expired" });
    expect((await fetch(await fetchFileUrl(), { method: "HEAD" })).status).toBe(200);
  });
});
