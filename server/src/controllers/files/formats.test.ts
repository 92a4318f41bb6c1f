import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString } from "pdf-lib";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  createFileTypeAtom,
  createId3Tag,
  createMp3Frames,
  createMp4,
} from "../../../../test/support/audioFixtures.ts";
import {
  drawLandscapeImage,
  generateMusicWav,
  generatePdf,
  sendUpload,
} from "../../../../test/support/mediaFixtures.ts";

const server = setUpTestServer();

async function uploadAsStaff(bytes: Uint8Array) {
  const response = await sendUpload(
    await server.signInAs("staff"),
    bytes,
    "notes.txt",
    "text/plain",
  );
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

async function fetchImage(url: string) {
  return sharp(await (await fetch(url)).arrayBuffer());
}

function createRedImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "red" } });
}

function truncateBytes(bytes: Buffer) {
  return bytes.subarray(0, bytes.length / 2);
}

function createNoise(size: number) {
  return createHash("shake256", { outputLength: size }).digest();
}

async function createPasswordProtectedPdf() {
  const document = await PDFDocument.create();
  document.addPage();
  const hash = PDFHexString.of(createNoise(32).toString("hex"));
  document.context.trailerInfo.Encrypt = document.context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
  return document.save({ useObjectStreams: false });
}

describe("images", () => {
  it.each(["jpeg", "png", "webp"] as const)(
    "detects %s whatever the declared type",
    async (format) => {
      const file = await uploadAsStaff(await createRedImage().toFormat(format).toBuffer());
      const response = await fetch(file.url);
      expect(file).toMatchObject({ kind: "image", contentType: `image/${format}` });
      expect(response.headers.get("content-type")).toBe(file.contentType);
      expect((await response.arrayBuffer()).byteLength).toBe(file.size);
    },
  );

  it("rotates a photo upright and removes its metadata", async () => {
    const photo = createRedImage()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: "45/1 47/1 0/1" } });
    const file = await uploadAsStaff(await photo.jpeg().toBuffer());
    for (const url of [file.url, file.thumbnailUrl]) {
      const { width, height, exif, icc } = await (await fetchImage(url)).metadata();
      expect({ width, height, exif, icc }).toEqual({ width: 40, height: 60 });
    }
  });

  it("converts CMYK to sRGB", async () => {
    const file = await uploadAsStaff(
      await createRedImage().toColourspace("cmyk").jpeg().toBuffer(),
    );
    const image = await fetchImage(file.url);
    const { dominant } = await image.stats();
    expect((await image.metadata()).space).toBe("srgb");
    expect(dominant.r - Math.max(dominant.g, dominant.b)).toBeGreaterThan(150);
  });

  it("keeps transparency", async () => {
    const file = await uploadAsStaff(await createRedImage().ensureAlpha(0.5).png().toBuffer());
    expect((await (await fetchImage(file.url)).stats()).isOpaque).toBe(false);
  });

  it("scales a large photo down to both variants", async () => {
    const file = await uploadAsStaff(await createRedImage(4000, 3000).jpeg().toBuffer());
    expect((await (await fetchImage(file.url)).metadata()).width).toBe(2560);
    expect((await (await fetchImage(file.thumbnailUrl)).metadata()).width).toBe(1080);
  });
});

