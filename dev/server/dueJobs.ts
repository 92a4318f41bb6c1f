import { setTimeout } from "node:timers/promises";
import type { AppContext } from "@foyer/server/context";
import { PERIODIC_JOBS } from "@foyer/server/jobs/registry";

const POLL_INTERVAL_MS = 15;

/** Resolves once no queued job is running or ready to run. */
export async function waitForQueuedJobs({ database }: AppContext): Promise<void> {
  const statement = `select from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
  while ((await database.execute(statement)).rowCount) await setTimeout(POLL_INTERVAL_MS);
}

/** Runs every periodic job and every queued job, including those that wait for a retry. */
export async function runDueJobs(context: AppContext): Promise<void> {
  await context.database.execute(`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at > now()), run_at => now())`);
  // The second pass runs what the first made due, such as the refund of a late payment.
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    for (const job of PERIODIC_JOBS) await job.run(context);
    await waitForQueuedJobs(context);
  }
}
