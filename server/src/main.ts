import dotenv from "dotenv";
import { systemClock } from "./adapters/clock.ts";
import { randomCodeGenerator } from "./adapters/codeGenerator.ts";
import { createDiskFileStore } from "./adapters/fileStore.ts";
import { loadAdapterModule } from "./adapters/loadAdapterModule.ts";
import { createSmtpMailer } from "./adapters/mailer.ts";
import { readPassCertificates } from "./adapters/passCertificates.ts";
import { PAYMENT_GATEWAY_METHODS } from "./adapters/paymentGateway.ts";
import type { PaymentGateway } from "./adapters/paymentGateway.ts";
import { PUSH_SENDER_METHODS } from "./adapters/pushSender.ts";
import type { PushSender } from "./adapters/pushSender.ts";
import { createApp } from "./app.ts";
import { parseConfig } from "./config/environment.ts";
import { createLogger } from "./config/logger.ts";
import { exitOnStartupError, StartupError } from "./config/StartupError.ts";
import { isAllowedEmail } from "./controllers/auth/signIn.ts";
import { closeOnSignals, startListening } from "./lifecycle.ts";

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const refusedEmail = config.ADMIN_EMAILS.find((email) => !isAllowedEmail({ config }, email));
  if (refusedEmail) {
    throw new StartupError(
      `ADMIN_EMAILS holds ${refusedEmail}, which cannot sign in: use an address in ALLOWED_EMAIL_DOMAINS`,
    );
  }

  const app = await createApp({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    codeGenerator: randomCodeGenerator,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: await createDiskFileStore(config.MEDIA_DIRECTORY),
    paymentGateway: await loadAdapterModule<PaymentGateway>(
      config,
      "PAYMENT_GATEWAY_MODULE",
      PAYMENT_GATEWAY_METHODS,
    ),
    pushSender: await loadAdapterModule<PushSender>(
      config,
      "PUSH_SENDER_MODULE",
      PUSH_SENDER_METHODS,
    ),
    passCertificates: await readPassCertificates(config),
  });
  closeOnSignals(app);
  await startListening(app);
}

main().catch(exitOnStartupError);
