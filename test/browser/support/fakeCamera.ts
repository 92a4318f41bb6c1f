import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import QRCode from "qrcode";
import sharp from "sharp";
import { createLaunchOptions } from "./chromium.ts";
import { test as base } from "./fixtures.ts";

const WIDTH = 640;
const HEIGHT = 480;
const PICTURE_SIZE = 240;
const BACKGROUND = { width: WIDTH, height: HEIGHT, channels: 3, background: "#30323e" } as const;

export interface FakeCamera {
  /** Holds a picture, such as a screenshot of a QR code, in front of the camera. */
  showPicture(picture: Buffer): Promise<void>;
  showQrCode(text: string): Promise<void>;
  clearView(): Promise<void>;
}

/** Encodes a greyscale video of one frame, which Chromium repeats. */
async function encodeVideo(picture?: Buffer) {
  const input =
    picture &&
    (await sharp(picture).resize(PICTURE_SIZE, PICTURE_SIZE, { fit: "inside" }).toBuffer());
  const frame = await sharp({ create: BACKGROUND })
    .composite(input ? [{ input }] : [])
    .png()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    await sharp(frame).extractChannel("green").raw().toBuffer(),
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

/** `test` with a `camera` fixture. Open the app with `permissions: ["camera"]`. */
export const test = base.extend<{ camera: FakeCamera }, { videoPath: string }>({
  videoPath: [
    async ({ playwright: _playwright }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), "foyer-camera-"));
      const videoPath = path.join(directory, "camera.y4m");
      await writeFile(videoPath, await encodeVideo());
      await use(videoPath);
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ videoPath }, use) =>
      use(
        createLaunchOptions([
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      ),
    { scope: "worker" },
  ],

  camera: async ({ videoPath }, use) => {
    // Chromium reads each frame from the open file, so overwriting it changes a live stream.
    async function showPicture(picture?: Buffer) {
      await writeFile(videoPath, await encodeVideo(picture), { flag: "r+" });
    }
    await use({
      showPicture,
      showQrCode: async (text) => showPicture(await QRCode.toBuffer(text, { scale: 8 })),
      clearView: () => showPicture(),
    });
    await showPicture();
  },
});
