import { attendeeRoutes } from "@foyer/contract/attendees";
import { eventRoutes } from "@foyer/contract/events";
import { eventStatisticsRoutes } from "@foyer/contract/eventStatistics";
import type { FastifyInstance } from "fastify";
import { exportAttendees } from "../controllers/events/attendeeExport.ts";
import { listAttendees } from "../controllers/events/attendees.ts";
import { listAuditEntries } from "../controllers/events/auditLog.ts";
import { getEvent, listEvents } from "../controllers/events/readEvents.ts";
import { getEventStatistics, getTicketCounts } from "../controllers/events/statistics.ts";
import { createEvent, deleteDraftEvent, updateEvent } from "../controllers/events/writeEvents.ts";
import { getRequestLanguage } from "../middleware/language.ts";
import { registerRoute } from "./registerRoute.ts";
import { registerScanRoutes } from "./scans.ts";
import { registerTicketRoutes } from "./tickets.ts";

function registerReportingRoutes(app: FastifyInstance): void {
  registerRoute(app, attendeeRoutes.list, ({ context, params, query }) =>
    listAttendees(context, params.id, query),
  );
  registerRoute(app, attendeeRoutes.export, ({ context, user, params, query, request, reply }) => {
    reply.header("content-disposition", 'attachment; filename="attendees.csv"');
    const language = getRequestLanguage(request);
    return exportAttendees(context, user, params.id, { ...query, language });
  });
  registerRoute(app, eventStatisticsRoutes.getCounts, ({ context, params }) =>
    getTicketCounts(context, params.id),
  );
  registerRoute(app, eventStatisticsRoutes.get, ({ context, user, params }) =>
    getEventStatistics(context, user, params.id),
  );
  registerRoute(app, eventStatisticsRoutes.listAuditEntries, ({ context, params, query }) =>
    listAuditEntries(context, params.id, query),
  );
}

export function registerEventRoutes(app: FastifyInstance): void {
  registerRoute(app, eventRoutes.list, ({ context, user, query }) =>
    listEvents(context, user, query),
  );
  registerRoute(app, eventRoutes.get, ({ context, user, params }) =>
    getEvent(context, user, params.id),
  );
  registerRoute(app, eventRoutes.create, ({ context, body }) => createEvent(context, body));
  registerRoute(app, eventRoutes.update, ({ context, params, body }) =>
    updateEvent(context, params.id, body),
  );
  registerRoute(app, eventRoutes.delete, ({ context, params }) =>
    deleteDraftEvent(context, params.id),
  );
  registerReportingRoutes(app);
  registerTicketRoutes(app);
  registerScanRoutes(app);
}
