import type { FileFormat, ImageFormat } from "../controllers/files/formats.ts";

export interface StagedFile {
  filePath: string;
  format: FileFormat;
  size: number;
}

export interface ImageVariants {
  format: ImageFormat;
  full: Uint8Array;
  thumbnail: Uint8Array;
}

/** What a worker reads from an uploaded file. */
export interface FileInspection {
  /** The image itself, the audio's artwork or the PDF's first page. */
  image?: ImageVariants;
  durationSec?: number;
  pageCount?: number;
  title?: string;
}
