import { constants, getPriority, setPriority } from "node:os";
import { ApiError } from "@foyer/contract/errors/ApiError";

// When every core is busy, scans and checkouts come first. Only root may raise a priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

/** Imported on demand, so that a worker loads only the libraries of the tasks that it runs. */
const TASK_LOADERS = {
  inspectAudio: async () => (await import("./workers/audio.ts")).inspectAudio,
  inspectImage: async () => (await import("./workers/image.ts")).inspectImage,
  inspectPdf: async () => (await import("./workers/pdf.ts")).inspectPdf,
  signPass: async () => (await import("./workers/pass.ts")).signPass,
};

export type TaskName = keyof typeof TASK_LOADERS;
type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_LOADERS)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<Task<Name>>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<Task<Name>>>;

/** An error loses its class on its way out of a worker, so an `ApiError` travels as data. */
export type TaskOutcome = { result: unknown } | Pick<ApiError, "code" | "details">;

export async function runTask(request: { name: TaskName; input: never }): Promise<TaskOutcome> {
  const executeTask = await TASK_LOADERS[request.name]();
  try {
    return { result: await executeTask(request.input) };
  } catch (error) {
    if (error instanceof ApiError) return { code: error.code, details: error.details };
    throw error;
  }
}
