/** Rejects when `operation` has not settled within `timeoutMs`. The operation is not cancelled. */
export async function enforceTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
