import type { RequestOptions } from "./api";
import { hasErrorCode, RequestError } from "./requestError";

/** The first timeouts are short for a lost packet, and the later ones allow for a slow link. */
const ATTEMPT_TIMEOUTS_MS = [2000, 3000, 4000, 6000];
const RETRY_DELAY_MS = 400;

export function isTransientError(error: unknown): boolean {
  return (
    hasErrorCode(error, "offline", "timeout") ||
    (error instanceof RequestError && error.status >= 500)
  );
}

/** Repeats an idempotent request that gets no answer, for as long as `shouldRetry` returns true. */
export async function retryRequest<Result>(
  sendAttempt: (options: RequestOptions) => Promise<Result>,
  shouldRetry: () => boolean = () => true,
): Promise<Result> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      return await sendAttempt({ timeoutMs: ATTEMPT_TIMEOUTS_MS[attemptIndex] });
    } catch (error) {
      const isLastAttempt = attemptIndex === ATTEMPT_TIMEOUTS_MS.length - 1;
      if (isLastAttempt || !isTransientError(error) || !shouldRetry()) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
