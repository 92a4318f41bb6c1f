import { ApiError } from "@foyer/contract/errors/ApiError";
import { Tinypool } from "tinypool";
import { WORKER_FILE } from "../paths.ts";
import type { TaskInput, TaskName, TaskOutcome, TaskResult } from "../worker.ts";

const IDLE_TIMEOUT_MS = 15_000;
/** Ends a worker that a malformed file keeps busy. */
const TASK_TIMEOUT_MS = 180_000;

/** Runs CPU-bound tasks off the event loop, in workers that exit when idle to free their memory. */
export interface WorkerPool {
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskResult<Name>>;
  close(): Promise<void>;
}

/**
 * Processes, because glibc keeps the memory that libvips frees even after a thread has exited,
 * and because a decoder that crashes on an upload must not end the server.
 */
function createProcessPool(maxProcessCount: number): Tinypool {
  const pool = new Tinypool({
    filename: WORKER_FILE,
    name: "runTask",
    runtime: "child_process",
    serialization: "advanced",
    execArgv: [],
    minThreads: 0,
    maxThreads: maxProcessCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Emitted when an idle process is killed. The next task starts another.
  pool.on("error", () => {});
  return pool;
}

export function createWorkerPool(): WorkerPool {
  const filePool = createProcessPool(2);
  // Separate, so that a pass never waits behind a large upload.
  const passPool = createProcessPool(1);

  return {
    async runTask<Name extends TaskName>(
      name: Name,
      input: TaskInput<Name>,
    ): Promise<TaskResult<Name>> {
      const pool = name === "signPass" ? passPool : filePool;
      const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
      const outcome: TaskOutcome = await pool.run({ name, input }, { signal });
      if ("code" in outcome) throw new ApiError(outcome.code, outcome.details as never);
      return outcome.result as TaskResult<Name>;
    },
    async close() {
      await Promise.all([filePool.destroy(), passPool.destroy()]);
    },
  };
}
