import { checkoutRoutes, ticketSalesRoutes } from "@foyer/contract/checkout";
import { PAYMENT_RETURN_URL, paymentRoutes, refundRoutes } from "@foyer/contract/payments";
import type { FastifyInstance } from "fastify";
import {
  cancelCheckout,
  confirmCheckout,
  createCheckout,
  getCheckout,
  listPendingCheckouts,
  receiveWebhook,
} from "../controllers/checkout/checkouts.ts";
import { cancelEvent } from "../controllers/checkout/eventCancellation.ts";
import { listFailingRefunds, retryRefund } from "../controllers/checkout/failingRefunds.ts";
import { quoteCheckout } from "../controllers/checkout/quote.ts";
import { issueTicket } from "../controllers/checkout/staffSales.ts";
import { refundTicket } from "../controllers/checkout/ticketRefunds.ts";
import { registerRoute } from "./registerRoute.ts";

/** A signature covers the exact bytes, so this scope parses no body, whatever its content type. */
async function registerWebhookRoute(app: FastifyInstance): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  registerRoute(app, paymentRoutes.receiveWebhook, ({ context, request: { body, headers } }) =>
    receiveWebhook(context, { rawBody: Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers }),
  );
}

export async function registerCheckoutRoutes(app: FastifyInstance): Promise<void> {
  registerRoute(app, checkoutRoutes.quote, ({ context, user, body }) =>
    quoteCheckout(context, user, body),
  );
  registerRoute(app, checkoutRoutes.create, ({ context, user, body }) =>
    createCheckout(context, user, body),
  );
  registerRoute(app, checkoutRoutes.listPending, ({ context, user, query }) =>
    listPendingCheckouts(context, user, query),
  );
  registerRoute(app, checkoutRoutes.get, ({ context, user, params }) =>
    getCheckout(context, user, params.id),
  );
  registerRoute(app, checkoutRoutes.confirm, ({ context, user, params }) =>
    confirmCheckout(context, user, params.id),
  );
  registerRoute(app, checkoutRoutes.cancel, ({ context, user, params }) =>
    cancelCheckout(context, user, params.id),
  );

  registerRoute(app, ticketSalesRoutes.issue, ({ context, user, params, body }) =>
    issueTicket(context, user, { ...body, eventId: params.id }),
  );
  registerRoute(app, ticketSalesRoutes.refund, ({ context, user, params }) =>
    refundTicket(context, user, params.id),
  );
  registerRoute(app, ticketSalesRoutes.cancelEvent, ({ context, user, params }) =>
    cancelEvent(context, user, params.id),
  );

  registerRoute(app, refundRoutes.listFailing, ({ context, query }) =>
    listFailingRefunds(context, query),
  );
  registerRoute(app, refundRoutes.retry, ({ context, params }) => retryRefund(context, params.id));

  registerRoute(app, paymentRoutes.returnToApp, ({ reply }) => {
    reply.status(303).header("location", PAYMENT_RETURN_URL);
    return PAYMENT_RETURN_URL;
  });
  await app.register(registerWebhookRoute);
}
