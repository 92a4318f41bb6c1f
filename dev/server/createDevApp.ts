import { createDiskFileStore } from "@foyer/server/adapters/fileStore";
import { createApp } from "@foyer/server/app";
import { createLogger } from "@foyer/server/config/logger";
import type { Dependencies } from "@foyer/server/context";
import type { FastifyInstance } from "fastify";
import { FakePaymentGateway } from "../../test/fakes/FakePaymentGateway.ts";
import { DatabasePaymentLedger } from "../../test/fakes/paymentLedgers.ts";
import { createDevConfig } from "./config.ts";
import type { Environment } from "./config.ts";
import { createDatabaseIfMissing } from "./databases.ts";
import { FakeClock } from "./fakes/FakeClock.ts";
import { FakeCodeGenerator } from "./fakes/FakeCodeGenerator.ts";
import { FakeMailer } from "./fakes/FakeMailer.ts";
import { FakePushSender } from "./fakes/FakePushSender.ts";
import { loadDevPassCertificates } from "./passCertificates.ts";
import { registerDevPaymentRoutes } from "./paymentRoutes.ts";
import { registerDevRoutes } from "./routes.ts";
import { insertTestLogins } from "./testLogins.ts";

export interface Fakes {
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  paymentGateway: FakePaymentGateway;
}

/** Builds the real app on fakes, with the dev routes and the test logins. */
export async function createDevApp(
  environment: Environment,
  overrides: Partial<Dependencies> = {},
): Promise<Fakes & { app: FastifyInstance }> {
  const config = createDevConfig(environment);
  await createDatabaseIfMissing(config.DATABASE_URL);

  const paymentLedger = await DatabasePaymentLedger.open(config.DATABASE_URL);
  const fakes: Fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    paymentGateway: new FakePaymentGateway(config.PUBLIC_URL, paymentLedger),
  };
  const app = await createApp({
    config,
    logger: createLogger(config.LOG_LEVEL),
    codeGenerator: new FakeCodeGenerator(),
    fileStore: await createDiskFileStore(config.MEDIA_DIRECTORY),
    passCertificates: await loadDevPassCertificates(),
    ...fakes,
    ...overrides,
  });
  app.addHook("onClose", () => paymentLedger.close());
  registerDevRoutes(app, fakes);
  await app.register(async (scope) => registerDevPaymentRoutes(scope, fakes.paymentGateway));
  await insertTestLogins(app.context);
  return { app, ...fakes };
}
