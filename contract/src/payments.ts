import * as z from "zod";
import { checkoutKindSchema, endReasonSchema } from "./checkout.ts";
import { idParamsSchema, responseInstantSchema } from "./core/fields.ts";
import { createPageSchema, pageQuerySchema } from "./core/pagination.ts";
import { defineRoute } from "./core/route.ts";

/** The app's payment sheet closes when its page navigates here. */
export const PAYMENT_RETURN_URL = "foyer://payment-return";

export const refundSchema = z.object({
  id: z.string(),
  kind: checkoutKindSchema,
  /** The titles of the checkout's lines. */
  title: z.string(),
  /** The buyer's name; empty for a deleted account. */
  displayName: z.string(),
  amount: z.int(),
  reason: endReasonSchema,
  /** The payment's reference at the processor. */
  paymentId: z.string().nullable(),
  attemptCount: z.int(),
  lastError: z.string().nullable(),
  createdAt: responseInstantSchema,
  nextAttemptAt: responseInstantSchema.nullable(),
  completedAt: responseInstantSchema.nullable(),
});
export type Refund = z.output<typeof refundSchema>;

export const refundRoutes = {
  listFailing: defineRoute({
    method: "GET",
    path: "/refunds/failing",
    summary: "List the refunds that the gateway keeps refusing, oldest first",
    role: "staff",
    query: pageQuerySchema,
    response: createPageSchema(refundSchema),
  }),
  retry: defineRoute({
    method: "POST",
    path: "/refunds/:id/retry",
    summary: "Send a refund again now; completedAt stays null if it fails",
    role: "staff",
    params: idParamsSchema,
    response: refundSchema,
  }),
};

export const paymentRoutes = {
  receiveWebhook: defineRoute({
    method: "POST",
    path: "/payments/webhook",
    summary: "Receive a signed notification from the payment processor",
    role: "public",
  }),
  returnToApp: defineRoute({
    method: "GET",
    path: "/payments/return",
    summary: "Redirect from the processor's payment page to the app",
    role: "public",
    responseContentType: "text/plain; charset=utf-8",
  }),
};
