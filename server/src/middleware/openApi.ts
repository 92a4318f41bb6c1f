import swagger from "@fastify/swagger";
import type { RouteDefinition } from "@foyer/contract/core/route";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";
import manifest from "../../package.json" with { type: "json" };

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });

function describeSuccess({ response, responseContentType }: RouteDefinition): object {
  if (response) return { 200: response };
  if (!responseContentType) return { 204: z.undefined() };
  return { 200: { content: { [responseContentType]: { schema: z.file() } } } };
}

function describeRoute(route: RouteDefinition): FastifySchema {
  const isPublic = route.role === "public";
  return {
    summary: route.summary,
    description: isPublic ? "No token." : `Required role: ${route.role}.`,
    security: isPublic ? [] : [{ bearer: [] }],
    params: route.params,
    querystring: route.query,
    body: route.body,
    ...(route.fileField && {
      consumes: ["multipart/form-data"],
      body: z.object({ [route.fileField]: z.file() }),
    }),
    response: { ...describeSuccess(route), default: errorBodySchema },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Foyer API", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: (document) => {
      const definition = document.route.config?.definition;
      return jsonSchemaTransform({
        ...document,
        schema: definition ? describeRoute(definition) : {},
      });
    },
  });
}
