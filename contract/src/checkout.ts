import * as z from "zod";
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  responseInstantSchema,
} from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

export const RESERVATION_TTL_SECONDS = 600;
export const MAX_TICKET_QUANTITY = 100;
export const MAX_LINE_QUANTITY = 1000;
export const MAX_ORDER_LINES = 100;

export const checkoutKindSchema = z.enum(["ticket", "order", "membership"]);
export type CheckoutKind = z.output<typeof checkoutKindSchema>;

export const checkoutStatusSchema = z.enum(["pending", "paid", "refunded", "expired", "cancelled"]);
export type CheckoutStatus = z.output<typeof checkoutStatusSchema>;

/** `free` is a total of 0; staff record `cash` and `guest`. Only `card` involves the gateway. */
export const paymentMethodSchema = z.enum(["card", "free", "cash", "guest"]);
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const staffPaymentMethodSchema = paymentMethodSchema.extract(["cash", "guest"]);
export type StaffPaymentMethod = z.output<typeof staffPaymentMethodSchema>;

/** Why a checkout ended unpaid, a ticket is void or refunded, or a refund is due. */
export const endReasonSchema = z.enum([
  "expired",
  "cancelled",
  "sold_out",
  "out_of_stock",
  "already_member",
  "amount_mismatch",
  "event_cancelled",
  "staff_refund",
  "account_deleted",
]);
export type EndReason = z.output<typeof endReasonSchema>;

/**
 * A sale that needs no card is complete at once, so a repeat finds no pending checkout. With the
 * same key, it returns the first sale instead of making a second.
 */
const idempotencyKeySchema = idSchema.optional();

const commonRequestFields = {
  /** Case and surrounding spaces are ignored, and a blank code means no coupon. */
  couponCode: createTextSchema({ min: 0, max: 100 }).toUpperCase().nullish(),
  idempotencyKey: idempotencyKeySchema,
};

export const checkoutRequestSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("ticket"),
    eventId: idSchema,
    qty: z.int().min(1).max(MAX_TICKET_QUANTITY).default(1),
    ...commonRequestFields,
  }),
  z.object({
    kind: z.literal("order"),
    lines: z
      .array(z.object({ productId: idSchema, qty: z.int().min(1).max(MAX_LINE_QUANTITY) }))
      .min(1)
      .max(MAX_ORDER_LINES),
    ...commonRequestFields,
  }),
  z.object({ kind: z.literal("membership"), planId: idSchema, ...commonRequestFields }),
]);
export type CheckoutRequest = z.input<typeof checkoutRequestSchema>;
export type ParsedCheckoutRequest = z.output<typeof checkoutRequestSchema>;

export const checkoutLineSchema = z.object({
  /** The id of the event, product or membership plan. */
  itemId: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  qty: z.int(),
  unitPrice: z.int(),
  /** Whether the buyer's membership changed `unitPrice`. */
  isMemberPrice: z.boolean(),
});
export type CheckoutLine = z.output<typeof checkoutLineSchema>;

export const quoteSchema = z.object({
  lines: z.array(checkoutLineSchema),
  couponCode: z.string().nullable(),
  subtotal: z.int(),
  discount: z.int(),
  total: z.int(),
});
export type Quote = z.output<typeof quoteSchema>;

export const checkoutSchema = quoteSchema.extend({
  id: z.string(),
  kind: checkoutKindSchema,
  status: checkoutStatusSchema,
  endReason: endReasonSchema.nullable(),
  /** Null when `total` is 0, as is `paymentUrl`. */
  clientSecret: z.string().nullable(),
  paymentUrl: z.string().nullable(),
  expiresAt: responseInstantSchema,
  /** False only for tickets whose remaining capacity is all reserved by other buyers. */
  isReserved: z.boolean(),
  eventId: z.string().nullable(),
  planId: z.string().nullable(),
  ticketIds: z.array(z.string()),
  orderId: z.string().nullable(),
});
export type Checkout = z.output<typeof checkoutSchema>;

/** Returns the request that resumes `checkout`. */
export function toCheckoutRequest({
  eventId,
  planId,
  ticketIds,
  lines,
  couponCode,
}: Checkout): CheckoutRequest {
  if (eventId) return { kind: "ticket", eventId, qty: ticketIds.length, couponCode };
  if (planId) return { kind: "membership", planId, couponCode };
  const orderLines = lines.map(({ itemId, qty }) => ({ productId: itemId, qty }));
  return { kind: "order", lines: orderLines, couponCode };
}

export const issueTicketSchema = z.object({
  userId: idSchema,
  paymentMethod: staffPaymentMethodSchema,
  idempotencyKey: idempotencyKeySchema,
});

export const checkoutRoutes = {
  quote: defineRoute({
    method: "POST",
    path: "/checkout/quote",
    summary: "Price a checkout request without reserving anything",
    role: "student",
    body: checkoutRequestSchema,
    response: quoteSchema,
  }),
  create: defineRoute({
    method: "POST",
    path: "/checkout",
    summary: "Start a checkout; a repeat returns the pending one and a changed request replaces it",
    role: "student",
    body: checkoutRequestSchema,
    response: checkoutSchema,
  }),
  listPending: defineRoute({
    method: "GET",
    path: "/checkout",
    summary: "List the caller's pending checkouts, newest first",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(checkoutSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/checkout/:id",
    summary: "Read one of the caller's checkouts",
    role: "student",
    params: idParamsSchema,
    response: checkoutSchema,
  }),
  confirm: defineRoute({
    method: "POST",
    path: "/checkout/:id/confirm",
    summary: "Check the payment with the gateway and return the checkout, whatever its status",
    role: "student",
    params: idParamsSchema,
    response: checkoutSchema,
  }),
  cancel: defineRoute({
    method: "POST",
    path: "/checkout/:id/cancel",
    summary: "Cancel a checkout unless it is already paid, and release what it reserved",
    role: "student",
    params: idParamsSchema,
    response: checkoutSchema,
  }),
};

export const ticketSalesRoutes = {
  issue: defineRoute({
    method: "POST",
    path: "/events/:id/tickets",
    summary: "Issue a cash or guest ticket to a student",
    role: "staff",
    params: idParamsSchema,
    body: issueTicketSchema,
    response: z.object({ ticketId: z.string(), paidAmount: z.int() }),
  }),
  refund: defineRoute({
    method: "POST",
    path: "/tickets/:id/refund",
    summary: "Refund a ticket and free its capacity",
    role: "staff",
    params: idParamsSchema,
    response: z.object({
      ticketId: z.string(),
      refundedAmount: z.int(),
      paymentMethod: paymentMethodSchema,
    }),
  }),
  cancelEvent: defineRoute({
    method: "POST",
    path: "/events/:id/cancel",
    summary: "Cancel an event and refund every paid ticket",
    role: "staff",
    params: idParamsSchema,
    response: z.object({ id: z.string(), status: z.literal("cancelled") }),
  }),
};
