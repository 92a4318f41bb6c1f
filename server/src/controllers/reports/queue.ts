import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import type { queuedReportSchema, ReportStatus } from "@foyer/contract/reports";
import { and, countDistinct, eq, getTableColumns, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import { carpools } from "../../models/carpools.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import { pollOptions, postImages, posts } from "../../models/posts.ts";
import { reports } from "../../models/reports.ts";
import { users } from "../../models/users.ts";
import { signImageUrl } from "../files/urls.ts";
import { REPORT_ORDER } from "./reports.ts";

const MAX_LISTED_REASONS = 20;

const siblings = alias(reports, "siblings");
const isSibling = and(eq(siblings.targetId, reports.targetId), eq(siblings.status, reports.status));

/** Exactly one of the three target tables joins to each report. */
const TARGET_FIELDS = {
  title: sql<
    string | null
  >`coalesce(${hubEntries.title}, ${carpools.from} || ' → ' || ${carpools.to})`,
  text: sql<string>`concat_ws(E'\n', ${posts.text}, ${hubEntries.body}, (
    select string_agg('• ' || ${pollOptions.label}, E'\n' order by ${pollOptions.position})
    from ${pollOptions} where ${pollOptions.postId} = ${posts.id}))`,
  authorName: sql<string | null>`nullif(${users.displayName}, '')`,
  imageFileIds: sql<string[]>`array_remove(array(
    select ${postImages.fileId} from ${postImages}
    where ${postImages.postId} = ${posts.id} order by ${postImages.position}
  ) || ${hubEntries.coverFileId}, null)`,
  isHidden: sql<boolean>`coalesce(${posts.isHidden}, ${hubEntries.isHidden}, ${carpools.isHidden})`,
};

/** Lists each target once, under its earliest report of `query.status`. */
export async function listReportQueue(
  context: AppContext,
  query: PageQuery & { status: ReportStatus },
): Promise<Page<z.input<typeof queuedReportSchema>>> {
  const { database } = context;
  const reasons = database
    .select({ reason: siblings.reason })
    .from(siblings)
    .where(isSibling)
    .orderBy(siblings.createdAt);
  const earlierReports = database
    .select()
    .from(siblings)
    .where(
      and(
        isSibling,
        sql`(${siblings.createdAt}, ${siblings.id}) < (${reports.createdAt}, ${reports.id})`,
      ),
    );

  const page = await fetchPage(REPORT_ORDER, query, ({ afterCursor, orderBy, limit }) =>
    database
      .select({
        ...getTableColumns(reports),
        reasons: sql<string[]>`array${reasons}`,
        target: TARGET_FIELDS,
      })
      .from(reports)
      .leftJoin(posts, eq(posts.id, reports.postId))
      .leftJoin(hubEntries, eq(hubEntries.id, reports.hubEntryId))
      .leftJoin(carpools, eq(carpools.id, reports.carpoolId))
      .leftJoin(users, eq(users.id, sql`coalesce(${posts.authorId}, ${carpools.driverId})`))
      .where(and(eq(reports.status, query.status), notExists(earlierReports), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
  return mapPage(page, (row) => ({
    ...row,
    reportCount: row.reasons.length,
    reasons: [...new Set(row.reasons)].slice(0, MAX_LISTED_REASONS),
    target: {
      ...row.target,
      imageUrls: row.target.imageFileIds.map((fileId) =>
        signImageUrl(context, fileId, "thumbnail"),
      ),
    },
  }));
}

export async function countReportedTargets({ database }: AppContext): Promise<{ count: number }> {
  return requireRow(
    await database
      .select({ count: countDistinct(reports.targetId) })
      .from(reports)
      .where(eq(reports.status, "open")),
  );
}
