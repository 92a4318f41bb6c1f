import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { isPollClosed } from "@foyer/contract/posts";
import type { createPostSchema, updatePostSchema } from "@foyer/contract/posts";
import { eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { updateRow } from "../../database/updateRow.ts";
import { pollOptions, postImages, posts } from "../../models/posts.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { assertFileKind } from "../files/references.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { getPost } from "./readPosts.ts";
import type { PostResponse } from "./readPosts.ts";

/** Staff post for any association or none. An editor posts for their own, by default the only one. */
function resolveAssociationId(user: AuthenticatedUser, requestedId: string | null): string | null {
  if (hasRole(user, "staff")) return requestedId;
  if (!requestedId && user.associationIds.length > 1)
    throw new ApiError("required", { field: "associationId" });
  const associationId = requestedId ?? user.associationIds[0];
  if (!associationId || !user.associationIds.includes(associationId))
    throw new ApiError("association_not_allowed");
  return associationId;
}

async function notifyAnnouncement(transaction: Database, body: string): Promise<void> {
  await notifyUsers(transaction, {
    topic: "announcements",
    recipients: "all",
    content: { en: { title: "New announcement", body }, fr: { title: "Nouvelle annonce", body } },
  });
}

export async function createPost(
  context: AppContext,
  user: AuthenticatedUser,
  { imageFileIds, pollOptions: options, ...post }: z.output<typeof createPostSchema>,
): Promise<PostResponse> {
  if ((post.kind === "announcement" || post.pinned) && !hasRole(user, "staff")) {
    throw new ApiError("announcement_staff_only");
  }
  const associationId = resolveAssociationId(user, post.associationId ?? null);
  const createdAt = context.clock.now();
  if (isPollClosed(post.pollClosesAt ?? null, createdAt)) {
    throw new ApiError("poll_close_in_past", { field: "pollClosesAt" });
  }
  await assertFileKind(context.database, "image", "imageFileIds", imageFileIds);

  const createdId = await runTransaction(context.database, async (transaction) => {
    const { postId } = requireRow(
      await transaction
        .insert(posts)
        .values({ ...post, authorId: user.id, associationId, createdAt })
        .returning({ postId: posts.id }),
    );
    if (imageFileIds.length > 0) {
      await transaction
        .insert(postImages)
        .values(imageFileIds.map((fileId, position) => ({ postId, position, fileId })));
    }
    if (options) {
      await transaction
        .insert(pollOptions)
        .values(options.map(({ label }, position) => ({ postId, position, label })));
    }
    if (post.kind === "announcement") await notifyAnnouncement(transaction, post.text);
    return postId;
  });
  return getPost(context, user, createdId);
}

export async function updatePost(
  context: AppContext,
  user: AuthenticatedUser,
  postId: string,
  changes: z.output<typeof updatePostSchema>,
): Promise<PostResponse> {
  const post = await getPost(context, user, postId);
  if (changes.pinned !== undefined && !hasRole(user, "staff"))
    throw new ApiError("announcement_staff_only");
  if (changes.text !== undefined && post.authorId !== user.id) throw new ApiError("forbidden");
  await updateRow(context.database, posts, eq(posts.id, postId), changes);
  return { ...post, ...changes };
}

export async function deletePost(
  context: AppContext,
  user: AuthenticatedUser,
  postId: string,
): Promise<void> {
  const post = await getPost(context, user, postId);
  if (post.authorId !== user.id && !hasRole(user, "staff")) throw new ApiError("forbidden");
  await context.database.delete(posts).where(eq(posts.id, postId));
}
