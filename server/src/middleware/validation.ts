import { ApiError } from "@foyer/contract/errors/ApiError";
import { createErrorMap } from "@foyer/contract/errors/validation";
import type { FastifyRequest } from "fastify";
import type * as z from "zod";
import { getRequestLanguage } from "./language.ts";

const MAX_REPORTED_ISSUES = 20;

/** `?limit=&type=` means that neither is set. */
function omitEmptyParameters(query: unknown): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ""));
}

/** Parses one part of `request`, or throws `validation_failed` with a message per field. */
export function parseRequestPart(
  request: FastifyRequest,
  part: "params" | "query" | "body",
  schema: z.ZodType | undefined,
): unknown {
  if (!schema) return undefined;
  const input = part === "query" ? omitEmptyParameters(request.query) : request[part];
  const result = schema.safeParse(input, {
    error: (issue) => createErrorMap(getRequestLanguage(request))(issue),
  });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join(".") || part] ??= issue.message;
  }
  const [field, reason] = Object.entries(fields)[0] ?? [part, ""];
  throw new ApiError("validation_failed", { field, reason, fields });
}
