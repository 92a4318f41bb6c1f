import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  queryFlagSchema,
  requestInstantSchema,
  responseInstantSchema,
  searchQuerySchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";
import type { FileKind } from "./files.ts";
import { parseYouTubeVideoId } from "./youtube.ts";

export const MAX_BODY_LENGTH = 200_000;
export const MAX_MEDIA_TITLE_LENGTH = 200;
export const MAX_VIDEO_DURATION_SEC = 86_400;

export const mediaTypeSchema = z.enum(["article", "podcast", "magazine", "video"]);
export type MediaType = z.output<typeof mediaTypeSchema>;

export const FILE_KINDS_BY_MEDIA_TYPE: Partial<Record<MediaType, Exclude<FileKind, "image">>> = {
  podcast: "audio",
  magazine: "pdf",
};

/** The request field without which an item of each type has no content. */
export const CONTENT_FIELDS_BY_MEDIA_TYPE = {
  article: "body",
  podcast: "fileId",
  magazine: "fileId",
  video: "videoUrl",
} as const satisfies Record<MediaType, string>;

/** An item in a list, which has no body. */
export const mediaItemSummarySchema = z.object({
  id: z.string(),
  type: mediaTypeSchema,
  title: z.string(),
  /** The chosen cover, or else the file's artwork or first page. A thumbnail in a list. */
  coverUrl: z.string().nullable(),
  /** Changes when staff replace the file, whereas `fileUrl` also changes as signatures expire. */
  fileId: z.string().nullable(),
  fileUrl: z.string().nullable(),
  /** In bytes. */
  fileSize: z.number().nullable(),
  videoId: z.string().nullable(),
  durationSec: z.number().nullable(),
  pageCount: z.number().nullable(),
  readingMinutes: z.number().nullable(),
  featured: z.boolean(),
  publishedAt: responseInstantSchema,
  /** `publishedAt` is in the future, so only staff see the item. */
  isScheduled: z.boolean(),
});
export type MediaItemSummary = z.output<typeof mediaItemSummarySchema>;

export const mediaItemSchema = mediaItemSummarySchema.extend({
  /** Markdown: the article, or the notes of another type. Uploaded images have fresh signed URLs. */
  body: z.string().nullable(),
  coverFileId: z.string().nullable(),
});
export type MediaItem = z.output<typeof mediaItemSchema>;

export const mediaItemFieldsSchema = z.object({
  title: createTextSchema({ max: MAX_MEDIA_TITLE_LENGTH }),
  /** A signed URL of an uploaded file is stored as a reference to the file, so it never expires. */
  body: createTextSchema({ min: 0, max: MAX_BODY_LENGTH }).nullish(),
  fileId: idSchema.nullish(),
  coverFileId: idSchema.nullish(),
  videoUrl: createTextSchema({ min: 0, max: 2000 })
    .refine((text) => !text || parseYouTubeVideoId(text), createIssue("invalid_video_url"))
    .nullish(),
  /** Applies to a video only; an episode's duration is read from its file. */
  durationSec: z.int().min(1).max(MAX_VIDEO_DURATION_SEC).nullish(),
  featured: z.boolean().optional(),
  /** Defaults to now; null also means now. */
  publishedAt: requestInstantSchema.nullish(),
});

export const createMediaItemSchema = mediaItemFieldsSchema
  .extend({ type: mediaTypeSchema })
  .superRefine((item, parseContext) => {
    const field = CONTENT_FIELDS_BY_MEDIA_TYPE[item.type];
    if (!item[field])
      parseContext.addIssue({ code: "custom", ...createIssue("required", { field }) });
  });

/** An item's type cannot change. */
export const updateMediaItemSchema = mediaItemFieldsSchema.partial();

export const mediaItemQuerySchema = pageQuerySchema.extend({
  type: mediaTypeSchema.optional(),
  /** Matches every word in the title or the body, ignoring case and accents. */
  query: searchQuerySchema,
  featured: queryFlagSchema.optional(),
  /** Has effect for staff only. */
  includeScheduled: queryFlagSchema.optional(),
});

export const mediaItemRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/media-items",
    summary: "List published media items, newest first",
    role: "student",
    query: mediaItemQuerySchema,
    response: createPageSchema(mediaItemSummarySchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/media-items/:id",
    summary: "Read a media item, with its body",
    role: "student",
    params: idParamsSchema,
    response: mediaItemSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/media-items",
    summary: "Publish or schedule a media item",
    role: "staff",
    body: createMediaItemSchema,
    response: mediaItemSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/media-items/:id",
    summary: "Change a media item",
    role: "staff",
    params: idParamsSchema,
    body: updateMediaItemSchema,
    response: mediaItemSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/media-items/:id",
    summary: "Delete a media item",
    role: "staff",
    params: idParamsSchema,
  }),
};
