import * as z from "zod";
import { idParamsSchema, responseInstantSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

/** A refunded ticket counts in `refundedCount` alone, even if it had been checked in. */
export const ticketCountsSchema = z.object({
  soldCount: z.int(),
  reservedCount: z.int(),
  checkedInCount: z.int(),
  refundedCount: z.int(),
});
export type TicketCounts = z.output<typeof ticketCountsSchema>;

/** Consecutive buckets of equal length, from the first occurrence to the last. */
export const timeSeriesSchema = z.object({
  intervalMinutes: z.int(),
  buckets: z.array(z.object({ startsAt: responseInstantSchema, count: z.int() })),
});
export type TimeSeries = z.output<typeof timeSeriesSchema>;

export const eventStatisticsSchema = ticketCountsSchema.extend({
  /** Net of refunds, in cents. Absent unless the caller is an admin, as is `cashRevenue`. */
  revenue: z.int().optional(),
  cashRevenue: z.int().optional(),
  sales: timeSeriesSchema,
  arrivals: timeSeriesSchema,
});
export type EventStatistics = z.output<typeof eventStatisticsSchema>;

export const auditEntrySchema = z.object({
  action: z.enum(["checked_in", "reverted", "issued", "refunded"]),
  /** The scan's or the ticket's id. Unique together with `action`. */
  id: z.string(),
  occurredAt: responseInstantSchema,
  /** Empty for a deleted account, as is `holderName`. */
  staffName: z.string(),
  holderName: z.string(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const eventStatisticsRoutes = {
  getCounts: defineRoute({
    method: "GET",
    path: "/events/:id/counts",
    summary: "Count an event's sold, reserved, checked-in and refunded tickets",
    role: "staff",
    params: idParamsSchema,
    response: ticketCountsSchema,
  }),
  get: defineRoute({
    method: "GET",
    path: "/events/:id/statistics",
    summary: "Read an event's counts, its sales and arrivals over time and, as admin, its revenue",
    role: "staff",
    params: idParamsSchema,
    response: eventStatisticsSchema,
  }),
  listAuditEntries: defineRoute({
    method: "GET",
    path: "/events/:id/audit-log",
    summary: "List who checked in, reverted, issued or refunded a ticket, newest first",
    role: "staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};
