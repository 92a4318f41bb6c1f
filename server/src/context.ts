import type { Logger } from "pino";
import type { Clock } from "./adapters/clock.ts";
import type { CodeGenerator } from "./adapters/codeGenerator.ts";
import type { FileStore } from "./adapters/fileStore.ts";
import type { Mailer } from "./adapters/mailer.ts";
import type { PassCertificates } from "./adapters/passCertificates.ts";
import type { PaymentGateway } from "./adapters/paymentGateway.ts";
import type { PushSender } from "./adapters/pushSender.ts";
import type { Config } from "./config/environment.ts";
import type { PooledDatabase } from "./database/connection.ts";
import type { WorkerPool } from "./workers/pool.ts";

/** Everything external, passed in by an entry point. Null means that the school configured none. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  codeGenerator: CodeGenerator;
  mailer: Mailer;
  fileStore: FileStore;
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender | null;
  passCertificates: PassCertificates | null;
}

/** What controllers and jobs receive. */
export interface AppContext extends Dependencies {
  database: PooledDatabase;
  workerPool: WorkerPool;
}
