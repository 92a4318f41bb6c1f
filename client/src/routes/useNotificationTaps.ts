import { notificationTopicSchema } from "@foyer/contract/notifications";
import type { NotificationTopic } from "@foyer/contract/notifications";
import { useEffect } from "react";
import { useAdapters } from "../adapters/useAdapters";
import { openMedia, useAppNavigation } from "./navigation";
import type { AppNavigation } from "./navigation";

const TOPIC_DESTINATIONS: Record<NotificationTopic, (navigation: AppNavigation) => void> = {
  announcements: (navigation) => navigation.popTo("Tabs", { screen: "Feed" }),
  events: (navigation) => navigation.popTo("Tabs", { screen: "Events" }),
  orders: (navigation) => navigation.navigate("Wallet"),
  media: openMedia,
  carpooling: (navigation) => navigation.navigate("Carpools"),
  support: (navigation) => navigation.navigate("Support"),
};

export function useNotificationTaps(): void {
  const { pushNotifications } = useAdapters();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      pushNotifications.subscribeToTaps((payloadTopic) => {
        const { data: topic } = notificationTopicSchema.safeParse(payloadTopic);
        if (topic) TOPIC_DESTINATIONS[topic](navigation);
      }),
    [navigation, pushNotifications],
  );
}
