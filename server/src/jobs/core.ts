import { deleteExpiredSessions } from "../controllers/auth/sessions.ts";
import { deleteExpiredSignInCodes } from "../controllers/auth/signIn.ts";
import { sendUserMail } from "../controllers/mail.ts";
import { deleteExpiredRateLimits } from "../controllers/rateLimits.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";
import { unlockAbandonedJobs } from "./queue.ts";

export const coreQueuedJobs = { sendUserMail } satisfies QueuedJobs;

export const corePeriodicJobs: PeriodicJob[] = [
  { intervalSeconds: 15, run: unlockAbandonedJobs },
  { intervalSeconds: 600, run: deleteExpiredSignInCodes },
  { intervalSeconds: 600, run: deleteExpiredRateLimits },
  { intervalSeconds: 3600, run: deleteExpiredSessions },
];
