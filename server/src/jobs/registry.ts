import { accountPeriodicJobs, accountQueuedJobs } from "./account.ts";
import { checkoutPeriodicJobs, checkoutQueuedJobs } from "./checkout.ts";
import { corePeriodicJobs, coreQueuedJobs } from "./core.ts";
import { hubPeriodicJobs, hubQueuedJobs } from "./hub.ts";
import { mediaPeriodicJobs, mediaQueuedJobs } from "./media.ts";

export const QUEUED_JOBS = {
  ...coreQueuedJobs,
  ...accountQueuedJobs,
  ...checkoutQueuedJobs,
  ...hubQueuedJobs,
  ...mediaQueuedJobs,
};

export const PERIODIC_JOBS = [
  ...corePeriodicJobs,
  ...accountPeriodicJobs,
  ...checkoutPeriodicJobs,
  ...hubPeriodicJobs,
  ...mediaPeriodicJobs,
];
