import type { FastifyInstance } from "fastify";
import { StartupError } from "./config/StartupError.ts";

const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

/** Listens on the configured host and port, and returns the address. */
export async function startListening(app: FastifyInstance): Promise<string> {
  const { HOST: host, PORT: port } = app.context.config;
  return app.listen({ host, port, backlog: 4096 }).catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.message}): change HOST or PORT`,
    );
  });
}

/** On SIGTERM or SIGINT, finishes the requests and jobs under way, then exits. */
export function closeOnSignals(app: FastifyInstance): void {
  let isClosing = false;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      app.log.info({ signal }, "shutting down");
      // A keep-alive connection that was busy at the signal would otherwise stay open until its timeout.
      setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
      app.close(() => process.exit(0));
    });
  }
}
