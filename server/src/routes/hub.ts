import { carpoolRoutes } from "@foyer/contract/carpools";
import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import { supportRequestRoutes } from "@foyer/contract/supportRequests";
import type { FastifyInstance } from "fastify";
import { getCarpool, listCarpools } from "../controllers/hub/carpoolQueries.ts";
import {
  cancelCarpool,
  createCarpool,
  joinCarpool,
  leaveCarpool,
  updateCarpool,
} from "../controllers/hub/carpools.ts";
import { enqueueHousingMessage } from "../controllers/hub/housingMessages.ts";
import {
  createHubEntry,
  deleteHubEntry,
  getHubEntry,
  listHubEntries,
  updateHubEntry,
} from "../controllers/hub/hubEntries.ts";
import {
  createSupportRequest,
  getSupportRequest,
  listSupportRequests,
  updateSupportRequest,
} from "../controllers/hub/supportRequests.ts";
import { registerRoute } from "./registerRoute.ts";

function registerHubEntryRoutes(app: FastifyInstance): void {
  registerRoute(app, hubEntryRoutes.list, ({ context, user, query }) =>
    listHubEntries(context, user, query),
  );
  registerRoute(app, hubEntryRoutes.get, ({ context, user, params }) =>
    getHubEntry(context, user, params.id),
  );
  registerRoute(app, hubEntryRoutes.create, ({ context, user, body }) =>
    createHubEntry(context, user, body),
  );
  registerRoute(app, hubEntryRoutes.update, ({ context, user, params, body }) =>
    updateHubEntry(context, user, params.id, body),
  );
  registerRoute(app, hubEntryRoutes.delete, ({ context, params }) =>
    deleteHubEntry(context, params.id),
  );
  registerRoute(app, hubEntryRoutes.sendMessage, ({ context, user, params, body }) =>
    enqueueHousingMessage(context, user, params.id, body.message),
  );
}

function registerCarpoolRoutes(app: FastifyInstance): void {
  registerRoute(app, carpoolRoutes.list, ({ context, user, query }) =>
    listCarpools(context, user, query),
  );
  registerRoute(app, carpoolRoutes.get, ({ context, user, params }) =>
    getCarpool(context.database, user, params.id),
  );
  registerRoute(app, carpoolRoutes.create, ({ context, user, body }) =>
    createCarpool(context, user, body),
  );
  registerRoute(app, carpoolRoutes.update, ({ context, user, params, body }) =>
    updateCarpool(context, user, params.id, body),
  );
  registerRoute(app, carpoolRoutes.cancel, ({ context, user, params }) =>
    cancelCarpool(context, user, params.id),
  );
  registerRoute(app, carpoolRoutes.join, ({ context, user, params }) =>
    joinCarpool(context, user, params.id),
  );
  registerRoute(app, carpoolRoutes.leave, ({ context, user, params }) =>
    leaveCarpool(context, user, params.id),
  );
}

function registerSupportRequestRoutes(app: FastifyInstance): void {
  registerRoute(app, supportRequestRoutes.list, ({ context, user, query }) =>
    listSupportRequests(context, user, query),
  );
  registerRoute(app, supportRequestRoutes.get, ({ context, user, params }) =>
    getSupportRequest(context, user, params.id),
  );
  registerRoute(app, supportRequestRoutes.create, ({ context, user, body }) =>
    createSupportRequest(context, user, body),
  );
  registerRoute(app, supportRequestRoutes.update, ({ context, user, params, body }) =>
    updateSupportRequest(context, user, params.id, body),
  );
}

export function registerHubRoutes(app: FastifyInstance): void {
  registerHubEntryRoutes(app);
  registerCarpoolRoutes(app);
  registerSupportRequestRoutes(app);
}
