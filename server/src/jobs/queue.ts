import { sql } from "drizzle-orm";
import type { AppContext } from "../context.ts";
import type { Database } from "../database/connection.ts";
import type { QUEUED_JOBS } from "./registry.ts";

/** A job locked for longer is taken to belong to a dead process, so every handler must end sooner. */
const JOB_LOCK_TIMEOUT_SECONDS = 60;

type JobName = keyof typeof QUEUED_JOBS;
type JobPayload<Name extends JobName> = Parameters<(typeof QUEUED_JOBS)[Name]>[1];

/** Queues one job per JSON payload. In a transaction, the jobs exist only if it commits. */
export async function enqueueJobs<Name extends JobName>(
  database: Database,
  name: Name,
  payloads: JobPayload<Name>[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specifications = JSON.stringify(payloads.map((payload) => ({ identifier: name, payload })));
  await database.execute(sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${specifications})))`);
}

/** Frees the jobs of a killed process, which graphile-worker would keep locked for four hours. */
export async function unlockAbandonedJobs({ database }: AppContext): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${JOB_LOCK_TIMEOUT_SECONDS})
    having count(*) > 0`);
}
