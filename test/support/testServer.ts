import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Role } from "@foyer/contract/core/roles";
import type { Dependencies } from "@foyer/server/context";
import { startListening } from "@foyer/server/lifecycle";
import type { FastifyInstance } from "fastify";
import { DEV_EMAIL_DOMAIN, getTestLoginEmail } from "../../dev/contract.ts";
import { ApiClient, createUserClient } from "../../dev/server/apiClient.ts";
import { DEV_DATABASE_URL } from "../../dev/server/config.ts";
import type { Environment } from "../../dev/server/config.ts";
import { createDevApp } from "../../dev/server/createDevApp.ts";
import { dropDatabase, replaceDatabaseName } from "../../dev/server/databases.ts";
import { runDueJobs, waitForQueuedJobs } from "../../dev/server/dueJobs.ts";
import { insertUser } from "../../dev/server/testLogins.ts";
import type { UserValues } from "../../dev/server/testLogins.ts";
import { findFreePort } from "./ports.ts";

export interface TestServerOptions {
  environment?: Environment;
  overrides?: Partial<Dependencies>;
}

/** Returns the address of a database that does not exist yet, on the development server. */
export function createTestDatabaseUrl() {
  return replaceDatabaseName(DEV_DATABASE_URL, `foyer_test_${randomUUID().replaceAll("-", "")}`);
}

/** Creates a user with a complete profile and returns a client for it. */
export async function createTestUser(
  app: FastifyInstance,
  role: Role = "student",
  values: UserValues = {},
) {
  const email = values.email ?? `${role}.${randomUUID()}@${DEV_EMAIL_DOMAIN}`;
  await insertUser(app.context, role, { ...values, email });
  return createUserClient(app, email);
}

/** Starts the dev app on a loopback port, with a database and a media directory of its own. */
export async function startTestServer({ environment, overrides }: TestServerOptions = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "foyer-media-"));
  const { app, ...fakes } = await createDevApp(
    {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(await findFreePort()),
      LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
      ...environment,
    },
    overrides,
  );
  const url = await startListening(app);
  const { context } = app;

  return {
    ...fakes,
    app,
    url,
    context,
    database: context.database,
    anonymous: new ApiClient(app),

    /** Returns a client for the test login of `role`. */
    signInAs: (role: Role) => createUserClient(app, getTestLoginEmail(role)),

    createUser: (role?: Role, values?: UserValues) => createTestUser(app, role, values),

    waitForQueuedJobs: () => waitForQueuedJobs(context),

    async advanceClock(seconds: number) {
      fakes.clock.advanceSeconds(seconds);
      await runDueJobs(context);
    },

    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
