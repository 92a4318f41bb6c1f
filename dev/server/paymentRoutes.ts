import type { FastifyInstance } from "fastify";
import type { FakePaymentGateway } from "../../test/fakes/FakePaymentGateway.ts";

export function registerDevPaymentRoutes(
  _app: FastifyInstance,
  _gateway: FakePaymentGateway,
): void {}
