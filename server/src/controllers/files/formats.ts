import type { FileKind } from "@foyer/contract/files";
import type { FileRow } from "../../models/files.ts";

export type FileFormat = FileRow["format"];
export type ImageFormat = Extract<FileFormat, "jpg" | "png" | "webp">;

interface FormatDescription {
  kind: FileKind;
  contentType: string;
  /** Name in the file's directory. Audio keeps its extension in the URL, which iOS needs to stream. */
  fileName: string;
}

export const FILE_FORMATS: Record<FileFormat, FormatDescription> = {
  jpg: { kind: "image", contentType: "image/jpeg", fileName: "full.jpg" },
  png: { kind: "image", contentType: "image/png", fileName: "full.png" },
  webp: { kind: "image", contentType: "image/webp", fileName: "full.webp" },
  mp3: { kind: "audio", contentType: "audio/mpeg", fileName: "audio.mp3" },
  m4a: { kind: "audio", contentType: "audio/mp4", fileName: "audio.m4a" },
  wav: { kind: "audio", contentType: "audio/wav", fileName: "audio.wav" },
  pdf: { kind: "pdf", contentType: "application/pdf", fileName: "document.pdf" },
};

export const IMAGE_FORMATS: ImageFormat[] = ["jpg", "png", "webp"];

/** `full` has no extension, so that its URL can be built from a file id without a query. */
export const IMAGE_VARIANT_NAMES = { thumbnail: "thumbnail.webp", full: "full" };
