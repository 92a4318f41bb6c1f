import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import type {
  mediaItemQuerySchema,
  mediaItemSchema,
  mediaItemSummarySchema,
} from "@foyer/contract/mediaItems";
import { and, eq, not, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage, preparePagedQuery } from "../../database/pagination.ts";
import type { PageClauses } from "../../database/pagination.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import type { PlaceholderValues, PreparableQuery } from "../../database/prepareQuery.ts";
import { matchSearchQuery } from "../../database/search.ts";
import { files } from "../../models/files.ts";
import { mediaItems } from "../../models/mediaItems.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { signFileUrl, signImageUrl } from "../files/urls.ts";
import type { ImageVariant } from "../files/urls.ts";
import { signBodyReferences } from "./body.ts";

type ListQuery = z.output<typeof mediaItemQuerySchema>;
type SummaryResponse = z.input<typeof mediaItemSummarySchema>;
export type MediaItemResponse = z.input<typeof mediaItemSchema>;

const SUMMARY_COLUMNS = {
  id: mediaItems.id,
  type: mediaItems.type,
  title: mediaItems.title,
  readingMinutes: mediaItems.readingMinutes,
  fileId: mediaItems.fileId,
  coverFileId: mediaItems.coverFileId,
  videoId: mediaItems.videoId,
  featured: mediaItems.featured,
  publishedAt: mediaItems.publishedAt,
  durationSec: sql<number | null>`coalesce(${files.durationSec}, ${mediaItems.videoDurationSec})`,
  pageCount: files.pageCount,
  fileSize: files.size,
  fileFormat: files.format,
  fileHasImage: files.hasImage,
};
const NEWEST_FIRST = {
  direction: "desc",
  columns: { publishedAt: mediaItems.publishedAt, id: mediaItems.id },
} as const;
/** The subquery lets PostgreSQL reuse one plan, as in `preparePagedQuery`. */
const IS_VISIBLE = sql`${mediaItems.publishedAt} <= (select ${sql.placeholder("visibleUntil")}::timestamptz)`;

const selectItem = prepareQuery("select_media_item", (database) =>
  database
    .select({ ...SUMMARY_COLUMNS, body: mediaItems.body })
    .from(mediaItems)
    .leftJoin(files, eq(files.id, mediaItems.fileId))
    .where(and(eq(mediaItems.id, sql.placeholder("id")), IS_VISIBLE)),
);
type SummaryRow = Omit<Awaited<ReturnType<typeof selectItem>>[number], "body">;

function buildListQuery(
  database: Database,
  { type, featured, query }: ListQuery,
  { afterCursor, orderBy, limit }: PageClauses,
): PreparableQuery<SummaryRow[]> & { execute(values: PlaceholderValues): Promise<SummaryRow[]> } {
  const conditions: (SQL | undefined)[] = [IS_VISIBLE, afterCursor];
  if (type) conditions.push(eq(mediaItems.type, type));
  // Not a parameter, which would keep a prepared plan from using the partial index.
  const isFeatured = sql`${mediaItems.featured}`;
  if (featured !== undefined) conditions.push(featured ? isFeatured : not(isFeatured));
  return database
    .select(SUMMARY_COLUMNS)
    .from(mediaItems)
    .leftJoin(files, eq(files.id, mediaItems.fileId))
    .where(and(...conditions, matchSearchQuery(mediaItems.searchText, query)))
    .orderBy(...orderBy)
    .limit(limit);
}

const preparedLists = new Map<string, ReturnType<typeof preparePagedQuery<"id", SummaryRow>>>();

/** Each combination of `type` and `featured` is prepared once. A search is planned for its words. */
function fetchSummaries(
  database: Database,
  listQuery: ListQuery,
  values: PlaceholderValues,
): Promise<Page<SummaryRow>> {
  if (listQuery.query) {
    return fetchPage(NEWEST_FIRST, listQuery, (clauses) =>
      buildListQuery(database, listQuery, clauses).execute(values),
    );
  }
  const name = `list_media_items_${listQuery.type}_${listQuery.featured}`;
  const selectPage =
    preparedLists.get(name) ??
    preparePagedQuery(name, NEWEST_FIRST, (connection, clauses) =>
      buildListQuery(connection, listQuery, clauses),
    );
  preparedLists.set(name, selectPage);
  return selectPage(database, listQuery, values);
}

function toSummary(context: AppContext, row: SummaryRow, variant: ImageVariant): SummaryResponse {
  const { fileId, fileFormat } = row;
  const imageFileId = row.coverFileId ?? (row.fileHasImage ? fileId : null);
  return {
    coverUrl: imageFileId && signImageUrl(context, imageFileId, variant),
    fileUrl: fileId && fileFormat && signFileUrl(context, fileId, fileFormat),
    isScheduled: row.publishedAt > context.clock.now(),
    ...row,
  };
}

function getVisibleUntil(
  { clock }: AppContext,
  user: AuthenticatedUser,
  includeScheduled = false,
): Date | "infinity" {
  return includeScheduled && hasRole(user, "staff") ? "infinity" : clock.now();
}

export async function listMediaItems(
  context: AppContext,
  user: AuthenticatedUser,
  listQuery: ListQuery,
): Promise<Page<SummaryResponse>> {
  const visibleUntil = getVisibleUntil(context, user, listQuery.includeScheduled);
  const page = await fetchSummaries(context.database, listQuery, { visibleUntil });
  return mapPage(page, (row) => toSummary(context, row, "thumbnail"));
}

export async function getMediaItem(
  context: AppContext,
  user: AuthenticatedUser,
  id: string,
): Promise<MediaItemResponse> {
  const visibleUntil = getVisibleUntil(context, user, true);
  const row = requireRow(await selectItem(context.database, { id, visibleUntil }));
  return {
    ...toSummary(context, row, "full"),
    coverFileId: row.coverFileId,
    body: row.body && signBodyReferences(context, row.body),
  };
}
