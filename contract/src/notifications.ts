import * as z from "zod";

export const notificationTopicSchema = z.enum([
  "announcements",
  "events",
  "orders",
  "media",
  "carpooling",
  "support",
]);
export type NotificationTopic = z.output<typeof notificationTopicSchema>;
