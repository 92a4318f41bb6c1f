import { profileRoutes } from "@foyer/contract/profile";
import type { FastifyInstance } from "fastify";
import { getUser, updateProfile } from "../controllers/profile.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerProfileRoutes(app: FastifyInstance): void {
  registerRoute(app, profileRoutes.get, ({ context, user }) => getUser(context, user.id));
  registerRoute(app, profileRoutes.update, ({ context, user, body }) =>
    updateProfile(context, user.id, body),
  );
}
