import { createReadStream } from "node:fs";

const HEADER_SIZE = 4;
const ID3_HEADER_SIZE = 10;
/** Three frames; other data can imitate one frame header by chance. */
const MIN_DURATION_SEC = 0.075;
const MPEG_1_VERSION = 3;
const MPEG_1_KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** Indexed by the header's version bits: MPEG-2.5, reserved, MPEG-2, MPEG-1. */
const SAMPLE_RATES = [
  [11_025, 12_000, 8000],
  [],
  [22_050, 24_000, 16_000],
  [44_100, 48_000, 32_000],
];

interface Frames {
  size: number;
  durationSec: number;
}

/** Returns the Layer III frame whose header is at `offset`, if there is one. */
function parseFrame(bytes: Buffer, offset: number): Frames | undefined {
  if ((bytes.readUInt16BE(offset) & 0xffe6) !== 0xffe2) return undefined;
  const header = bytes.readUInt32BE(offset);
  const version = (header >> 19) & 3;
  const isMpeg1 = version === MPEG_1_VERSION;
  const kilobits = (isMpeg1 ? MPEG_1_KILOBITS : MPEG_2_KILOBITS)[(header >> 12) & 15];
  const sampleRate = SAMPLE_RATES[version]?.[(header >> 10) & 3];
  if (!kilobits || !sampleRate) return undefined;
  const sampleCount = isMpeg1 ? 1152 : 576;
  const paddingSize = (header >> 9) & 1;
  return {
    size: Math.floor((sampleCount * kilobits * 125) / sampleRate) + paddingSize,
    durationSec: sampleCount / sampleRate,
  };
}

function getId3TagSize(bytes: Buffer): number {
  if (bytes.toString("latin1", 0, 3) !== "ID3") return 0;
  const sizeBytes = bytes.subarray(6, ID3_HEADER_SIZE);
  return ID3_HEADER_SIZE + sizeBytes.reduce((size, byte) => size * 128 + byte, 0);
}

/**
 * Sums the duration of every frame, or returns undefined when most of the file is not frames.
 * music-metadata extrapolates from four frames, which is wrong for a VBR file without a Xing
 * header, and it finds "frames" in random bytes.
 */
export async function measureMp3Duration(filePath: string): Promise<number | undefined> {
  const total: Frames = { size: 0, durationSec: 0 };
  let strayByteCount = 0;
  let bytes = Buffer.alloc(0);
  let offset: number | undefined;

  for await (const chunk of createReadStream(filePath, { highWaterMark: 1024 * 1024 })) {
    bytes = Buffer.concat([bytes, chunk]);
    offset ??= getId3TagSize(bytes);
    while (offset + HEADER_SIZE <= bytes.length) {
      const frame = parseFrame(bytes, offset);
      if (frame) {
        total.size += frame.size;
        total.durationSec += frame.durationSec;
      } else if (bytes[offset] !== 0) {
        strayByteCount++;
      }
      offset += frame?.size ?? 1;
    }
    const consumedSize: number = Math.min(offset, bytes.length);
    bytes = bytes.subarray(consumedSize);
    offset -= consumedSize;
  }
  const isAudio = total.size > strayByteCount && total.durationSec >= MIN_DURATION_SEC;
  return isAudio ? total.durationSec : undefined;
}
