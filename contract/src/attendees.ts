import * as z from "zod";
import { paymentMethodSchema } from "./checkout.ts";
import { idParamsSchema, responseInstantSchema, searchQuerySchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";
import { ticketPositionSchema, ticketStatusSchema } from "./tickets.ts";

/** A ticket that is or was valid, with its holder. */
export const attendeeSchema = ticketPositionSchema.extend({
  ticketId: z.string(),
  /** Empty for a deleted account, whose `email` is null. */
  displayName: z.string(),
  email: z.string().nullable(),
  status: ticketStatusSchema,
  paymentMethod: paymentMethodSchema,
  usedAt: responseInstantSchema.nullable(),
  /** The scan that checked the ticket in, unless it was reverted. */
  checkInScanId: z.string().nullable(),
});
export type Attendee = z.output<typeof attendeeSchema>;

export const attendeeQuerySchema = pageQuerySchema.extend({ query: searchQuerySchema });

export const attendeeRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/events/:id/attendees",
    summary: "List an event's attendees by name, or find them by name or e-mail address",
    role: "staff",
    params: idParamsSchema,
    query: attendeeQuerySchema,
    response: createPageSchema(attendeeSchema),
  }),
  export: defineRoute({
    method: "GET",
    path: "/events/:id/attendees.csv",
    summary: "Export an event's attendees; only an admin gets the amounts",
    role: "staff",
    params: idParamsSchema,
    query: attendeeQuerySchema.pick({ query: true }),
    responseContentType: "text/csv; charset=utf-8",
  }),
};
