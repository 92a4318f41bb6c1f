import type { FastifyInstance } from "fastify";
import { registerAdminRoutes } from "./admin.ts";
import { registerCouponRoutes } from "./coupons.ts";
import { registerCardRoutes, registerMembershipRoutes, registerPlanRoutes } from "./memberships.ts";
import { registerOrderRoutes } from "./orders.ts";
import { registerProductRoutes } from "./products.ts";

export function registerShopRoutes(app: FastifyInstance): void {
  registerProductRoutes(app);
  registerOrderRoutes(app);
  registerCouponRoutes(app);
  registerPlanRoutes(app);
  registerMembershipRoutes(app);
  registerCardRoutes(app);
  registerAdminRoutes(app);
}
