import type { ParsedRouteRequest, RouteDefinition } from "@foyer/contract/core/route";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from "fastify";
import type * as z from "zod";
import type { AppContext } from "../context.ts";
import type { AuthenticatedUser } from "../controllers/auth/sessions.ts";
import { parseRequestPart } from "../middleware/validation.ts";

type HandlerInput<Route extends RouteDefinition> = ParsedRouteRequest<Route> & {
  context: AppContext;
  user: Route["role"] extends "public" ? null : AuthenticatedUser;
  request: FastifyRequest;
  reply: FastifyReply;
};

type HandlerResult<Route extends RouteDefinition> = Route extends { response: z.ZodType }
  ? z.input<Route["response"]>
  : unknown;

/** Serves `route` with `handler`. The definition supplies the role check and both validations. */
export function registerRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handler: (input: HandlerInput<Route>) => HandlerResult<Route> | Promise<HandlerResult<Route>>,
  options: Omit<RouteShorthandOptions, "config"> = {},
): void {
  app.route({
    ...options,
    method: route.method,
    url: route.path,
    config: { definition: route },
    async handler(request, reply) {
      const result = await handler({
        params: parseRequestPart(request, "params", route.params),
        query: parseRequestPart(request, "query", route.query),
        body: parseRequestPart(request, "body", route.body),
        context: app.context,
        user: request.user,
        request,
        reply,
      } as HandlerInput<Route>);

      if (route.response) return route.response.parse(result);
      if (!route.responseContentType) return reply.status(204).send();
      if (!reply.hasHeader("content-type")) reply.type(route.responseContentType);
      return reply.send(result);
    },
  });
}
