import cors from "@fastify/cors";
import { SERVER_TIME_HEADER } from "@foyer/contract/system";
import { fastify, LogController } from "fastify";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import helmet from "helmet";
import type { AppContext, Dependencies } from "./context.ts";
import { createDatabase, createPool } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrate.ts";
import { startJobRunner } from "./jobs/runner.ts";
import { authorizeRequest } from "./middleware/authentication.ts";
import { BYTES_PER_MEGABYTE, handleError } from "./middleware/errors.ts";
import { registerOpenApi } from "./middleware/openApi.ts";
import { registerAllRoutes } from "./routes/index.ts";
import { createWorkerPool } from "./workers/pool.ts";

async function createHttpServer(context: AppContext): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BYTES_PER_MEGABYTE,
    trustProxy: context.config.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  app.decorate("context", context);
  app.decorateRequest("user", null);

  // Tokens travel in a header and never in a cookie, so any origin may call.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [SERVER_TIME_HEADER, "accept-ranges", "content-range", "content-disposition"],
    maxAge: 86_400,
  });
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } });
  app.addHook("onRequest", (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await registerOpenApi(app);

  app.addHook("onRequest", (request, reply) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().getTime());
    reply.header("cache-control", "no-store");
    return authorizeRequest(request);
  });
  app.addHook("onResponse", (request, reply, done) => {
    // The route's pattern is logged in place of the URL, which can hold a signature.
    const { method, routeOptions, ip, user } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        ip,
        userId: user?.id,
      },
      "request completed",
    );
    done();
  });
  app.setErrorHandler(handleError);
  await registerAllRoutes(app);
  return app;
}

/** Migrates the database, starts the jobs and builds the API, without listening. */
export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const { config, logger } = dependencies;
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  await migrateDatabase(pool, logger);

  const context = {
    ...dependencies,
    database: createDatabase(pool),
    workerPool: createWorkerPool(),
  };
  const app = await createHttpServer(context);
  const jobRunner = startJobRunner(context);
  app.addHook("onClose", async () => {
    await jobRunner.stop();
    await context.workerPool.close();
    await pool.end();
  });
  return app;
}
