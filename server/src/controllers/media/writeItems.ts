import { ApiError } from "@foyer/contract/errors/ApiError";
import { CONTENT_FIELDS_BY_MEDIA_TYPE, FILE_KINDS_BY_MEDIA_TYPE } from "@foyer/contract/mediaItems";
import type {
  createMediaItemSchema,
  MediaType,
  updateMediaItemSchema,
} from "@foyer/contract/mediaItems";
import { parseYouTubeVideoId } from "@foyer/contract/youtube";
import { eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { mediaItemBodyFiles, mediaItems } from "../../models/mediaItems.ts";
import type { MediaItemRow } from "../../models/mediaItems.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { assertFileKind } from "../files/references.ts";
import { parseBody } from "./body.ts";
import { notifyPublication } from "./publication.ts";
import { getMediaItem } from "./readItems.ts";
import type { MediaItemResponse } from "./readItems.ts";

type Changes = z.output<typeof updateMediaItemSchema>;

/** Returns the columns for the file or the video. A field of another type is ignored. */
async function resolveSourceColumns(
  transaction: Database,
  type: MediaType,
  { fileId, videoUrl, durationSec }: Changes,
): Promise<Partial<MediaItemRow>> {
  if (type === "video") {
    return { videoId: videoUrl && parseYouTubeVideoId(videoUrl), videoDurationSec: durationSec };
  }
  const fileKind = FILE_KINDS_BY_MEDIA_TYPE[type];
  if (!fileKind) return {};
  await assertFileKind(transaction, fileKind, "fileId", [fileId]);
  return { fileId };
}

/** Records the files that `markdown` refers to, and returns the columns derived from it. */
async function replaceBody(
  transaction: Database,
  { id, type }: MediaItemRow,
  markdown: string | null | undefined,
): Promise<Partial<MediaItemRow>> {
  if (markdown === undefined) return {};
  const { fileIds, readingMinutes, ...columns } = parseBody(markdown ?? "");
  await assertFileKind(transaction, "any", "body", fileIds);
  await transaction.delete(mediaItemBodyFiles).where(eq(mediaItemBodyFiles.mediaItemId, id));
  const rows = fileIds.map((fileId) => ({ mediaItemId: id, fileId }));
  if (rows.length > 0) await transaction.insert(mediaItemBodyFiles).values(rows);
  return { ...columns, readingMinutes: type === "article" ? readingMinutes : null };
}

/** `item` is locked by `transaction`. */
async function applyChanges(
  transaction: Database,
  item: MediaItemRow,
  changes: Changes,
  now: Date,
): Promise<void> {
  const { type } = item;
  const field = CONTENT_FIELDS_BY_MEDIA_TYPE[type];
  if (changes[field] === null || changes[field] === "") throw new ApiError("required", { field });
  const { title = item.title, featured, coverFileId } = changes;
  await assertFileKind(transaction, "image", "coverFileId", [coverFileId]);

  const publishedAt =
    changes.publishedAt === null ? now : (changes.publishedAt ?? item.publishedAt);
  const isGoingLive = item.isNotificationPending && publishedAt <= now;
  await transaction
    .update(mediaItems)
    .set({
      ...(await resolveSourceColumns(transaction, type, changes)),
      ...(await replaceBody(transaction, item, changes.body)),
      title,
      featured,
      coverFileId,
      publishedAt,
      isNotificationPending: item.isNotificationPending && !isGoingLive,
    })
    .where(eq(mediaItems.id, item.id));
  if (isGoingLive) await notifyPublication(transaction, { type, title, publishedAt }, now);
}

export async function createMediaItem(
  context: AppContext,
  user: AuthenticatedUser,
  { type, ...fields }: z.output<typeof createMediaItemSchema>,
): Promise<MediaItemResponse> {
  const now = context.clock.now();
  const id = await runTransaction(context.database, async (transaction) => {
    const item = requireRow(
      await transaction
        .insert(mediaItems)
        .values({ type, title: fields.title, publishedAt: now, isNotificationPending: true })
        .returning(),
    );
    await applyChanges(transaction, item, fields, now);
    return item.id;
  });
  return getMediaItem(context, user, id);
}

export async function updateMediaItem(
  context: AppContext,
  user: AuthenticatedUser,
  id: string,
  changes: Changes,
): Promise<MediaItemResponse> {
  await runTransaction(context.database, async (transaction) => {
    const item = requireRow(
      await transaction.select().from(mediaItems).where(eq(mediaItems.id, id)).for("update"),
    );
    await applyChanges(transaction, item, changes, context.clock.now());
  });
  return getMediaItem(context, user, id);
}

/** Its files lose their reference, and the clean-up job deletes them. */
export async function deleteMediaItem({ database }: AppContext, id: string): Promise<void> {
  requireRow(
    await database.delete(mediaItems).where(eq(mediaItems.id, id)).returning({ id: mediaItems.id }),
  );
}
