import type { FastifyInstance } from "fastify";

export function registerCalendarRoutes(_app: FastifyInstance): void {}
