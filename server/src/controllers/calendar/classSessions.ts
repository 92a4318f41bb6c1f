import {
  hasOccurrence,
  isEndAfterStart,
  MAX_WEEKLY_CLASSES_PER_USER,
} from "@foyer/contract/classSessions";
import type { ClassSessionInput } from "@foyer/contract/classSessions";
import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import { updateRow } from "../../database/updateRow.ts";
import { classSessions } from "../../models/classSessions.ts";
import type { ClassSessionRow } from "../../models/classSessions.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { lockUserClasses } from "./userClasses.ts";

const WEEK_ORDER = {
  direction: "asc",
  columns: { weekday: classSessions.weekday, start: classSessions.start, id: classSessions.id },
} as const;

function matchOwnClass(user: AuthenticatedUser, id: string): SQL | undefined {
  return and(eq(classSessions.id, id), eq(classSessions.userId, user.id));
}

export function listClassSessions(
  { database }: AppContext,
  user: AuthenticatedUser,
  query: PageQuery,
): Promise<Page<ClassSessionRow>> {
  return fetchPage(WEEK_ORDER, query, ({ afterCursor, orderBy, limit }) =>
    database
      .select()
      .from(classSessions)
      .where(and(eq(classSessions.userId, user.id), afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function getClassSession(
  { database }: AppContext,
  user: AuthenticatedUser,
  id: string,
): Promise<ClassSessionRow> {
  return requireRow(await database.select().from(classSessions).where(matchOwnClass(user, id)));
}

export function createClassSession(
  { database }: AppContext,
  user: AuthenticatedUser,
  input: ClassSessionInput,
): Promise<ClassSessionRow> {
  return runTransaction(database, async (transaction) => {
    await lockUserClasses(transaction, user.id);
    const classCount = await transaction.$count(classSessions, eq(classSessions.userId, user.id));
    if (classCount >= MAX_WEEKLY_CLASSES_PER_USER) {
      throw new ApiError("class_limit_reached", { maximum: MAX_WEEKLY_CLASSES_PER_USER });
    }
    return requireRow(
      await transaction
        .insert(classSessions)
        .values({ ...input, userId: user.id })
        .returning(),
    );
  });
}

export function updateClassSession(
  { database }: AppContext,
  user: AuthenticatedUser,
  id: string,
  changes: Partial<ClassSessionInput>,
): Promise<ClassSessionRow> {
  return runTransaction(database, async (transaction) => {
    const classSession = await updateRow(
      transaction,
      classSessions,
      matchOwnClass(user, id),
      changes,
    );
    if (!isEndAfterStart(classSession)) throw new ApiError("end_not_after_start", { field: "end" });
    if (!hasOccurrence(classSession)) {
      throw new ApiError("class_without_occurrence", { field: "repeatUntil" });
    }
    return classSession;
  });
}

export async function deleteClassSession(
  { database }: AppContext,
  user: AuthenticatedUser,
  id: string,
): Promise<void> {
  requireRow(await database.delete(classSessions).where(matchOwnClass(user, id)).returning());
}
