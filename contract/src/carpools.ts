import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  queryFlagSchema,
  requestInstantSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

const MAX_CARPOOL_SEATS = 8;

export const carpoolKindSchema = z.enum(["offer", "request"]);
export type CarpoolKind = z.output<typeof carpoolKindSchema>;

export const carpoolSchema = z.object({
  id: z.string(),
  kind: carpoolKindSchema,
  /** The author. On a request this is the passenger, and the one rider is whoever answers it. */
  driverId: z.string(),
  authorName: z.string(),
  from: z.string(),
  to: z.string(),
  departAt: responseInstantSchema,
  /** Seats offered, or seats needed on a request. */
  seats: z.int(),
  riderIds: z.array(z.string()),
  status: z.enum(["open", "full", "cancelled"]),
  isHidden: z.boolean(),
  /** The author, then the riders. Empty unless the caller is one of them. */
  participants: z.array(
    z.object({ id: z.string(), displayName: z.string(), email: z.string().nullable() }),
  ),
});
export type Carpool = z.output<typeof carpoolSchema>;

export const carpoolInputSchema = z.object({
  kind: carpoolKindSchema.optional(),
  from: createTextSchema({ max: 100 }),
  to: createTextSchema({ max: 100 }),
  departAt: requestInstantSchema,
  seats: z.int().min(1).max(MAX_CARPOOL_SEATS),
});
export type CarpoolInput = z.input<typeof carpoolInputSchema>;

export const carpoolChangesSchema = carpoolInputSchema.omit({ kind: true }).partial();

export const carpoolQuerySchema = pageQuerySchema.extend({
  kind: carpoolKindSchema.optional(),
  /** Only the rides that the caller created or joined, cancelled ones included. */
  isOwn: queryFlagSchema.optional(),
});

/** An offer takes one rider per seat; a request takes one answer. */
export function getRiderCapacity({ kind, seats }: Pick<Carpool, "kind" | "seats">): number {
  return kind === "offer" ? seats : 1;
}

export const carpoolRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/carpools",
    summary: "List upcoming rides, earliest departure first",
    role: "student",
    query: carpoolQuerySchema,
    response: createPageSchema(carpoolSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/carpools/:id",
    summary: "Read a ride",
    role: "student",
    params: idParamsSchema,
    response: carpoolSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/carpools",
    summary: "Offer or request a ride",
    role: "student",
    body: carpoolInputSchema,
    response: carpoolSchema,
  }),
  update: defineRoute({
    method: "PATCH",
    path: "/carpools/:id",
    summary: "Change the caller's ride; its riders are notified of a new route or departure",
    role: "student",
    params: idParamsSchema,
    body: carpoolChangesSchema,
    response: carpoolSchema,
  }),
  cancel: defineRoute({
    method: "POST",
    path: "/carpools/:id/cancel",
    summary: "Cancel the caller's ride and notify its riders",
    role: "student",
    params: idParamsSchema,
    response: carpoolSchema,
  }),
  join: defineRoute({
    method: "POST",
    path: "/carpools/:id/riders",
    summary: "Join an offer, or answer a request",
    role: "student",
    params: idParamsSchema,
    response: carpoolSchema,
  }),
  leave: defineRoute({
    method: "DELETE",
    path: "/carpools/:id/riders",
    summary: "Leave an offer, or withdraw the answer to a request",
    role: "student",
    params: idParamsSchema,
    response: carpoolSchema,
  }),
};
