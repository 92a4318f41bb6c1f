import { authRoutes } from "@foyer/contract/auth";
import type { FastifyInstance } from "fastify";
import { deleteSession } from "../controllers/auth/sessions.ts";
import { requestSignInCode, verifySignInCode } from "../controllers/auth/signIn.ts";
import { getRequestLanguage } from "../middleware/language.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerAuthRoutes(app: FastifyInstance): void {
  registerRoute(app, authRoutes.requestCode, ({ context, body, request }) =>
    requestSignInCode(context, {
      ...body,
      language: getRequestLanguage(request),
      ipAddress: request.ip,
    }),
  );
  registerRoute(app, authRoutes.verifyCode, ({ context, body, request }) =>
    verifySignInCode(context, { ...body, language: getRequestLanguage(request) }),
  );
  registerRoute(app, authRoutes.signOut, ({ context, user }) =>
    deleteSession(context, user.sessionId),
  );
}
