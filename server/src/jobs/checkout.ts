import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const checkoutQueuedJobs = {} satisfies QueuedJobs;

export const checkoutPeriodicJobs: PeriodicJob[] = [];
