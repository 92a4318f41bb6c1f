import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const hubQueuedJobs = {} satisfies QueuedJobs;

export const hubPeriodicJobs: PeriodicJob[] = [];
