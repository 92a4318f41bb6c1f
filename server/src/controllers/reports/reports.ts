import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { createReportSchema, ReportStatus, ReportTargetType } from "@foyer/contract/reports";
import { and, eq, isNotNull, ne, or } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import { carpools } from "../../models/carpools.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import { posts } from "../../models/posts.ts";
import { reports } from "../../models/reports.ts";
import type { ReportRow } from "../../models/reports.ts";
import { notifyCarpoolHidden } from "../hub/carpoolRemoval.ts";

const AUTO_HIDE_REPORT_COUNT = 3;

const TARGETS = {
  post: { table: posts, referenceName: "postId", condition: undefined },
  housing: {
    table: hubEntries,
    referenceName: "hubEntryId",
    condition: eq(hubEntries.section, "housing"),
  },
  carpool: { table: carpools, referenceName: "carpoolId", condition: undefined },
} as const;

export const REPORT_ORDER = {
  direction: "desc",
  columns: { createdAt: reports.createdAt, id: reports.id },
} as const;

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** Serialises the reports and reviews of one target, so that each sees the others' effect. */
async function lockTarget(
  transaction: Database,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const { table, condition } = TARGETS[targetType];
  requireRow(
    await transaction
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.id, targetId), condition))
      .for("no key update"),
  );
}

async function setTargetHidden(
  context: AppContext,
  transaction: Database,
  { targetType, targetId }: ReportTarget,
  isHidden: boolean,
): Promise<void> {
  const { table } = TARGETS[targetType];
  const { rowCount } = await transaction
    .update(table)
    .set({ isHidden })
    .where(and(eq(table.id, targetId), ne(table.isHidden, isHidden)));
  if (rowCount && isHidden && targetType === "carpool") {
    await notifyCarpoolHidden(context, transaction, targetId);
  }
}

export function createReport(
  context: AppContext,
  reporterId: string,
  { reason, ...target }: z.output<typeof createReportSchema>,
): Promise<ReportRow> {
  const { targetType, targetId } = target;
  return runTransaction(context.database, async (transaction) => {
    await lockTarget(transaction, target);
    const [report] = await transaction
      .insert(reports)
      .values({
        targetType,
        [TARGETS[targetType].referenceName]: targetId,
        reporterId,
        reason,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!report) throw new ApiError("already_reported");

    // Without `isNotNull`, one student could hide a target by deleting and recreating their account.
    const openCount = await transaction.$count(
      reports,
      and(
        eq(reports.targetId, targetId),
        eq(reports.status, "open"),
        isNotNull(reports.reporterId),
      ),
    );
    if (openCount >= AUTO_HIDE_REPORT_COUNT)
      await setTargetHidden(context, transaction, target, true);
    return report;
  });
}

export async function getReport({ database }: AppContext, reportId: string): Promise<ReportRow> {
  return requireRow(await database.select().from(reports).where(eq(reports.id, reportId)));
}

export function listReports(
  { database }: AppContext,
  query: PageQuery & { status?: ReportStatus },
): Promise<Page<ReportRow>> {
  return fetchPage(REPORT_ORDER, query, ({ afterCursor, orderBy, limit }) =>
    database
      .select()
      .from(reports)
      .where(and(query.status && eq(reports.status, query.status), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

/** Settled reports keep their rows, so the same users cannot report a restored target again. */
export async function reviewReport(
  context: AppContext,
  reportId: string,
  status: Exclude<ReportStatus, "open">,
): Promise<ReportRow> {
  const report = await getReport(context, reportId);
  await runTransaction(context.database, async (transaction) => {
    await lockTarget(transaction, report);
    await setTargetHidden(context, transaction, report, status === "actioned");
    await transaction
      .update(reports)
      .set({ status })
      .where(
        and(
          eq(reports.targetId, report.targetId),
          or(ne(reports.status, "dismissed"), eq(reports.id, reportId)),
        ),
      );
  });
  return { ...report, status };
}
