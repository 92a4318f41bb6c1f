import * as z from "zod";
import { endReasonSchema } from "./checkout.ts";
import { idParamsSchema, responseInstantSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { eventPeriodSchema, eventSchema } from "./events.ts";
import { PASS_CONTENT_TYPE, passLinkSchema } from "./passes.ts";

export const ticketStatusSchema = z.enum(["pending", "paid", "used", "refunded", "void"]);
export type TicketStatus = z.output<typeof ticketStatusSchema>;

/** The statuses that count in an event's `soldCount`. */
export const SOLD_TICKET_STATUSES: TicketStatus[] = ["paid", "used"];

export function isTicketSold(ticket: { status: TicketStatus }): boolean {
  return SOLD_TICKET_STATUSES.includes(ticket.status);
}

/** "Ticket 1 of 2": the rank among the holder's sold tickets for the event. Both are 0 unless sold. */
export const ticketPositionSchema = z.object({ position: z.int(), holderTicketCount: z.int() });

export const ticketSchema = ticketPositionSchema.extend({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  checkoutId: z.string(),
  holderName: z.string(),
  /** Null unless the ticket is paid or used. */
  qrToken: z.string().nullable(),
  status: ticketStatusSchema,
  /** Why the ticket is void or refunded. */
  endReason: endReasonSchema.nullable(),
  paidAmount: z.int(),
  usedAt: responseInstantSchema.nullable(),
  scannedBy: z.string().nullable(),
  event: eventSchema.pick({
    id: true,
    title: true,
    coverUrl: true,
    startsAt: true,
    endsAt: true,
    place: true,
    status: true,
  }),
});
export type Ticket = z.output<typeof ticketSchema>;

export const ticketQuerySchema = pageQuerySchema.extend({ period: eventPeriodSchema.optional() });

export const ticketRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/tickets",
    summary: "List the caller's tickets, those of the event that ends last first",
    role: "student",
    query: ticketQuerySchema,
    response: createPageSchema(ticketSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/tickets/:id",
    summary: "Read one of the caller's tickets",
    role: "student",
    params: idParamsSchema,
    response: ticketSchema,
  }),
  getPass: defineRoute({
    method: "GET",
    path: "/tickets/:id/pass",
    summary: "Download a ticket as a signed wallet pass",
    role: "student",
    params: idParamsSchema,
    responseContentType: PASS_CONTENT_TYPE,
  }),
  getPassLink: defineRoute({
    method: "GET",
    path: "/tickets/:id/pass-link",
    summary: "Get a short-lived URL of a ticket's wallet pass",
    role: "student",
    params: idParamsSchema,
    response: passLinkSchema,
  }),
};
