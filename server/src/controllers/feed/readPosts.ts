import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { isPollClosed } from "@foyer/contract/posts";
import type { postSchema } from "@foyer/contract/posts";
import { and, eq, getTableColumns, not, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { mapPage, preparePagedQuery } from "../../database/pagination.ts";
import type { PageClauses } from "../../database/pagination.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import type { PreparableQuery } from "../../database/prepareQuery.ts";
import { associations } from "../../models/associations.ts";
import { pollOptions, postImages, posts, votes } from "../../models/posts.ts";
import { reports } from "../../models/reports.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { signImageUrl } from "../files/urls.ts";

export type PostResponse = z.input<typeof postSchema>;

type PostRow = typeof posts.$inferSelect & {
  authorName: string | null;
  authorPhotoFileId: string | null;
  associationName: string | null;
  imageFileIds: string[];
  options: { id: string; label: string; votes: number }[] | null;
  votedOptionId: string | null;
  reportCount: number;
};

const FEED_ORDER = {
  direction: "desc",
  columns: { pinned: posts.pinned, sequenceNumber: posts.sequenceNumber },
} as const;

function buildPostQuery(
  database: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Omit<PageClauses, "afterCursor">,
): PreparableQuery<PostRow[]> {
  return database
    .select({
      ...getTableColumns(posts),
      authorName: users.displayName,
      authorPhotoFileId: users.photoFileId,
      associationName: associations.name,
      imageFileIds: sql<string[]>`array(
        select ${postImages.fileId} from ${postImages}
        where ${postImages.postId} = ${posts.id} order by ${postImages.position})`,
      options: sql<PostRow["options"]>`(
        select json_agg(
          json_build_object(
            'id', ${pollOptions.id}, 'label', ${pollOptions.label}, 'votes', ${pollOptions.voteCount})
          order by ${pollOptions.position})
        from ${pollOptions} where ${posts.kind} = 'poll' and ${pollOptions.postId} = ${posts.id})`,
      votedOptionId: sql<string | null>`(
        select ${votes.optionId} from ${votes}
        where ${posts.kind} = 'poll' and ${votes.postId} = ${posts.id}
          and ${votes.userId} = ${sql.placeholder("userId")})`,
      reportCount: sql<number>`(
        select count(*)::int from ${reports}
        where ${reports.postId} = ${posts.id} and ${reports.status} = 'open')`,
    })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.authorId))
    .leftJoin(associations, eq(associations.id, posts.associationId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

const selectFeedPage = preparePagedQuery("select_feed", FEED_ORDER, (database, clauses) =>
  buildPostQuery(database, and(not(posts.isHidden), clauses.afterCursor), clauses),
);

const selectPost = prepareQuery("select_post", (database) =>
  buildPostQuery(database, eq(posts.id, sql.placeholder("postId")), { orderBy: [], limit: 1 }),
);

function toPostResponse(context: AppContext, user: AuthenticatedUser, row: PostRow): PostResponse {
  const canSeeResults =
    row.votedOptionId !== null || isPollClosed(row.pollClosesAt, context.clock.now());
  return {
    authorPhotoUrl:
      row.authorPhotoFileId && signImageUrl(context, row.authorPhotoFileId, "thumbnail"),
    imageUrls: row.imageFileIds.map((fileId) => signImageUrl(context, fileId, "full")),
    thumbnailUrls: row.imageFileIds.map((fileId) => signImageUrl(context, fileId, "thumbnail")),
    pollOptions:
      row.options?.map((option) => (canSeeResults ? option : { ...option, votes: null })) ?? null,
    status: row.isHidden ? "hidden" : "visible",
    ...row,
    reportCount: hasRole(user, "staff") ? row.reportCount : null,
  };
}

export async function listFeed(
  context: AppContext,
  user: AuthenticatedUser,
  pageQuery: PageQuery,
): Promise<Page<PostResponse>> {
  const page = await selectFeedPage(context.database, pageQuery, { userId: user.id });
  return mapPage(page, (row) => toPostResponse(context, user, row));
}

/** A hidden post exists for staff only. */
export async function getPost(
  context: AppContext,
  user: AuthenticatedUser,
  postId: string,
): Promise<PostResponse> {
  const row = requireRow(await selectPost(context.database, { postId, userId: user.id }));
  if (row.isHidden && !hasRole(user, "staff")) throw new ApiError("not_found");
  return toPostResponse(context, user, row);
}
