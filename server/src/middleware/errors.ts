import { ApiError } from "@foyer/contract/errors/ApiError";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { getDatabaseError } from "../database/errors.ts";
import { getRequestLanguage } from "./language.ts";

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const FOREIGN_KEY_VIOLATION = "23503";
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  const sqlState = getDatabaseError(error)?.code;
  if (sqlState === FOREIGN_KEY_VIOLATION) return new ApiError("reference_conflict");
  const isUnavailable = sqlState
    ? UNAVAILABLE_STATE_PATTERN.test(sqlState)
    : error instanceof DrizzleQueryError;
  if (isUnavailable) return new ApiError("database_unavailable");

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError("body_too_large", {
      maxMegabytes: request.routeOptions.bodyLimit / BYTES_PER_MEGABYTE,
    });
  }
  if (statusCode === 415) return new ApiError("unsupported_content_type");
  return new ApiError(statusCode < 500 ? "malformed_request" : "internal_error");
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error, request);
  if (apiError.status >= 500) request.log.error({ err: error }, "request failed");
  if (apiError.code === "rate_limited") {
    reply.header("retry-after", Number(apiError.details.retryAfterMinutes) * 60);
  }
  reply
    .status(apiError.status)
    .type("application/json")
    .send(apiError.toBody(getRequestLanguage(request)));
}
