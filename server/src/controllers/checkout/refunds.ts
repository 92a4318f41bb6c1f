import type { EndReason, PaymentMethod } from "@foyer/contract/checkout";
import { and, eq, isNull, lte, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { checkouts } from "../../models/checkouts.ts";
import { refunds } from "../../models/refunds.ts";
import { drainBatches, GATEWAY_BATCH_SIZE } from "./batches.ts";
import { addToCounter } from "./counters.ts";
import { callGateway } from "./gateway.ts";

const MIN_RETRY_DELAY_SECONDS = 15;
const MAX_RETRY_DOUBLINGS = 8;
const MAX_ERROR_LENGTH = 500;

export interface DueRefund {
  checkoutId: string;
  amount: number;
  paymentMethod: PaymentMethod;
}

interface ClaimedRefund {
  id: string;
  amount: number;
  paymentId: string;
}

/** The one refund path. Call it in the transaction that makes the refunds due, with the buyers locked. */
export async function recordRefunds(
  context: AppContext,
  transaction: Database,
  dueRefunds: DueRefund[],
  reason: EndReason,
): Promise<void> {
  const now = context.clock.now();
  const rows = dueRefunds
    .filter((refund) => refund.amount > 0)
    .map(({ checkoutId, amount, paymentMethod }) => ({
      checkoutId,
      amount,
      reason,
      createdAt: now,
      nextAttemptAt: paymentMethod === "card" ? now : null,
      completedAt: paymentMethod === "card" ? null : now,
    }));
  if (rows.length === 0) return;

  await transaction.insert(refunds).values(rows);
  await addToCounter(
    transaction,
    checkouts.refundedAmount,
    rows.map((row) => [row.checkoutId, row.amount]),
  );
  const batchCount = Math.ceil(rows.length / GATEWAY_BATCH_SIZE);
  await enqueueJobs(transaction, "sendRefundBatch", Array.from({ length: batchCount }));
}

/** Scheduling the next attempt is the claim, so a refund survives a crash during this attempt. */
function claimRefunds({ database, clock }: AppContext, condition: SQL): Promise<ClaimedRefund[]> {
  const refundIds = database
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(condition, isNull(refunds.completedAt)))
    .orderBy(refunds.nextAttemptAt)
    .limit(GATEWAY_BATCH_SIZE)
    .for("no key update", { skipLocked: true });
  return database
    .update(refunds)
    .set({
      attemptCount: sql`attempt_count + 1`,
      nextAttemptAt: sql`${clock.now()}::timestamptz + make_interval(
        secs => ${MIN_RETRY_DELAY_SECONDS} * 2 ^ least(attempt_count, ${MAX_RETRY_DOUBLINGS}))`,
    })
    .from(checkouts)
    .where(and(sql`${refunds.id} = any(array${refundIds})`, eq(checkouts.id, refunds.checkoutId)))
    .returning({ id: refunds.id, amount: refunds.amount, paymentId: sql<string>`payment_id` });
}

async function attemptRefund(
  context: AppContext,
  { id, amount, paymentId }: ClaimedRefund,
): Promise<boolean> {
  const lastError = await callGateway(context, (gateway) =>
    gateway.refundPayment({ paymentId, amount, idempotencyKey: id }),
  ).then(
    () => null,
    (error: Error) => String(error.cause ?? error).slice(0, MAX_ERROR_LENGTH),
  );
  const isCompleted = lastError === null;
  await context.database
    .update(refunds)
    .set(isCompleted ? { completedAt: context.clock.now(), nextAttemptAt: null } : { lastError })
    .where(and(eq(refunds.id, id), isNull(refunds.completedAt)));
  return isCompleted;
}

/** Sends one batch of the incomplete refunds that match `condition`; returns a success flag for each. */
export async function sendRefunds(context: AppContext, condition: SQL): Promise<boolean[]> {
  const claimedRefunds = await claimRefunds(context, condition);
  return Promise.all(claimedRefunds.map((refund) => attemptRefund(context, refund)));
}

function buildDueCondition({ clock }: AppContext): SQL {
  return lte(refunds.nextAttemptAt, clock.now());
}

/** Queued with new refunds, so that they are sent at once. */
export async function sendRefundBatch(context: AppContext): Promise<void> {
  await sendRefunds(context, buildDueCondition(context));
}

/** Retries without a limit on attempts, which the job queue has. */
export function retryDueRefunds(context: AppContext): Promise<void> {
  return drainBatches(() => sendRefunds(context, buildDueCondition(context)));
}
