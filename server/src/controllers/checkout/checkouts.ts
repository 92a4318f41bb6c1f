import type { ParsedCheckoutRequest } from "@foyer/contract/checkout";
import type { Page, PageQuery } from "@foyer/contract/core/pagination";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { and, eq, sql } from "drizzle-orm";
import type { Webhook } from "../../adapters/paymentGateway.ts";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { requireGateway } from "./gateway.ts";
import type { Buyer } from "./offers/offer.ts";
import { openCheckout } from "./openCheckout.ts";
import { endCheckout } from "./release.ts";
import { toCheckoutResponse } from "./responses.ts";
import type { CheckoutResponse } from "./responses.ts";
import { settleCheckout, settleCheckoutIfReachable } from "./settlement.ts";

const selectOwnCheckout = prepareQuery("select_own_checkout", (database) =>
  database
    .select()
    .from(checkouts)
    .where(
      and(eq(checkouts.id, sql.placeholder("id")), eq(checkouts.userId, sql.placeholder("userId"))),
    ),
);

const selectCheckoutByPayment = prepareQuery("select_checkout_by_payment", (database) =>
  database
    .select()
    .from(checkouts)
    .where(eq(checkouts.paymentId, sql.placeholder("paymentId"))),
);

async function getOwnRow(context: AppContext, buyer: Buyer, id: string): Promise<CheckoutRow> {
  return requireRow(await selectOwnCheckout(context.database, { id, userId: buyer.id }));
}

export async function createCheckout(
  context: AppContext,
  buyer: Buyer,
  request: ParsedCheckoutRequest,
): Promise<CheckoutResponse> {
  return toCheckoutResponse(context, await openCheckout(context, { buyer, request }));
}

export async function getCheckout(
  context: AppContext,
  buyer: Buyer,
  id: string,
): Promise<CheckoutResponse> {
  return toCheckoutResponse(context, await getOwnRow(context, buyer, id));
}

export async function listPendingCheckouts(
  context: AppContext,
  buyer: Buyer,
  query: PageQuery,
): Promise<Page<CheckoutResponse>> {
  const page = await fetchPage(
    { direction: "desc", columns: { createdAt: checkouts.createdAt, id: checkouts.id } },
    query,
    ({ afterCursor, orderBy, limit }) =>
      context.database
        .select()
        .from(checkouts)
        .where(and(eq(checkouts.userId, buyer.id), eq(checkouts.status, "pending"), afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return mapPage(page, (checkout) => toCheckoutResponse(context, checkout));
}

export async function confirmCheckout(
  context: AppContext,
  buyer: Buyer,
  id: string,
): Promise<CheckoutResponse> {
  const checkout = await getOwnRow(context, buyer, id);
  return toCheckoutResponse(context, await settleCheckout(context, checkout));
}

export async function cancelCheckout(
  context: AppContext,
  buyer: Buyer,
  id: string,
): Promise<CheckoutResponse> {
  const checkout = await settleCheckoutIfReachable(context, await getOwnRow(context, buyer, id));
  return toCheckoutResponse(context, await endCheckout(context, checkout, "cancelled"));
}

/** A webhook only names a payment; what was captured always comes from the gateway itself. */
export async function receiveWebhook(context: AppContext, webhook: Webhook): Promise<void> {
  const paymentId = await requireGateway(context)
    .verifyWebhook(webhook)
    .catch((error: unknown) => {
      context.logger.warn({ err: error }, "webhook refused");
      throw new ApiError("webhook_signature_invalid");
    });
  const [checkout] = await selectCheckoutByPayment(context.database, { paymentId });
  if (checkout) await settleCheckout(context, checkout);
}
