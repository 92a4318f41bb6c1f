import type { FastifyInstance } from "fastify";

export function registerShopRoutes(_app: FastifyInstance): void {}
