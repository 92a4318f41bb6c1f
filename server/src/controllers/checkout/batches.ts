/** How many gateway calls a job has in flight. */
export const GATEWAY_BATCH_SIZE = 10;

/**
 * Repeats `processBatch`, which returns one success flag per item, until a batch has no success:
 * either nothing is due, or the gateway is down and the job's next run continues.
 */
export async function drainBatches(processBatch: () => Promise<boolean[]>): Promise<void> {
  let results: boolean[];
  do {
    results = await processBatch();
  } while (results.includes(true));
}
