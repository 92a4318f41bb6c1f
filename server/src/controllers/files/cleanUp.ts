import { subHours } from "date-fns/subHours";
import { and, eq, inArray, lt, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { files } from "../../models/files.ts";

/** An upload has no reference until its form is saved, and a draft can stay open for days. */
export const UNREFERENCED_FILE_TTL_HOURS = 7 * 24;
const STAGED_FILE_TTL_HOURS = 24;

/** Read from the catalogue, so that a new foreign key to `files` protects its files by itself. */
async function buildUnreferencedConditions(database: Database): Promise<SQL[]> {
  const { rows } = await database.execute<{ tableName: string; columnName: string }>(sql`
    select conrelid::regclass::text as "tableName", attname as "columnName"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'files'::regclass`);
  return rows.map(
    ({ tableName, columnName }) => sql`not exists (
      select from ${sql.raw(tableName)} as referrer
      where referrer.${sql.identifier(columnName)} = ${files.id})`,
  );
}

/** Deletes the rows now and their directories in a job, which exists only if `transaction` commits. */
async function deleteUnreferencedFiles(transaction: Database, condition: SQL): Promise<void> {
  const candidates = transaction
    .select({ id: files.id })
    .from(files)
    .where(and(condition, ...(await buildUnreferencedConditions(transaction))))
    // A transaction that is adding a reference holds a lock on the file's row.
    .for("update", { skipLocked: true });
  const deletedFiles = await transaction
    .delete(files)
    .where(inArray(files.id, candidates))
    .returning({ fileId: files.id });
  await enqueueJobs(transaction, "deleteStoredFile", deletedFiles);
}

export async function deleteStoredFile(
  { fileStore }: AppContext,
  { fileId }: { fileId: string },
): Promise<void> {
  await fileStore.deleteFiles(fileId);
}

export async function deleteExpiredUploads({
  database,
  clock,
  fileStore,
}: AppContext): Promise<void> {
  const now = clock.now();
  await fileStore.deleteStagedFilesBefore(subHours(now, STAGED_FILE_TTL_HOURS));
  const isExpired = lt(files.createdAt, subHours(now, UNREFERENCED_FILE_TTL_HOURS));
  await runTransaction(database, (transaction) => deleteUnreferencedFiles(transaction, isExpired));
}

/** Deletes the uploads of `userId` that nothing refers to, and anonymises the others. */
export async function deleteUserUploads(transaction: Database, userId: string): Promise<void> {
  const isUploadedByUser = eq(files.uploadedBy, userId);
  await deleteUnreferencedFiles(transaction, isUploadedByUser);
  await transaction.update(files).set({ uploadedBy: null }).where(isUploadedByUser);
}
