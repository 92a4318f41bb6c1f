import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  requestInstantSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const MAX_POST_LENGTH = 5000;
export const MAX_POST_IMAGES = 4;
export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;

export const postKindSchema = z.enum(["announcement", "post", "poll"]);
export type PostKind = z.output<typeof postKindSchema>;

export const postSchema = z.object({
  id: z.string(),
  kind: postKindSchema,
  text: z.string(),
  /** Null once the author's account is deleted, as are the name and the photo. */
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  authorPhotoUrl: z.string().nullable(),
  associationId: z.string().nullable(),
  associationName: z.string().nullable(),
  imageUrls: z.array(z.string()),
  thumbnailUrls: z.array(z.string()),
  pinned: z.boolean(),
  /** `votes` is null until the caller has voted or the poll has closed. */
  pollOptions: z
    .array(z.object({ id: z.string(), label: z.string(), votes: z.int().nullable() }))
    .nullable(),
  pollClosesAt: responseInstantSchema.nullable(),
  votedOptionId: z.string().nullable(),
  status: z.enum(["visible", "hidden"]),
  /** Open reports. Null unless the caller is staff. */
  reportCount: z.int().nullable(),
  createdAt: responseInstantSchema,
});
export type Post = z.output<typeof postSchema>;

export function isPollClosed(pollClosesAt: Date | string | null, now: Date): boolean {
  return pollClosesAt !== null && new Date(pollClosesAt) <= now;
}

const pollOptionsSchema = z
  .array(z.object({ label: createTextSchema({ max: 100 }) }))
  .min(MIN_POLL_OPTIONS)
  .max(MAX_POLL_OPTIONS)
  .superRefine((options, parseContext) => {
    const labels = options.slice(0, MAX_POLL_OPTIONS).map((option) => option.label.toLowerCase());
    const index = labels.findIndex((label, labelIndex) => labels.indexOf(label) < labelIndex);
    if (index < 0) return;
    parseContext.addIssue({
      code: "custom",
      ...createIssue("poll_option_duplicate"),
      path: [index, "label"],
    });
  });

export const createPostSchema = z
  .object({
    kind: postKindSchema,
    text: createTextSchema({ min: 0, max: MAX_POST_LENGTH }),
    associationId: idSchema.nullish(),
    imageFileIds: z.array(idSchema).max(MAX_POST_IMAGES).default([]),
    pinned: z.boolean().default(false),
    pollOptions: pollOptionsSchema.nullish(),
    pollClosesAt: requestInstantSchema.nullish(),
  })
  .refine(
    (post) => post.text !== "" || (post.kind === "post" && post.imageFileIds.length > 0),
    createIssue("required", { field: "text" }),
  )
  .refine(
    (post) => post.kind !== "poll" || post.pollOptions,
    createIssue("required", { field: "pollOptions" }),
  )
  .refine(
    (post) => post.kind === "poll" || !(post.pollOptions || post.pollClosesAt),
    createIssue("poll_kind_required", { field: "kind" }),
  );

export const updatePostSchema = z
  .object({ text: createTextSchema({ max: MAX_POST_LENGTH }), pinned: z.boolean() })
  .partial();

export const postRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/posts",
    summary: "List the feed: pinned posts, then the rest, newest first",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/posts/:id",
    summary: "Read a post",
    role: "student",
    params: idParamsSchema,
    response: postSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/posts",
    summary: "Publish a post, a poll or an announcement",
    role: "editor",
    body: createPostSchema,
    response: postSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/posts/:id",
    summary: "Change a post's text (its author) or pin it (staff)",
    role: "editor",
    params: idParamsSchema,
    body: updatePostSchema,
    response: postSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/posts/:id",
    summary: "Delete a post (its author or staff)",
    role: "student",
    params: idParamsSchema,
  }),
  vote: defineRoute({
    method: "POST",
    path: "/posts/:id/votes",
    summary: "Cast the caller's one vote in a poll",
    role: "student",
    params: idParamsSchema,
    body: z.object({ optionId: idSchema }),
    response: postSchema,
  }),
};
