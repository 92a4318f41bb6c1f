export interface WorkerPool {
  close(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  return { close: () => Promise.resolve() };
}
