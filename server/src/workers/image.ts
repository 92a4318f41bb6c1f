import { ApiError } from "@foyer/contract/errors/ApiError";
import { MAX_IMAGE_MEGAPIXELS } from "@foyer/contract/files";
import sharp from "sharp";
import type { Sharp } from "sharp";
import type { ImageFormat } from "../controllers/files/formats.ts";
import type { FileInspection, ImageVariants, StagedFile } from "./inspection.ts";

const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
/** The height is generous so that a tall poster stays legible. */
const FULL_SIZE = { width: 2560, height: 8192 };
/** Fills a 360-point card at three pixels per point. */
const THUMBNAIL_SIZE = { width: 1080, height: 1920 };
const RESIZE_OPTIONS = { fit: "inside", withoutEnlargement: true } as const;
const ENCODERS: Record<ImageFormat, (image: Sharp) => Sharp> = {
  jpg: (image) => image.jpeg({ quality: 85 }),
  png: (image) => image.png({ adaptiveFiltering: true }),
  webp: (image) => image.webp({ quality: 85, effort: 2 }),
};

// Each image is read once, so libvips' cache would only retain memory and file descriptors.
sharp.cache(false);

export function openImage(input: string | Uint8Array): Sharp {
  // The default, "warning", rejects the sound JPEGs with stray bytes that some phones save.
  return sharp(input, { failOn: "error", autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT });
}

/** Decodes `source` once and encodes both variants from its sRGB pixels, so no metadata survives. */
export async function encodeImageVariants(
  source: Sharp,
  format: ImageFormat,
): Promise<ImageVariants> {
  const { data, info } = await source
    .resize({ ...FULL_SIZE, ...RESIZE_OPTIONS })
    .flatten(format === "jpg" && { background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return {
    format,
    full: await ENCODERS[format](sharp(data, { raw })).toBuffer(),
    thumbnail: await sharp(data, { raw })
      .resize({ ...THUMBNAIL_SIZE, ...RESIZE_OPTIONS })
      .webp({ quality: 80, effort: 2 })
      .toBuffer(),
  };
}

export async function inspectImage({ filePath, format }: StagedFile): Promise<FileInspection> {
  try {
    return { image: await encodeImageVariants(openImage(filePath), format as ImageFormat) };
  } catch (error) {
    // sharp's errors have no code.
    if (String(error).includes("exceeds pixel limit")) {
      throw new ApiError("image_too_large", { maxMegapixels: MAX_IMAGE_MEGAPIXELS });
    }
    throw new ApiError("file_damaged");
  }
}