describe("audio", () => {
  it("reads the duration, title and artwork of an MP3", async () => {
    const tag = createId3Tag("Épisode 1", await createRedImage().jpeg().toBuffer());
    const file = await uploadAsStaff(Buffer.concat([tag, createMp3Frames(200)]));
    expect(file).toMatchObject({ contentType: "audio/mpeg", durationSec: 200, title: "Épisode 1" });
    expect(new URL(file.url).pathname).toMatch(/\.mp3$/);
    expect((await (await fetchImage(file.thumbnailUrl)).metadata()).width).toBe(60);
  });

  it.each([
    ["padding after its tag", [createId3Tag("A"), Buffer.alloc(9000), createMp3Frames(30)]],
    ["padding and no tag", [Buffer.alloc(500), createMp3Frames(30)]],
    ["a variable bitrate and no Xing header", [createMp3Frames(2, 32), createMp3Frames(28, 256)]],
    [
      "unreadable artwork of 2 MB",
      [createId3Tag("A", createNoise(2_000_000)), createMp3Frames(30)],
    ],
  ])("accepts an MP3 with %s", async (_name, parts) => {
    expect(await uploadAsStaff(Buffer.concat(parts))).toMatchObject({
      durationSec: 30,
      thumbnailUrl: null,
    });
  });

  it.each([
    {},
    { brand: "mp42" },
    { brand: "isom", isMoovLast: true },
    { brand: "3gp4", isMoovLast: true },
  ])("accepts an M4A with %j", async (options) => {
    expect(await uploadAsStaff(createMp4(options))).toMatchObject({
      contentType: "audio/mp4",
      durationSec: 30,
    });
  });

  it.each([0, 0xffff_ffff])("accepts a streamed WAV whose sizes are %i", async (size) => {
    const bytes = generateMusicWav(5);
    bytes.writeUInt32LE(size, 4);
    bytes.writeUInt32LE(size, 40);
    expect(await uploadAsStaff(bytes)).toMatchObject({ contentType: "audio/wav", durationSec: 5 });
  });
});

describe("PDF", () => {
  it.each(["", "\ufeff\n"])(
    "counts pages and renders page 1 with the prefix %j",
    async (prefix) => {
      const file = await uploadAsStaff(Buffer.concat([Buffer.from(prefix), await generatePdf(7)]));
      expect(file).toMatchObject({ contentType: "application/pdf", pageCount: 7 });
      const [red, , blue] = (await (await fetchImage(file.thumbnailUrl)).stats()).channels;
      expect(blue.mean).toBeGreaterThan(red.mean + 20);
    },
  );
});

describe("refusals", () => {
  it.each([
    ["an empty file", "file_empty", () => Buffer.alloc(0)],
    ["text", "file_type_unsupported", () => Buffer.from("Minutes of the meeting")],
    [
      "an SVG",
      "file_type_unsupported",
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    ],
    ["a GIF", "file_type_unsupported", () => createRedImage().gif().toBuffer()],
    ["a HEIC photo", "file_is_heic", () => createFileTypeAtom("heic")],
    [
      "an MP4 video",
      "file_is_video",
      () => createMp4({ brand: "isom", handler: "vide", codec: "avc1" }),
    ],
    ["AMR audio", "audio_codec_unsupported", () => createMp4({ brand: "3gp4", codec: "samr" })],
    ["a protected M4A", "file_encrypted", () => createMp4({ codec: "drms" })],
    ["a PDF with a user password", "file_encrypted", createPasswordProtectedPdf],
    ["a truncated JPEG", "file_damaged", async () => truncateBytes(await drawLandscapeImage(200))],
    ["a truncated PDF", "file_damaged", async () => truncateBytes(await generatePdf())],
    ["a truncated M4A", "file_damaged", () => truncateBytes(createMp4())],
    [
      "an M4A without its moov atom",
      "file_damaged",
      () => truncateBytes(createMp4({ isMoovLast: true })),
    ],
    ["a WAV without samples", "file_damaged", () => generateMusicWav(1).subarray(0, 44)],
    [
      "noise after an ID3 tag",
      "file_damaged",
      () => Buffer.concat([createId3Tag("A"), createNoise(300_000)]),
    ],
    [
      "101 megapixels",
      "image_too_large",
      () => createRedImage(10_100, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ] as const)("refuses %s with %s", async (_name, code, createBytes) => {
    const staff = await server.signInAs("staff");
    await expectApiError(sendUpload(staff, await createBytes(), "photo.jpg", "image/jpeg"), code);
  });
});
