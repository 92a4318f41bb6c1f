import { calendarRoutes } from "@foyer/contract/calendar";
import { classImportRoutes, MAX_ICS_FILE_MEGABYTES } from "@foyer/contract/classImports";
import { classSessionRoutes } from "@foyer/contract/classSessions";
import { menuDayRoutes } from "@foyer/contract/menuDays";
import type { FastifyInstance } from "fastify";
import { listCalendarItems } from "../controllers/calendar/calendar.ts";
import {
  deleteClassImport,
  importClasses,
  listClassImports,
  previewClassImport,
} from "../controllers/calendar/classImports.ts";
import {
  createClassSession,
  deleteClassSession,
  getClassSession,
  listClassSessions,
  updateClassSession,
} from "../controllers/calendar/classSessions.ts";
import {
  createMenuDay,
  deleteMenuDay,
  getMenuDay,
  listMenuDays,
  updateMenuDay,
} from "../controllers/calendar/menuDays.ts";
import { BYTES_PER_MEGABYTE } from "../middleware/errors.ts";
import { registerRoute } from "./registerRoute.ts";

/** JSON escapes can double a file's text, and the keys and instants add less than a megabyte. */
const IMPORT_OPTIONS = { bodyLimit: (2 * MAX_ICS_FILE_MEGABYTES + 1) * BYTES_PER_MEGABYTE };

function registerClassSessionRoutes(app: FastifyInstance): void {
  registerRoute(app, classSessionRoutes.list, ({ context, user, query }) =>
    listClassSessions(context, user, query),
  );
  registerRoute(app, classSessionRoutes.create, ({ context, user, body }) =>
    createClassSession(context, user, body),
  );
  registerRoute(app, classSessionRoutes.get, ({ context, user, params }) =>
    getClassSession(context, user, params.id),
  );
  registerRoute(app, classSessionRoutes.update, ({ context, user, params, body }) =>
    updateClassSession(context, user, params.id, body),
  );
  registerRoute(app, classSessionRoutes.delete, ({ context, user, params }) =>
    deleteClassSession(context, user, params.id),
  );
}

function registerClassImportRoutes(app: FastifyInstance): void {
  registerRoute(
    app,
    classImportRoutes.preview,
    ({ context, user, body }) => previewClassImport(context, user, body),
    IMPORT_OPTIONS,
  );
  registerRoute(
    app,
    classImportRoutes.create,
    ({ context, user, body }) => importClasses(context, user, body),
    IMPORT_OPTIONS,
  );
  registerRoute(app, classImportRoutes.list, ({ context, user, query }) =>
    listClassImports(context, user, query),
  );
  registerRoute(app, classImportRoutes.delete, ({ context, user, params }) =>
    deleteClassImport(context, user, params.id),
  );
}

function registerMenuDayRoutes(app: FastifyInstance): void {
  registerRoute(app, menuDayRoutes.list, ({ context, query }) => listMenuDays(context, query));
  registerRoute(app, menuDayRoutes.create, ({ context, body }) => createMenuDay(context, body));
  registerRoute(app, menuDayRoutes.get, ({ context, params }) => getMenuDay(context, params.id));
  registerRoute(app, menuDayRoutes.update, ({ context, params, body }) =>
    updateMenuDay(context, params.id, body),
  );
  registerRoute(app, menuDayRoutes.delete, ({ context, params }) =>
    deleteMenuDay(context, params.id),
  );
}

export function registerCalendarRoutes(app: FastifyInstance): void {
  registerRoute(app, calendarRoutes.list, ({ context, user, query }) =>
    listCalendarItems(context, user, query),
  );
  registerClassSessionRoutes(app);
  registerClassImportRoutes(app);
  registerMenuDayRoutes(app);
}
