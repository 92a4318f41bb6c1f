import type { FastifyInstance } from "fastify";

export function registerHubRoutes(_app: FastifyInstance): void {}
