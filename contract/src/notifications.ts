import * as z from "zod";
import { defineRoute } from "./core/route.ts";

export const notificationTopicSchema = z.enum([
  "announcements",
  "events",
  "orders",
  "media",
  "carpooling",
  "support",
]);
export type NotificationTopic = z.output<typeof notificationTopicSchema>;

export const notificationSettingsSchema = z.object({
  mutedTopics: z.array(notificationTopicSchema),
});
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const notificationRoutes = {
  getSettings: defineRoute({
    method: "GET",
    path: "/me/notifications",
    summary: "Read the topics that the caller has switched off",
    role: "student",
    response: notificationSettingsSchema,
  }),
  setTopic: defineRoute({
    method: "PATCH",
    path: "/me/notifications",
    summary: "Switch one topic on or off",
    role: "student",
    body: z.object({ topic: notificationTopicSchema, isEnabled: z.boolean() }),
    response: notificationSettingsSchema,
  }),
  registerPushToken: defineRoute({
    method: "PUT",
    path: "/me/push-token",
    summary: "Attach the device's APNs or FCM token to the caller's session",
    role: "student",
    body: z.object({
      token: z
        .string()
        .max(1000)
        .regex(/^[\x21-\x7e]+$/),
    }),
  }),
};
