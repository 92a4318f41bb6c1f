import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod";
import { dateSchema } from "./core/fields.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

const MAX_RANGE_MS = 366 * millisecondsInDay;

export const calendarSourceSchema = z.enum(["event", "class", "menu"]);
export type CalendarSource = z.output<typeof calendarSourceSchema>;

/** Dates in the school's time zone; `to` is exclusive. */
export const calendarRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => to > from, createIssue("end_not_after_start", { field: "to" }))
  .refine(
    ({ from, to }) => Date.parse(to) - Date.parse(from) <= MAX_RANGE_MS,
    createIssue("calendar_range_too_long", { field: "to" }),
  );
export type CalendarRange = z.output<typeof calendarRangeSchema>;

/** The handler passes text: a month repeats the same instants, and it formats each one once. */
const instantTextSchema = z.string().meta({ format: "date-time" });

export const calendarItemSchema = z.object({
  source: calendarSourceSchema,
  /** The event, weekly class, import or menu day that the item comes from. Not unique in a list. */
  sourceId: z.string(),
  /** The venue, for a menu. Empty for an imported class that has no title. */
  title: z.string(),
  /** A class's room or an event's place. */
  room: z.string().optional(),
  /** A menu covers its whole day. */
  startsAt: instantTextSchema,
  endsAt: instantTextSchema,
  isImported: z.boolean().optional(),
  meals: z.object({ lunch: z.array(z.string()), dinner: z.array(z.string()) }).optional(),
});
export type CalendarItem = z.output<typeof calendarItemSchema>;

export const calendarRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/calendar",
    summary: "List the published events, the caller's classes and the menus that overlap a period",
    role: "student",
    query: calendarRangeSchema,
    response: z.object({ items: z.array(calendarItemSchema) }),
  }),
};
