import { checkoutRoutes } from "@foyer/contract/checkout";
import type { Checkout, CheckoutRequest } from "@foyer/contract/checkout";
import type { ApiClient } from "./apiClient.ts";
import { devPaymentRoutes } from "./paymentRoutes.ts";

interface PaymentOptions {
  outcome?: "succeed" | "decline";
  deliverWebhook?: boolean;
}

/** Acts as the cardholder. By default the payment succeeds and its webhook is delivered. */
export async function payCheckout(
  client: ApiClient,
  { id, clientSecret }: Pick<Checkout, "id" | "clientSecret">,
  { outcome = "succeed", deliverWebhook }: PaymentOptions = {},
): Promise<void> {
  if (!clientSecret) throw new Error(`clientSecret is null for checkoutId=${id}`);
  await client.callRoute(devPaymentRoutes.pay, { body: { clientSecret, outcome, deliverWebhook } });
}

/** Checks out and pays as `client`. Throws unless the checkout ends up paid. */
export async function completePurchase(
  client: ApiClient,
  request: CheckoutRequest,
): Promise<Checkout> {
  const created = await client.callRoute(checkoutRoutes.create, { body: request });
  if (created.clientSecret) await payCheckout(client, created, { deliverWebhook: false });
  const checkout = await client.callRoute(checkoutRoutes.confirm, { params: { id: created.id } });
  if (checkout.status !== "paid") {
    throw new Error(`status is ${checkout.status}, expected paid, for checkoutId=${checkout.id}`);
  }
  return checkout;
}
