import { toInstant } from "@foyer/contract/core/time";
import type { SalesQuery, SalesRow } from "@foyer/contract/sales";
import { and, eq, gt, gte, isNotNull, lt, sql, sum } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { AppContext } from "../../context.ts";
import { checkouts } from "../../models/checkouts.ts";
import { refunds } from "../../models/refunds.ts";

function isInRange(instant: PgColumn, { from, to }: SalesQuery, timeZone: string): SQL | undefined {
  return and(
    isNotNull(instant),
    from ? gte(instant, toInstant(from, "00:00", timeZone)) : undefined,
    to ? lt(instant, toInstant(to, "00:00", timeZone)) : undefined,
  );
}

/** Sums money that has moved, so the card rows equal the gateway's ledger. */
export function getSalesTotals(
  { database, config }: AppContext,
  query: SalesQuery,
): Promise<SalesRow[]> {
  const timeZone = config.SCHOOL_TIME_ZONE;
  const { kind, paymentMethod } = checkouts;
  const transfers = unionAll(
    database
      .select({
        kind,
        paymentMethod,
        instant: sql`${checkouts.capturedAt}`.as("instant"),
        amount: sql`${checkouts.capturedAmount}`.as("amount"),
      })
      .from(checkouts)
      .where(
        and(gt(checkouts.capturedAmount, 0), isInRange(checkouts.capturedAt, query, timeZone)),
      ),
    database
      .select({
        kind,
        paymentMethod,
        instant: sql`${refunds.completedAt}`.as("instant"),
        amount: sql`-${refunds.amount}`.as("amount"),
      })
      .from(refunds)
      .innerJoin(checkouts, eq(checkouts.id, refunds.checkoutId))
      .where(isInRange(refunds.completedAt, query, timeZone)),
  ).as("transfers");

  const { instant, amount } = transfers;
  return database
    .select({
      period:
        sql<string>`date_trunc(${query.interval}, ${instant} at time zone ${timeZone})::date`.as(
          "period",
        ),
      kind: transfers.kind,
      paymentMethod: transfers.paymentMethod,
      saleCount: sql`count(*) filter (where ${amount} > 0)`.mapWith(Number),
      grossAmount: sum(sql`greatest(${amount}, 0)`).mapWith(Number),
      refundedAmount: sum(sql`greatest(-${amount}, 0)`).mapWith(Number),
      netAmount: sum(amount).mapWith(Number),
    })
    .from(transfers)
    .groupBy((row) => [row.period, row.kind, row.paymentMethod])
    .orderBy((row) => [row.period, row.kind, row.paymentMethod]);
}
