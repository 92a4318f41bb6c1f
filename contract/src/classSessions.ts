import * as z from "zod";
import { createTextSchema, dateSchema, idParamsSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { getNextWeekdayDate } from "./core/weekdays.ts";
import { createIssue } from "./errors/validation.ts";

export const MAX_CLASS_TEXT_LENGTH = 1000;
export const MAX_WEEKLY_CLASSES_PER_USER = 500;

/** A wall-clock time in the school's zone, normalized to `HH:mm`. */
const timeSchema = z
  .string()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d(:00)?$/)
  .overwrite((time) => time.split(":", 2).join(":").padStart(5, "0"));

export const classSessionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  room: z.string(),
  weekday: z.int(),
  start: z.string(),
  end: z.string(),
  /** Null when the class has no first date. */
  repeatFrom: z.string().nullable(),
  /** Inclusive. */
  repeatUntil: z.string(),
});
export type ClassSession = z.output<typeof classSessionSchema>;

const classSessionFieldsSchema = z.object({
  title: createTextSchema({ max: MAX_CLASS_TEXT_LENGTH }),
  room: createTextSchema({ min: 0, max: MAX_CLASS_TEXT_LENGTH }).optional(),
  weekday: z.int().min(1).max(7),
  start: timeSchema,
  end: timeSchema,
  repeatFrom: dateSchema.nullish(),
  repeatUntil: dateSchema,
});
export type ClassSessionInput = z.output<typeof classSessionFieldsSchema>;

export function isEndAfterStart({ start, end }: ClassSessionInput): boolean {
  return end > start;
}

export function hasOccurrence({ weekday, repeatFrom, repeatUntil }: ClassSessionInput): boolean {
  return !repeatFrom || getNextWeekdayDate(repeatFrom, weekday) <= repeatUntil;
}

export const classSessionInputSchema = classSessionFieldsSchema
  .refine(hasOccurrence, {
    ...createIssue("class_without_occurrence", { field: "repeatUntil" }),
    // Date arithmetic throws on a malformed date.
    when: ({ issues }) => issues.length === 0,
  })
  .refine(isEndAfterStart, createIssue("end_not_after_start", { field: "end" }));

export const classSessionRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/class-sessions",
    summary: "List the weekly classes that the caller added by hand",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(classSessionSchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/class-sessions",
    summary: "Add a weekly class",
    role: "student",
    body: classSessionInputSchema,
    response: classSessionSchema,
  }),
  get: defineRoute({
    method: "GET",
    path: "/class-sessions/:id",
    summary: "Read one of the caller's weekly classes",
    role: "student",
    params: idParamsSchema,
    response: classSessionSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/class-sessions/:id",
    summary: "Change one of the caller's weekly classes",
    role: "student",
    params: idParamsSchema,
    body: classSessionFieldsSchema.partial(),
    response: classSessionSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/class-sessions/:id",
    summary: "Delete one of the caller's weekly classes",
    role: "student",
    params: idParamsSchema,
  }),
};
