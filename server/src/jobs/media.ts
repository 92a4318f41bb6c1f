import { deleteExpiredUploads, deleteStoredFile } from "../controllers/files/cleanUp.ts";
import { notifyScheduledPublications } from "../controllers/media/publication.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const mediaQueuedJobs = { deleteStoredFile } satisfies QueuedJobs;

export const mediaPeriodicJobs: PeriodicJob[] = [
  { intervalSeconds: 30, run: notifyScheduledPublications },
  { intervalSeconds: 3600, run: deleteExpiredUploads },
];
