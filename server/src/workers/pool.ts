import { ApiError } from "@foyer/contract/errors/ApiError";
import { Piscina } from "piscina";
import { WORKER_FILE } from "../paths.ts";
import type { TaskInput, TaskName, TaskOutcome, TaskResult } from "../worker.ts";

/** sharp occupies one of libuv's four threads per task; the rest stay free for file reads. */
const FILE_THREAD_COUNT = 2;
const PASS_THREAD_COUNT = 1;
const IDLE_TIMEOUT_MS = 15_000;
/** Ends a thread that a malformed file keeps busy. */
const TASK_TIMEOUT_MS = 180_000;

/** Runs CPU-bound tasks off the event loop, in threads that exit when idle to free their memory. */
export interface WorkerPool {
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskResult<Name>>;
  close(): Promise<void>;
}

function createThreadPool(maxThreads: number): Piscina<unknown, TaskOutcome> {
  return new Piscina({
    filename: WORKER_FILE,
    name: "runTask",
    minThreads: 0,
    maxThreads,
    idleTimeout: IDLE_TIMEOUT_MS,
    recordTiming: false,
    execArgv: [],
  });
}

export function createWorkerPool(): WorkerPool {
  const filePool = createThreadPool(FILE_THREAD_COUNT);
  // Separate, so that a pass never waits behind a large upload.
  const passPool = createThreadPool(PASS_THREAD_COUNT);
  return {
    async runTask<Name extends TaskName>(
      name: Name,
      input: TaskInput<Name>,
    ): Promise<TaskResult<Name>> {
      const pool = name === "signPass" ? passPool : filePool;
      const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
      const outcome = await pool.run({ name, input }, { signal });
      if ("code" in outcome) throw new ApiError(outcome.code, outcome.details as never);
      return outcome.result as TaskResult<Name>;
    },
    async close() {
      await Promise.all([filePool.destroy(), passPool.destroy()]);
    },
  };
}
