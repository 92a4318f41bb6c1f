import { broadcastPush, sendPushBatch } from "../controllers/notifications/pushes.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const accountQueuedJobs = { broadcastPush, sendPushBatch } satisfies QueuedJobs;

export const accountPeriodicJobs: PeriodicJob[] = [];
