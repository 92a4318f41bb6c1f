import type { FastifyInstance } from "fastify";

export function registerCheckoutRoutes(_app: FastifyInstance): void {}
