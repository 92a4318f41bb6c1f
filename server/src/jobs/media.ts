import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const mediaQueuedJobs = {} satisfies QueuedJobs;

export const mediaPeriodicJobs: PeriodicJob[] = [];
