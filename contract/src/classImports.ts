import * as z from "zod";
import { MAX_CLASS_TEXT_LENGTH } from "./classSessions.ts";
import {
  createTextSchema,
  idParamsSchema,
  requestInstantSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const MAX_ICS_FILE_MEGABYTES = 5;
export const MAX_IMPORTED_SESSIONS = 5000;
export const MAX_IMPORTS_PER_USER = 20;

const importedTextSchema = createTextSchema({ min: 0, max: MAX_CLASS_TEXT_LENGTH });

const importedSessionSchema = z
  .object({ startsAt: requestInstantSchema, endsAt: requestInstantSchema })
  .refine(
    ({ startsAt, endsAt }) => endsAt > startsAt,
    createIssue("end_not_after_start", { field: "endsAt" }),
  );

/** One VEVENT. Its text is sent once, however often it recurs, which bounds the body's size. */
const importEntrySchema = z.object({
  uid: importedTextSchema,
  title: importedTextSchema,
  room: importedTextSchema,
  sessions: z.array(importedSessionSchema).min(1).max(MAX_IMPORTED_SESSIONS),
});

type EntryInput = z.input<typeof importEntrySchema>;

/** Runs on unvalidated input: Zod would check every element of an array before its length. */
function checkSessionCount(entries: EntryInput[], context: z.RefinementCtx): EntryInput[] {
  if (!Array.isArray(entries)) return entries;
  const sessionCount = entries.reduce(
    (count, entry) =>
      count + Math.max(1, Array.isArray(entry?.sessions) ? entry.sessions.length : 0),
    0,
  );
  if (sessionCount > MAX_IMPORTED_SESSIONS) {
    context.addIssue({ code: "custom", ...createIssue("class_import_too_large") });
  }
  return entries;
}

export const classImportInputSchema = z.object({
  calendarName: importedTextSchema.default(""),
  fileName: importedTextSchema.default(""),
  /** Adds a separate import even when the file is a new version of an earlier one. */
  isSeparate: z.boolean().default(false),
  entries: z.preprocess(checkSessionCount, z.array(importEntrySchema).max(MAX_IMPORTED_SESSIONS)),
});
export type ClassImportRequest = z.input<typeof classImportInputSchema>;
export type ClassImportInput = z.output<typeof classImportInputSchema>;

export const classImportSchema = z.object({
  id: z.string(),
  calendarName: z.string(),
  fileName: z.string(),
  sessionCount: z.int(),
  firstStartsAt: responseInstantSchema,
  lastStartsAt: responseInstantSchema,
  importedAt: responseInstantSchema,
});
export type ClassImport = z.output<typeof classImportSchema>;

export const classImportRoutes = {
  preview: defineRoute({
    method: "POST",
    path: "/class-sessions/import/preview",
    summary: "Find the earlier import that a timetable would replace; changes nothing",
    role: "student",
    body: classImportInputSchema,
    response: z.object({ replacedImport: classImportSchema.nullable() }),
  }),
  create: defineRoute({
    method: "POST",
    path: "/class-sessions/import",
    summary: "Import a timetable, replacing its earlier version; one with no class changes nothing",
    role: "student",
    body: classImportInputSchema,
    response: z.object({ id: z.string().nullable(), sessionCount: z.int(), isUpdate: z.boolean() }),
  }),
  list: defineRoute({
    method: "GET",
    path: "/class-sessions/imports",
    summary: "List the caller's imported timetables, newest first",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(classImportSchema),
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/class-sessions/imports/:id",
    summary: "Remove one of the caller's imported timetables with all its classes",
    role: "student",
    params: idParamsSchema,
  }),
};
