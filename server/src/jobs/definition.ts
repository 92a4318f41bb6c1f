import type { AppContext } from "../context.ts";

/** Handlers by job name. A job runs at least once; a failed one is retried with a growing delay. */
export type QueuedJobs = Record<string, (context: AppContext, payload: never) => Promise<void>>;

/**
 * Runs on a timer in every process, so it must be safe to run concurrently with itself.
 * It decides what is due from the injected `Clock`.
 */
export interface PeriodicJob {
  intervalSeconds: number;
  run: (context: AppContext) => Promise<void>;
}
