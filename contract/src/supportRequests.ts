import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  queryFlagSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

const MAX_MESSAGE_LENGTH = 5000;

export const supportStatusSchema = z.enum(["open", "answered", "closed"]);
export type SupportStatus = z.output<typeof supportStatusSchema>;

export const supportRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  authorName: z.string(),
  topic: z.string(),
  message: z.string(),
  status: supportStatusSchema,
  answer: z.string().nullable(),
  answeredAt: responseInstantSchema.nullable(),
  createdAt: responseInstantSchema,
});
export type SupportRequest = z.output<typeof supportRequestSchema>;

export const supportRequestInputSchema = z.object({
  topic: createTextSchema({ max: 200 }),
  message: createTextSchema({ max: MAX_MESSAGE_LENGTH }),
});

export const supportAnswerSchema = z.object({
  answer: createTextSchema({ max: MAX_MESSAGE_LENGTH }),
});

export const supportRequestChangesSchema = supportAnswerSchema
  .extend({ status: supportStatusSchema })
  .partial();

export const supportRequestQuerySchema = pageQuerySchema.extend({
  status: supportStatusSchema.optional(),
  /** Limits a staff caller's list to their own requests. */
  isOwn: queryFlagSchema.optional(),
});

export const supportRequestRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/support-requests",
    summary: "List the caller's support requests, or everyone's for staff, newest first",
    role: "student",
    query: supportRequestQuerySchema,
    response: createPageSchema(supportRequestSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/support-requests/:id",
    summary: "Read a support request, as its author or as staff",
    role: "student",
    params: idParamsSchema,
    response: supportRequestSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/support-requests",
    summary: "Send a private request to the board",
    role: "student",
    body: supportRequestInputSchema,
    response: supportRequestSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/support-requests/:id",
    summary: "Answer, close or reopen a support request; its author is notified",
    role: "staff",
    params: idParamsSchema,
    body: supportRequestChangesSchema,
    response: supportRequestSchema,
  }),
};
