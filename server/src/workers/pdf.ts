import { readFile } from "node:fs/promises";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import type { PDFiumPage } from "@hyzyla/pdfium";
import sharp from "sharp";
import { encodeImageVariants } from "./image.ts";
import type { FileInspection, ImageVariants, StagedFile } from "./inspection.ts";

const COVER_LONG_EDGE_PIXELS = 1600;
/** PDFium's messages for a user password and for DRM; its errors have no code. */
const ENCRYPTION_ERROR_PATTERN = /password|security/i;

async function renderCover(page: PDFiumPage): Promise<ImageVariants> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = COVER_LONG_EDGE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: "bitmap" });
  return encodeImageVariants(sharp(data, { raw: { width, height, channels: 4 } }), "jpg");
}

export async function inspectPdf({ filePath }: StagedFile): Promise<FileInspection> {
  const bytes = await readFile(filePath);
  // PDFium opens a truncated linearised file, whose later pages are missing.
  if (bytes.lastIndexOf("%%EOF") < bytes.lastIndexOf(" obj")) throw new ApiError("file_damaged");
  // WebAssembly memory never shrinks, so each document gets an instance that can be collected.
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(bytes);
    return { pageCount: document.getPageCount(), image: await renderCover(document.getPage(0)) };
  } catch (error) {
    const isEncrypted = ENCRYPTION_ERROR_PATTERN.test(String(error));
    throw new ApiError(isEncrypted ? "file_encrypted" : "file_damaged");
  }
}
