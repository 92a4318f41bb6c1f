import { scanRoutes } from "@foyer/contract/scan";
import type { FastifyInstance } from "fastify";
import { listScans, revertCheckIn } from "../controllers/scans/history.ts";
import { checkInTicket, scanToken } from "../controllers/scans/scanToken.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerScanRoutes(app: FastifyInstance): void {
  registerRoute(app, scanRoutes.create, ({ context, user, body }) =>
    scanToken(context, user, body),
  );
  registerRoute(app, scanRoutes.checkInTicket, ({ context, user, params, body }) =>
    checkInTicket(context, user, params.id, body.scanId),
  );
  registerRoute(app, scanRoutes.list, ({ context, params, query }) =>
    listScans(context, params.id, query),
  );
  registerRoute(app, scanRoutes.revert, ({ context, user, params }) =>
    revertCheckIn(context, user, params.id),
  );
}
