import type { NotificationTopic } from "@foyer/contract/notifications";

export interface PushSender {
  send(tokens: string[], topic: NotificationTopic, title: string, body: string): Promise<void>;
}

export const PUSH_SENDER_METHODS: (keyof PushSender)[] = ["send"];
