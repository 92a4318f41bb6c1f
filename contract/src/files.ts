import * as z from "zod";
import { idSchema } from "./core/fields.ts";
import { defineRoute } from "./core/route.ts";

export const fileKindSchema = z.enum(["image", "audio", "pdf"]);
export type FileKind = z.output<typeof fileKindSchema>;

/** The multipart field that holds the file. */
export const UPLOAD_FIELD_NAME = "file";

export const MAX_FILE_MEGABYTES: Record<FileKind, number> = { image: 25, pdf: 200, audio: 500 };
export const MAX_IMAGE_MEGAPIXELS = 100;

export function getMaxFileSize(kind: FileKind): number {
  return MAX_FILE_MEGABYTES[kind] * 1024 * 1024;
}

export const uploadedFileSchema = z.object({
  id: z.string(),
  kind: fileKindSchema,
  url: z.string(),
  /** The image, the audio's embedded artwork or the PDF's first page, at list size. */
  thumbnailUrl: z.string().nullable(),
  contentType: z.string(),
  /** Bytes served at `url`. */
  size: z.number(),
  durationSec: z.number().optional(),
  pageCount: z.number().optional(),
  /** The title in an audio file's tags. */
  title: z.string().optional(),
});
export type UploadedFile = z.output<typeof uploadedFileSchema>;

/** Optional, so that a URL without them is refused as unsigned and not as malformed. */
export const signedQuerySchema = z.object({
  expires: z.string().max(100).optional(),
  signature: z.string().max(100).optional(),
});
export type SignedQuery = z.output<typeof signedQuerySchema>;

export const fileRoutes = {
  upload: defineRoute({
    method: "POST",
    path: "/media",
    summary: "Upload an image or, as staff, audio or a PDF",
    role: "student",
    fileField: UPLOAD_FIELD_NAME,
    response: uploadedFileSchema,
  }),
  download: defineRoute({
    method: "GET",
    path: "/files/:id/:name",
    summary: "Read an uploaded file through its signed URL",
    role: "public",
    params: z.object({ id: idSchema, name: z.string().max(100) }),
    query: signedQuerySchema,
    responseContentType: "application/octet-stream",
  }),
};
