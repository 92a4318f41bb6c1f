import { defineRoute } from "@foyer/contract/core/route";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { paymentRoutes } from "@foyer/contract/payments";
import { getRequestLanguage } from "@foyer/server/middleware/language";
import { registerRoute } from "@foyer/server/routes/registerRoute";
import type { FastifyInstance, LightMyRequestResponse } from "fastify";
import type { Webhook } from "@foyer/server/adapters/paymentGateway";
import * as z from "zod";
import { PAYMENT_PAGE_PATH } from "../../test/fakes/FakePaymentGateway.ts";
import type { FakePaymentGateway } from "../../test/fakes/FakePaymentGateway.ts";
import type { FakePayment } from "../../test/fakes/paymentLedgers.ts";
import { renderPaymentPage } from "./paymentPage.ts";

const PAGE_CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; connect-src 'self'";

const paymentReferenceSchema = z.object({ clientSecret: z.string().regex(/^[\w-]{1,200}$/) });

export const devPaymentRoutes = {
  pay: defineRoute({
    method: "POST",
    path: "/dev/payments",
    summary: "Pay or decline as the cardholder",
    role: "public",
    body: paymentReferenceSchema.extend({
      outcome: z.enum(["succeed", "decline"]),
      deliverWebhook: z.boolean().default(true),
    }),
    response: z.object({ webhookStatus: z.int().nullable() }),
  }),
  list: defineRoute({
    method: "GET",
    path: "/dev/payments",
    summary: "Read the fake gateway's whole ledger",
    role: "public",
    response: z.object({
      items: z.array(
        z.object({ clientSecret: z.string(), capturedAmount: z.int(), refundedAmount: z.int() }),
      ),
    }),
  }),
  getPage: defineRoute({
    method: "GET",
    path: PAYMENT_PAGE_PATH,
    summary: "Show the test payment page",
    role: "public",
    query: paymentReferenceSchema,
    responseContentType: "text/html; charset=utf-8",
  }),
};

export function deliverWebhook(
  app: FastifyInstance,
  { rawBody, headers }: Webhook,
): Promise<LightMyRequestResponse> {
  const { method, path } = paymentRoutes.receiveWebhook;
  return app.inject({ method, url: path, body: rawBody, headers });
}

async function getPayment(gateway: FakePaymentGateway, clientSecret: string): Promise<FakePayment> {
  const payment = await gateway.findPaymentBySecret(clientSecret);
  if (!payment) throw new ApiError("not_found");
  return payment;
}

export function registerDevPaymentRoutes(app: FastifyInstance, gateway: FakePaymentGateway): void {
  registerRoute(app, devPaymentRoutes.pay, async ({ body }) => {
    const { paymentId } = await getPayment(gateway, body.clientSecret);
    if (body.outcome === "succeed") await gateway.capturePayment(paymentId);
    if (!body.deliverWebhook) return { webhookStatus: null };
    const { statusCode } = await deliverWebhook(app, gateway.createWebhook(paymentId));
    return { webhookStatus: statusCode };
  });
  registerRoute(app, devPaymentRoutes.list, async () => ({
    items: await gateway.ledger.listPayments(),
  }));
  registerRoute(app, devPaymentRoutes.getPage, async ({ context, query, request, reply }) => {
    const payment = await getPayment(gateway, query.clientSecret);
    // The default headers forbid the frame that the browser app shows the page in.
    reply.raw.removeHeader("x-frame-options");
    reply.header("content-security-policy", PAGE_CONTENT_POLICY);
    return renderPaymentPage(context.config, payment, getRequestLanguage(request));
  });
}
