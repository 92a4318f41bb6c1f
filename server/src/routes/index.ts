import type { FastifyInstance } from "fastify";
import { registerAccountRoutes } from "./account.ts";
import { registerAuthRoutes } from "./auth.ts";
import { registerCalendarRoutes } from "./calendar.ts";
import { registerCheckoutRoutes } from "./checkout.ts";
import { registerEventRoutes } from "./events.ts";
import { registerFeedRoutes } from "./feed.ts";
import { registerHubRoutes } from "./hub.ts";
import { registerMediaRoutes } from "./media.ts";
import { registerProfileRoutes } from "./profile.ts";
import { registerShopRoutes } from "./shop.ts";
import { registerSystemRoutes } from "./system.ts";

const ROUTE_GROUPS: ((app: FastifyInstance) => void | Promise<void>)[] = [
  registerSystemRoutes,
  registerAuthRoutes,
  registerProfileRoutes,
  registerAccountRoutes,
  registerCalendarRoutes,
  registerCheckoutRoutes,
  registerEventRoutes,
  registerFeedRoutes,
  registerHubRoutes,
  registerMediaRoutes,
  registerShopRoutes,
];

/** Each group gets its own Fastify scope, so a body parser that it adds applies to it alone. */
export async function registerAllRoutes(app: FastifyInstance): Promise<void> {
  for (const registerGroup of ROUTE_GROUPS) {
    await app.register(async (scope) => registerGroup(scope));
  }
}
