import { DrizzleQueryError } from "drizzle-orm";
import { pino } from "pino";
import type { Logger } from "pino";

/** Unwraps a Drizzle error, whose message holds the bound parameters, tokens included. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Keeps only safe properties: a pg error carries row values and can carry the whole client. */
function serializeError(value: unknown): Record<string, unknown> {
  const error = unwrapQueryError(value);
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { type: name, message, stack, code };
}

export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: {
      err: serializeError,
      // Query strings hold signatures and search terms.
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: url.split("?")[0],
      }),
    },
  });
}
