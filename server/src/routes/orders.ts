import { orderRoutes } from "@foyer/contract/orders";
import type { FastifyInstance } from "fastify";
import { refundOrder } from "../controllers/checkout/orderRefunds.ts";
import {
  getOrder,
  listOrderQueue,
  listOwnOrders,
  toOrderResponse,
} from "../controllers/shop/orders.ts";
import { collectOrder, markOrderReady } from "../controllers/shop/pickup.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerOrderRoutes(app: FastifyInstance): void {
  registerRoute(app, orderRoutes.list, ({ context, user, query }) =>
    listOwnOrders(context, user, query),
  );
  registerRoute(app, orderRoutes.listQueue, ({ context, user, query }) =>
    listOrderQueue(context, user, query),
  );
  registerRoute(app, orderRoutes.get, ({ context, user, params }) =>
    getOrder(context, user, params.id),
  );
  registerRoute(app, orderRoutes.markReady, ({ context, user, params }) =>
    markOrderReady(context, user, params.id),
  );
  registerRoute(app, orderRoutes.collect, ({ context, user, params }) =>
    collectOrder(context, user, params.id),
  );
  registerRoute(app, orderRoutes.refund, async ({ context, user, params }) =>
    toOrderResponse(user, await refundOrder(context, user, params.id)),
  );
}
