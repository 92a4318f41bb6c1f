import { setTimeout } from "node:timers/promises";
import { setMaxListeners } from "node:events";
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

async function repeatJob(
  context: AppContext,
  job: PeriodicJob,
  signal: AbortSignal,
): Promise<void> {
  while (await setTimeout(job.intervalSeconds * 1000, true, { signal }).catch(() => false)) {
    await job.run(context).catch((error: unknown) => {
      context.logger.error({ err: error, job: job.run.name }, "periodic job failed");
    });
  }
}

export async function startJobRunner(context: AppContext): Promise<JobRunner> {
  const pgPool = createPool(context.config.DATABASE_URL, QUEUE_POOL_SIZE, context.logger);
  const queueRunner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    parsedCronItems: [],
    taskList: Object.fromEntries(
      Object.entries(QUEUED_JOBS).map(([name, handler]) => [name, createTask(context, handler)]),
    ),
    // Batched results are retried after a lost connection; an unbatched failure stops its worker.
    preset: { worker: { completeJobBatchDelay: 10, failJobBatchDelay: 10 } },
  });

  const abortController = new AbortController();
  setMaxListeners(PERIODIC_JOBS.length, abortController.signal);
  const loops = PERIODIC_JOBS.map((job) => repeatJob(context, job, abortController.signal));

  return {
    async stop() {
      abortController.abort();
      await Promise.all([queueRunner.stop(), ...loops]);
      await pgPool.end();
    },
  };
}
