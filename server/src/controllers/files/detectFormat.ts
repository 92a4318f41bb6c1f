import { ApiError } from "@foyer/contract/errors/ApiError";
import { fileTypeFromBuffer } from "file-type";
import type { FileFormat } from "./formats.ts";

export const DETECTION_SAMPLE_SIZE = 4100;
const MAX_PDF_HEADER_OFFSET = 1024;

/** Recorders save audio under any MP4 brand; the tracks show later whether it is a video. */
const FORMATS_BY_DETECTED_EXTENSION: Record<string, FileFormat> = {
  jpg: "jpg",
  png: "png",
  apng: "png",
  webp: "webp",
  mp3: "mp3",
  m4a: "m4a",
  m4b: "m4a",
  m4p: "m4a",
  mp4: "m4a",
  "3gp": "m4a",
  "3g2": "m4a",
  wav: "wav",
  pdf: "pdf",
};

/** Recognises what file-type does not: padding before an MP3's frames or a PDF's header. */
function detectPaddedFormat(sample: Buffer): FileFormat | undefined {
  if (sample.toString("latin1", 0, 3) === "ID3") return "mp3";
  if (sample[0] === 0 && sample.find((byte) => byte !== 0) === 0xff) return "mp3";
  return sample.subarray(0, MAX_PDF_HEADER_OFFSET).includes("%PDF-") ? "pdf" : undefined;
}

/** Returns the format that a file's first bytes announce, or throws the reason to refuse it. */
export async function detectFormat(sample: Buffer): Promise<FileFormat> {
  if (sample.length === 0) throw new ApiError("file_empty");
  const detected = await fileTypeFromBuffer(sample).catch(() => undefined);
  const format = detected
    ? FORMATS_BY_DETECTED_EXTENSION[detected.ext]
    : detectPaddedFormat(sample);
  if (format) return format;
  if (detected?.ext === "heic") throw new ApiError("file_is_heic");
  if (detected?.mime.startsWith("video/")) throw new ApiError("file_is_video");
  throw new ApiError("file_type_unsupported");
}
