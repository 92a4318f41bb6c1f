import { couponRoutes } from "@foyer/contract/coupons";
import type { FastifyInstance } from "fastify";
import {
  createCoupon,
  getCoupon,
  listCoupons,
  updateCoupon,
} from "../controllers/coupons/coupons.ts";
import { listUsableCoupons } from "../controllers/coupons/listedCoupons.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerCouponRoutes(app: FastifyInstance): void {
  registerRoute(app, couponRoutes.list, ({ context, query }) => listCoupons(context, query));
  registerRoute(app, couponRoutes.listUsable, ({ context, user, query }) =>
    listUsableCoupons(context, user, query),
  );
  registerRoute(app, couponRoutes.get, ({ context, params }) => getCoupon(context, params.id));
  registerRoute(app, couponRoutes.create, ({ context, body }) => createCoupon(context, body));
  registerRoute(app, couponRoutes.update, ({ context, params, body }) =>
    updateCoupon(context, params.id, body),
  );
}
