import * as z from "zod";
import { idParamsSchema, idSchema, responseInstantSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { orderSchema } from "./orders.ts";
import { ticketPositionSchema } from "./tickets.ts";

export const scanResultSchema = z.enum(["valid", "already_used", "invalid"]);
export type ScanResult = z.output<typeof scanResultSchema>;

export const scanReasonSchema = z.enum([
  "unknown_token",
  "wrong_event",
  "event_required",
  "event_cancelled",
  "refunded",
  "void",
  "not_ready",
  "membership_expired",
  "membership_revoked",
  "membership_upcoming",
]);
export type ScanReason = z.output<typeof scanReasonSchema>;

export const scanRequestSchema = z.object({
  /** Any scanned text. Only the size limit of a request body bounds it. */
  token: z.string(),
  /** Idempotency key: a request that repeats it gets the first answer. */
  scanId: idSchema,
  /**
   * The event whose tickets are accepted. If it is omitted, a ticket is checked in to its own
   * event. Null accepts no ticket, so that one shown by mistake at the shop is not used up.
   */
  eventId: idSchema.nullish(),
});
export type ScanRequest = z.output<typeof scanRequestSchema>;

export const scanSchema = z.object({
  id: z.string(),
  result: scanResultSchema,
  /** Set when `result` is `invalid`. */
  reason: scanReasonSchema.optional(),
  /** When the ticket was checked in or the order collected. */
  usedAt: responseInstantSchema.optional(),
  /** The staff member who did so. Empty for a deleted account, as is `holderName`. */
  usedByName: z.string().optional(),
  /** Set in the answer to a retry if the check-in has been reverted since. */
  revertedAt: responseInstantSchema.optional(),
  holderName: z.string().optional(),
  ticket: ticketPositionSchema
    .extend({ id: z.string(), eventId: z.string(), eventTitle: z.string(), isMember: z.boolean() })
    .optional(),
  order: orderSchema.pick({ id: true, number: true, lines: true }).optional(),
  card: z
    .object({ number: z.string(), validTo: z.string(), photoUrl: z.string().nullable() })
    .optional(),
});
export type Scan = z.output<typeof scanSchema>;

export const scanSummarySchema = z.object({
  id: z.string(),
  result: scanResultSchema,
  reason: scanReasonSchema.nullable(),
  holderName: z.string().nullable(),
  scannedByName: z.string(),
  scannedAt: responseInstantSchema,
  revertedAt: responseInstantSchema.nullable(),
  /** Whether this scan is a ticket's current check-in. */
  isRevertible: z.boolean(),
});
export type ScanSummary = z.output<typeof scanSummarySchema>;

export const scanRoutes = {
  create: defineRoute({
    method: "POST",
    path: "/scan",
    summary: "Validate a ticket, pickup code or membership card, and check a valid ticket in",
    role: "staff",
    body: scanRequestSchema,
    response: scanSchema,
  }),
  checkInTicket: defineRoute({
    method: "POST",
    path: "/tickets/:id/check-in",
    summary: "Check a ticket in without its QR code",
    role: "staff",
    params: idParamsSchema,
    body: scanRequestSchema.pick({ scanId: true }),
    response: scanSchema,
  }),
  list: defineRoute({
    method: "GET",
    path: "/events/:id/scans",
    summary: "List the scans of tickets and unknown codes at an event, newest first",
    role: "staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(scanSummarySchema),
  }),
  revert: defineRoute({
    method: "POST",
    path: "/scans/:id/revert",
    summary: "Revert the check-in that a scan made",
    role: "staff",
    params: idParamsSchema,
  }),
};
