import { systemRoutes } from "@foyer/contract/system";
import type { FastifyInstance } from "fastify";
import { checkHealth } from "../controllers/health.ts";
import { getSchool } from "../controllers/school.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerSystemRoutes(app: FastifyInstance): void {
  registerRoute(app, systemRoutes.getSchool, ({ context }) => getSchool(context));
  registerRoute(app, systemRoutes.getHealth, ({ context }) => checkHealth(context));
  registerRoute(app, systemRoutes.getOpenApi, () => app.swagger());
}
