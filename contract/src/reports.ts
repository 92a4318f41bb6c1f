import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

export const reportTargetTypeSchema = z.enum(["post", "housing", "carpool"]);
export type ReportTargetType = z.output<typeof reportTargetTypeSchema>;

export const reportStatusSchema = z.enum(["open", "actioned", "dismissed"]);
export type ReportStatus = z.output<typeof reportStatusSchema>;

export const reportSchema = z.object({
  id: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  /** Null once the reporter's account is deleted. */
  reporterId: z.string().nullable(),
  reason: z.string(),
  status: reportStatusSchema,
  createdAt: responseInstantSchema,
});

/** A target's earliest report of one status, with the target and the reasons of all those reports. */
export const queuedReportSchema = reportSchema.extend({
  reportCount: z.int(),
  reasons: z.array(z.string()),
  target: z.object({
    title: z.string().nullable(),
    text: z.string(),
    authorName: z.string().nullable(),
    imageUrls: z.array(z.string()),
    isHidden: z.boolean(),
  }),
});
export type QueuedReport = z.output<typeof queuedReportSchema>;

export const createReportSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: createTextSchema({ max: 500 }),
});

export const reportRoutes = {
  create: defineRoute({
    method: "POST",
    path: "/reports",
    summary: "Report a post, a housing listing or a ride, once",
    role: "student",
    body: createReportSchema,
    response: reportSchema,
  }),
  list: defineRoute({
    method: "GET",
    path: "/reports",
    summary: "List reports, newest first",
    role: "staff",
    query: pageQuerySchema.extend({ status: reportStatusSchema.optional() }),
    response: createPageSchema(reportSchema),
  }),
  listQueue: defineRoute({
    method: "GET",
    path: "/reports/queue",
    summary: "List reported content that awaits review, or that staff have hidden",
    role: "staff",
    query: pageQuerySchema.extend({
      status: reportStatusSchema.exclude(["dismissed"]).default("open"),
    }),
    response: createPageSchema(queuedReportSchema),
  }),
  countOpen: defineRoute({
    method: "GET",
    path: "/reports/open-count",
    summary: "Count the items that await review",
    role: "staff",
    response: z.object({ count: z.int() }),
  }),
  get: defineRoute({
    method: "GET",
    path: "/reports/:id",
    summary: "Read a report",
    role: "staff",
    params: idParamsSchema,
    response: reportSchema,
  }),
  review: defineRoute({
    method: "PATCH",
    path: "/reports/:id",
    summary: "Settle every report of this one's target: actioned hides it, dismissed shows it",
    role: "staff",
    params: idParamsSchema,
    body: z.object({ status: reportStatusSchema.exclude(["open"]) }),
    response: reportSchema,
  }),
};
