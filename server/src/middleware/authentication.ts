import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { FastifyRequest } from "fastify";
import { authenticateToken } from "../controllers/auth/sessions.ts";

/** Runs before the body is read. A route registered without a definition is for admins only. */
export async function authorizeRequest(request: FastifyRequest): Promise<void> {
  if (request.is404) throw new ApiError("not_found");
  const requiredRole = request.routeOptions.config.definition?.role ?? "admin";
  if (requiredRole === "public") return;

  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ApiError("unauthenticated");
  request.user = await authenticateToken(request.server.context, token);
  if (!hasRole(request.user, requiredRole)) throw new ApiError("forbidden");
}
