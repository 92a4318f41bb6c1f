import type { RouteDefinition } from "@foyer/contract/core/route";
import type { AppContext } from "./context.ts";
import type { AuthenticatedUser } from "./controllers/auth/sessions.ts";

declare module "fastify" {
  interface FastifyInstance {
    context: AppContext;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    user: AuthenticatedUser | null;
  }
  interface FastifyContextConfig {
    definition?: RouteDefinition;
  }
}
