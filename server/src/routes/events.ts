import type { FastifyInstance } from "fastify";

export function registerEventRoutes(_app: FastifyInstance): void {}
