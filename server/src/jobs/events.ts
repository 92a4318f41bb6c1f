import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const eventsQueuedJobs = {} satisfies QueuedJobs;

export const eventsPeriodicJobs: PeriodicJob[] = [];
