import { associationRoutes } from "@foyer/contract/associations";
import { salesRoutes } from "@foyer/contract/sales";
import { userRoutes } from "@foyer/contract/users";
import type { FastifyInstance } from "fastify";
import { getUser } from "../controllers/profile.ts";
import { exportSalesTotals } from "../controllers/sales/salesExport.ts";
import { getSalesTotals } from "../controllers/sales/salesTotals.ts";
import {
  createAssociation,
  deleteAssociation,
  listAssociations,
  updateAssociation,
} from "../controllers/users/associations.ts";
import { listUsers, updateUserAccess } from "../controllers/users/users.ts";
import { getRequestLanguage } from "../middleware/language.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerAdminRoutes(app: FastifyInstance): void {
  registerRoute(app, userRoutes.list, ({ context, query }) => listUsers(context, query));
  registerRoute(app, userRoutes.get, ({ context, params }) => getUser(context, params.id));
  registerRoute(app, userRoutes.update, ({ context, params, body }) =>
    updateUserAccess(context, params.id, body),
  );

  registerRoute(app, associationRoutes.list, ({ context, query }) =>
    listAssociations(context, query),
  );
  registerRoute(app, associationRoutes.create, ({ context, body }) =>
    createAssociation(context, body),
  );
  registerRoute(app, associationRoutes.update, ({ context, params, body }) =>
    updateAssociation(context, params.id, body),
  );
  registerRoute(app, associationRoutes.delete, ({ context, params }) =>
    deleteAssociation(context, params.id),
  );

  registerRoute(app, salesRoutes.getTotals, async ({ context, query }) => ({
    items: await getSalesTotals(context, query),
  }));
  registerRoute(app, salesRoutes.exportTotals, ({ context, query, request }) =>
    exportSalesTotals(context, query, getRequestLanguage(request)),
  );
}
