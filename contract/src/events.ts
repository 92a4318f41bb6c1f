import * as z from "zod";
import {
  amountSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  queryFlagSchema,
  requestInstantSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { createIssue } from "./errors/validation.ts";

export const MAX_EVENT_CAPACITY = 100_000;
export const MAX_TICKETS_PER_USER = 20;

export const eventStatusSchema = z.enum(["draft", "published", "cancelled"]);
export type EventStatus = z.output<typeof eventStatusSchema>;

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  coverFileId: z.string().nullable(),
  coverUrl: z.string().nullable(),
  startsAt: responseInstantSchema,
  endsAt: responseInstantSchema,
  place: z.string(),
  capacity: z.int(),
  soldCount: z.int(),
  remainingCapacity: z.int(),
  priceMember: z.int(),
  priceRegular: z.int(),
  salesOpenAt: responseInstantSchema,
  salesCloseAt: responseInstantSchema,
  membersOnly: z.boolean(),
  maxTicketsPerUser: z.int(),
  status: eventStatusSchema,
});
/** Not `Event`, which is a global type. */
export type UnionEvent = z.output<typeof eventSchema>;

const eventFieldsSchema = z.object({
  title: createTextSchema({ max: 200 }),
  description: createTextSchema({ min: 0, max: 10_000 }).optional(),
  coverFileId: idSchema.nullish(),
  startsAt: requestInstantSchema,
  endsAt: requestInstantSchema,
  place: createTextSchema({ max: 200 }),
  capacity: z.int().min(1).max(MAX_EVENT_CAPACITY),
  priceMember: amountSchema,
  priceRegular: amountSchema,
  salesOpenAt: requestInstantSchema,
  salesCloseAt: requestInstantSchema,
  membersOnly: z.boolean().optional(),
  maxTicketsPerUser: z.int().min(1).max(MAX_TICKETS_PER_USER).optional(),
  /** Cancellation refunds tickets, so it has a route of its own. */
  status: eventStatusSchema.exclude(["cancelled"]).optional(),
});

const EVENT_PERIODS = [
  ["startsAt", "endsAt"],
  ["salesOpenAt", "salesCloseAt"],
] as const;
type EventInstants = Record<(typeof EVENT_PERIODS)[number][number], Date>;

/** Returns the end field of each period that does not end after its start. */
export function findInvalidPeriodEnds(event: EventInstants): string[] {
  return EVENT_PERIODS.filter(([start, end]) => event[end] <= event[start]).map(([, end]) => end);
}

export const createEventSchema = eventFieldsSchema.superRefine((event, refinement) => {
  for (const field of findInvalidPeriodEnds(event)) {
    refinement.addIssue({ code: "custom", ...createIssue("end_not_after_start", { field }) });
  }
});
export type EventInput = z.input<typeof createEventSchema>;

export const updateEventSchema = eventFieldsSchema.partial();

/** An event is upcoming until it ends. */
export const eventPeriodSchema = z.enum(["upcoming", "past"]);
export type EventPeriod = z.output<typeof eventPeriodSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  period: eventPeriodSchema.default("upcoming"),
  /** Has no effect for a caller who is not staff. */
  includeDrafts: queryFlagSchema.default(false),
});

/** Each value is also the error code with which checkout refuses. */
export type SalesRestriction =
  "event_cancelled" | "sales_closed" | "sold_out" | "sales_not_open" | "members_only";

type SalesTerms = Pick<UnionEvent, "status" | "capacity" | "soldCount" | "membersOnly"> &
  Record<"salesOpenAt" | "salesCloseAt" | "endsAt", Date | string>;

/** Returns why the buyer cannot buy a ticket at `now`, or null if they can. */
export function getSalesRestriction(
  event: SalesTerms,
  { isMember, now }: { isMember: boolean; now: Date },
): SalesRestriction | null {
  if (event.status === "cancelled") return "event_cancelled";
  if (now >= new Date(event.salesCloseAt) || now >= new Date(event.endsAt)) return "sales_closed";
  if (event.soldCount >= event.capacity) return "sold_out";
  if (event.status === "draft" || now < new Date(event.salesOpenAt)) return "sales_not_open";
  if (event.membersOnly && !isMember) return "members_only";
  return null;
}

export const eventRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/events",
    summary: "List upcoming events, soonest first, or past events, latest first",
    role: "student",
    query: eventQuerySchema,
    response: createPageSchema(eventSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/events/:id",
    summary: "Read an event",
    role: "student",
    params: idParamsSchema,
    response: eventSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/events",
    summary: "Create an event, as a draft unless status is published",
    role: "staff",
    body: createEventSchema,
    response: eventSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/events/:id",
    summary: "Change or publish an event",
    role: "staff",
    params: idParamsSchema,
    body: updateEventSchema,
    response: eventSchema,
  }),
  delete: defineRoute({
    method: "DELETE",
    path: "/events/:id",
    summary: "Delete a draft",
    role: "staff",
    params: idParamsSchema,
  }),
};
