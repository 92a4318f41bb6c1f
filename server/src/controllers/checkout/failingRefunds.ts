import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import type { refundSchema } from "@foyer/contract/payments";
import { and, eq, getTableColumns, gte, isNotNull, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import type { PageClauses } from "../../database/pagination.ts";
import { checkouts } from "../../models/checkouts.ts";
import { refunds } from "../../models/refunds.ts";
import { users } from "../../models/users.ts";
import { sendRefunds } from "./refunds.ts";
import { joinLineTitles } from "./responses.ts";

/** A single failure is usually transient, so it is not shown to staff. */
const MIN_FAILING_ATTEMPTS = 2;

type RefundResponse = z.input<typeof refundSchema>;

async function selectRefunds(
  { database }: AppContext,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, "orderBy" | "limit">,
): Promise<RefundResponse[]> {
  const rows = await database
    .select({
      ...getTableColumns(refunds),
      kind: checkouts.kind,
      lines: checkouts.lines,
      paymentId: checkouts.paymentId,
      displayName: users.displayName,
    })
    .from(refunds)
    .innerJoin(checkouts, eq(checkouts.id, refunds.checkoutId))
    .innerJoin(users, eq(users.id, checkouts.userId))
    .where(condition)
    // `completedAt` is null in a whole page, but its index serves the order only if it is named.
    .orderBy(refunds.completedAt, ...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, title: joinLineTitles(row.lines) }));
}

export function listFailingRefunds(
  context: AppContext,
  query: PageQuery,
): Promise<Page<RefundResponse>> {
  const isFailing = and(
    isNull(refunds.completedAt),
    isNotNull(refunds.lastError),
    gte(refunds.attemptCount, MIN_FAILING_ATTEMPTS),
  );
  return fetchPage(
    { direction: "asc", columns: { createdAt: refunds.createdAt, id: refunds.id } },
    query,
    (clauses) => selectRefunds(context, and(isFailing, clauses.afterCursor), clauses),
  );
}

export async function retryRefund(context: AppContext, id: string): Promise<RefundResponse> {
  await sendRefunds(context, eq(refunds.id, id));
  return requireRow(await selectRefunds(context, eq(refunds.id, id), { orderBy: [], limit: 1 }));
}
