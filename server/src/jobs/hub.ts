import { sendHousingMessage } from "../controllers/hub/housingMessages.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const hubQueuedJobs = { sendHousingMessage } satisfies QueuedJobs;

export const hubPeriodicJobs: PeriodicJob[] = [];
