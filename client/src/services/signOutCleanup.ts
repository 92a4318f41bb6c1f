type Cleanup = () => unknown;

const cleanups = new Set<Cleanup>();

/** Runs `cleanup` whenever a session ends or starts. Returns the function that unregisters it. */
export function registerSignOutCleanup(cleanup: Cleanup): () => void {
  cleanups.add(cleanup);
  return () => {
    cleanups.delete(cleanup);
  };
}

/** Starts every clean-up synchronously. One that fails does not stop the others. */
export async function runSignOutCleanups(): Promise<void> {
  const results = await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup()));
  for (const result of results) {
    if (result.status === "rejected") console.error("A sign-out clean-up failed", result.reason);
  }
}
