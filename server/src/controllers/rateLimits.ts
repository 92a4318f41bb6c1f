import { ApiError } from "@foyer/contract/errors/ApiError";
import { addSeconds } from "date-fns/addSeconds";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { eq, lte, sql } from "drizzle-orm";
import type { AppContext } from "../context.ts";
import { requireRow } from "../database/errors.ts";
import { rateLimits } from "../models/rateLimits.ts";
import { computeHmac } from "./secrets.ts";

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

/** Counts one request for `key`, and throws `rate_limited` past the limit. Keys are stored hashed. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const now = context.clock.now();
  const isExpired = lte(rateLimits.expiresAt, now);
  const { requestCount, expiresAt } = requireRow(
    await context.database
      .insert(rateLimits)
      .values({
        keyHash: computeHmac(context, limit.name, key),
        requestCount: 1,
        expiresAt: addSeconds(now, limit.windowSeconds),
      })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (requestCount > limit.maxRequests) {
    const retryAfterMinutes = differenceInMinutes(expiresAt, now, { roundingMethod: "ceil" });
    throw new ApiError("rate_limited", { retryAfterMinutes });
  }
}

export async function resetRateLimit(
  context: AppContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await context.database
    .delete(rateLimits)
    .where(eq(rateLimits.keyHash, computeHmac(context, limit.name, key)));
}

export async function deleteExpiredRateLimits({ database, clock }: AppContext): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, clock.now()));
}
