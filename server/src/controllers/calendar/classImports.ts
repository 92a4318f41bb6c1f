import { MAX_IMPORTS_PER_USER } from "@foyer/contract/classImports";
import type { ClassImportInput } from "@foyer/contract/classImports";
import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { and, eq, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import { classImports, importedSessions } from "../../models/classImports.ts";
import type { ClassImportRow } from "../../models/classImports.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { computeSimilarity } from "./importMatching.ts";
import { lockUserClasses } from "./userClasses.ts";

type ImportedSession = Omit<typeof importedSessions.$inferSelect, "importId">;

const NEWEST_FIRST = {
  direction: "desc",
  columns: { importedAt: classImports.importedAt, id: classImports.id },
} as const;

function flattenEntries({ entries }: ClassImportInput): ImportedSession[] {
  return entries.flatMap(({ sessions, ...texts }) =>
    sessions.map((period) => ({ ...texts, ...period })),
  );
}

/** Returns the import of which `input` is a new version, if any. */
async function findReplacedImport(
  database: Database,
  userId: string,
  input: ClassImportInput,
): Promise<ClassImportRow | null> {
  if (input.isSeparate) return null;
  const incoming = { calendarName: input.calendarName, sessions: flattenEntries(input) };
  const storedImports = await database
    .select()
    .from(classImports)
    .where(eq(classImports.userId, userId));
  const { importId, uid, title, startsAt } = importedSessions;

  let bestImport = null;
  let bestSimilarity = 0;
  // One query per import (MAX_IMPORTS_PER_USER at most), so that only one is in memory at a time.
  for (const storedImport of storedImports) {
    const sessions = await database
      .select({ uid, title, startsAt })
      .from(importedSessions)
      .where(eq(importId, storedImport.id));
    const similarity = computeSimilarity({ ...storedImport, sessions }, incoming);
    if (similarity > bestSimilarity) [bestImport, bestSimilarity] = [storedImport, similarity];
  }
  return bestImport;
}

/** Sends one array per column: a statement with a parameter per value is several times slower. */
async function insertSessions(
  transaction: Database,
  importId: string,
  sessions: ImportedSession[],
): Promise<void> {
  const bindColumn = (name: keyof ImportedSession): unknown =>
    sql.param(sessions.map((session) => session[name]));
  await transaction.execute(sql`
    insert into ${importedSessions} (import_id, uid, title, room, starts_at, ends_at)
    select ${importId}::uuid, * from unnest(
      ${bindColumn("uid")}::text[], ${bindColumn("title")}::text[], ${bindColumn("room")}::text[],
      ${bindColumn("startsAt")}::timestamptz[], ${bindColumn("endsAt")}::timestamptz[]
    )`);
}

export async function previewClassImport(
  { database }: AppContext,
  user: AuthenticatedUser,
  input: ClassImportInput,
): Promise<{ replacedImport: ClassImportRow | null }> {
  return { replacedImport: await findReplacedImport(database, user.id, input) };
}

export async function importClasses(
  { database, clock }: AppContext,
  user: AuthenticatedUser,
  input: ClassImportInput,
): Promise<{ id: string | null; sessionCount: number; isUpdate: boolean }> {
  const sessions = flattenEntries(input);
  const sessionCount = sessions.length;
  if (sessionCount === 0) return { id: null, sessionCount, isUpdate: false };
  const startInstants = sessions.map((session) => session.startsAt);

  return runTransaction(database, async (transaction) => {
    await lockUserClasses(transaction, user.id);
    const replacedImport = await findReplacedImport(transaction, user.id, input);
    if (replacedImport) {
      await transaction.delete(classImports).where(eq(classImports.id, replacedImport.id));
    }
    const importCount = await transaction.$count(classImports, eq(classImports.userId, user.id));
    if (importCount >= MAX_IMPORTS_PER_USER) {
      throw new ApiError("class_import_limit_reached", { maximum: MAX_IMPORTS_PER_USER });
    }

    const { id } = requireRow(
      await transaction
        .insert(classImports)
        .values({
          id: replacedImport?.id,
          userId: user.id,
          calendarName: input.calendarName,
          fileName: input.fileName,
          sessionCount,
          firstStartsAt: min(startInstants),
          lastStartsAt: max(startInstants),
          importedAt: clock.now(),
        })
        .returning(),
    );
    await insertSessions(transaction, id, sessions);
    return { id, sessionCount, isUpdate: replacedImport !== null };
  });
}

export function listClassImports(
  { database }: AppContext,
  user: AuthenticatedUser,
  query: PageQuery,
): Promise<Page<ClassImportRow>> {
  return fetchPage(NEWEST_FIRST, query, ({ afterCursor, orderBy, limit }) =>
    database
      .select()
      .from(classImports)
      .where(and(eq(classImports.userId, user.id), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function deleteClassImport(
  { database }: AppContext,
  user: AuthenticatedUser,
  id: string,
): Promise<void> {
  requireRow(
    await database
      .delete(classImports)
      .where(and(eq(classImports.id, id), eq(classImports.userId, user.id)))
      .returning(),
  );
}
