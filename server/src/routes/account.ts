import { accountRoutes } from "@foyer/contract/account";
import { notificationRoutes } from "@foyer/contract/notifications";
import type { FastifyInstance } from "fastify";
import { deleteAccount, getDeletionLosses } from "../controllers/account/deletion.ts";
import {
  getNotificationSettings,
  registerPushToken,
  setNotificationTopic,
} from "../controllers/notifications/settings.ts";
import { registerRoute } from "./registerRoute.ts";

export function registerAccountRoutes(app: FastifyInstance): void {
  registerRoute(app, notificationRoutes.getSettings, ({ context, user }) =>
    getNotificationSettings(context, user.id),
  );
  registerRoute(app, notificationRoutes.setTopic, ({ context, user, body }) =>
    setNotificationTopic(context, user.id, body),
  );
  registerRoute(app, notificationRoutes.registerPushToken, ({ context, user, body }) =>
    registerPushToken(context, user.sessionId, body.token),
  );
  registerRoute(app, accountRoutes.getDeletionLosses, ({ context, user }) =>
    getDeletionLosses(context, user.id),
  );
  registerRoute(app, accountRoutes.delete, ({ context, user }) => deleteAccount(context, user.id));
}
