import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const accountQueuedJobs = {} satisfies QueuedJobs;

export const accountPeriodicJobs: PeriodicJob[] = [];
