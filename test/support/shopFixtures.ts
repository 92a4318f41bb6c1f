import { orderRoutes } from "@foyer/contract/orders";
import type { ApiClient } from "../../dev/server/apiClient.ts";
import { completePurchase } from "../../dev/server/purchases.ts";
import { insertProduct } from "./checkoutFixtures.ts";
import type { TestServer } from "./testServer.ts";

export function readOrder(client: ApiClient, orderId: string | null) {
  return client.callRoute(orderRoutes.get, { params: { id: String(orderId) } });
}

/** Buys one product and returns the paid order, with its `pickupToken`. */
export async function buyProduct(client: ApiClient, productId: string, qty = 1) {
  const { orderId } = await completePurchase(client, {
    kind: "order",
    lines: [{ productId, qty }],
  });
  return readOrder(client, orderId);
}

/** Buys two iced teas and has staff mark the order ready. */
export async function createReadyOrder(server: TestServer, client: ApiClient) {
  const { id } = await buyProduct(client, (await insertProduct(server)).id, 2);
  const staff = await server.signInAs("staff");
  await staff.callRoute(orderRoutes.markReady, { params: { id } });
  return readOrder(client, id);
}
