import * as z from "zod";
import { idParamsSchema, responseInstantSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

export const orderStatusSchema = z.enum([
  "pending",
  "paid",
  "ready",
  "collected",
  "cancelled",
  "refunded",
]);
export type OrderStatus = z.output<typeof orderStatusSchema>;

export const orderLineSchema = z.object({
  productId: z.string(),
  name: z.string(),
  qty: z.int(),
  unitPrice: z.int(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** The short number that staff write on the bag. */
  number: z.int(),
  userId: z.string(),
  lines: z.array(orderLineSchema),
  discount: z.int(),
  total: z.int(),
  couponId: z.string().nullable(),
  status: orderStatusSchema,
  /** Null unless the caller owns the order and it is paid, ready or collected. */
  pickupToken: z.string().nullable(),
  paymentId: z.string().nullable(),
  createdAt: responseInstantSchema,
  collectedAt: responseInstantSchema.nullable(),
});
export type Order = z.output<typeof orderSchema>;

export const queuedOrderSchema = orderSchema.extend({ displayName: z.string() });
export type QueuedOrder = z.output<typeof queuedOrderSchema>;

export const orderQueueStatusSchema = orderStatusSchema.extract(["paid", "ready"]);
export type OrderQueueStatus = z.output<typeof orderQueueStatusSchema>;

export const orderQueueQuerySchema = pageQuerySchema.extend({
  status: orderQueueStatusSchema.default("paid"),
});

export function isAwaitingPickup(order: { status: OrderStatus }): boolean {
  return order.status === "paid" || order.status === "ready";
}

export function isOrderPaid(order: { status: OrderStatus }): boolean {
  return isAwaitingPickup(order) || order.status === "collected";
}

export const orderRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/orders",
    summary: "List the caller's orders, newest first",
    role: "student",
    query: pageQuerySchema,
    response: createPageSchema(orderSchema),
  }),
  listQueue: defineRoute({
    method: "GET",
    path: "/orders/queue",
    summary: "List the orders to prepare or to hand over, oldest first",
    role: "staff",
    query: orderQueueQuerySchema,
    response: createPageSchema(queuedOrderSchema),
  }),
  get: defineRoute({
    method: "GET",
    path: "/orders/:id",
    summary: "Read an order, as its owner or as staff",
    role: "student",
    params: idParamsSchema,
    response: orderSchema,
  }),
  markReady: defineRoute({
    method: "POST",
    path: "/orders/:id/ready",
    summary: "Mark a paid order ready and notify its owner",
    role: "staff",
    params: idParamsSchema,
    response: orderSchema,
  }),
  collect: defineRoute({
    method: "POST",
    path: "/orders/:id/collect",
    summary: "Mark a ready order collected",
    role: "staff",
    params: idParamsSchema,
    response: orderSchema,
  }),
  refund: defineRoute({
    method: "POST",
    path: "/orders/:id/refund",
    summary: "Refund an uncollected order and restore its stock",
    role: "staff",
    params: idParamsSchema,
    response: orderSchema,
  }),
};
