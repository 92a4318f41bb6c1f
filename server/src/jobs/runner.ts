import { setTimeout } from "node:timers/promises";
import { once, setMaxListeners } from "node:events";
import { run } from "graphile-worker";
import type { Task } from "graphile-worker";
import { unwrapQueryError } from "../config/logger.ts";
import type { AppContext } from "../context.ts";
import { createPool } from "../database/connection.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";
import { createJobLogger } from "./logger.ts";
import { PERIODIC_JOBS, QUEUED_JOBS } from "./registry.ts";

const JOB_CONCURRENCY = 4;
/** The queue has its own pool: one connection listens, and the others fetch and complete jobs. */
const QUEUE_POOL_SIZE = 4;
const QUEUE_RESTART_DELAY_MS = 1000;

export interface JobRunner {
  /** Resolves once the jobs under way have ended. */
  stop(): Promise<void>;
}

function createTask(context: AppContext, handler: QueuedJobs[string]): Task {
  return (payload) =>
    handler(context, payload as never).catch((error: unknown) => {
      // The queue logs and stores the message of what is thrown.
      throw unwrapQueryError(error);
    });
}

/** Resolves with true after `delayMs`, or with false as soon as `signal` aborts. */
function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<boolean> {
  return setTimeout(delayMs, true, { signal }).catch(() => false);
}

async function repeatJob(
  context: AppContext,
  job: PeriodicJob,
  signal: AbortSignal,
): Promise<void> {
  while (await waitUnlessAborted(job.intervalSeconds * 1000, signal)) {
    await job.run(context).catch((error: unknown) => {
      context.logger.error({ err: error, job: job.run.name }, "periodic job failed");
    });
  }
}

/** graphile-worker stops for good when a lost connection keeps it from saving a job's result. */
async function superviseQueue(context: AppContext, signal: AbortSignal): Promise<void> {
  const pgPool = createPool(context.config.DATABASE_URL, QUEUE_POOL_SIZE, context.logger);
  const aborted = once(signal, "abort");
  do {
    try {
      const runner = await run({
        pgPool,
        concurrency: JOB_CONCURRENCY,
        noHandleSignals: true,
        logger: createJobLogger(context.logger),
        parsedCronItems: [],
        taskList: Object.fromEntries(
          Object.entries(QUEUED_JOBS).map(([name, handler]) => [
            name,
            createTask(context, handler),
          ]),
        ),
        // With batching, that failure ends the whole runner. Without it, one worker ends unnoticed.
        preset: { worker: { completeJobBatchDelay: 10, failJobBatchDelay: 10 } },
      });
      // After a fatal error the runner takes no job, but its promise may never settle.
      const fatalError = once(runner.events, "pool:fatalError");
      await Promise.race([runner.promise, fatalError, aborted]);
      if (signal.aborted) await Promise.race([runner.stop(), fatalError]);
    } catch (error) {
      context.logger.error({ err: error }, "job queue stopped");
    }
  } while (await waitUnlessAborted(QUEUE_RESTART_DELAY_MS, signal));
  await pgPool.end();
}

export function startJobRunner(context: AppContext): JobRunner {
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(Infinity, signal);
  const loops = [
    superviseQueue(context, signal),
    ...PERIODIC_JOBS.map((job) => repeatJob(context, job, signal)),
  ];
  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },
  };
}
