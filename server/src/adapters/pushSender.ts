import type { NotificationTopic } from "@foyer/contract/notifications";

export const MAX_TOKENS_PER_SEND = 500;

export interface PushSender {
  /**
   * Delivers to up to `MAX_TOKENS_PER_SEND` APNs and FCM `tokens`. A rejection retries the batch.
   * The app opens a screen from the payload's `topic`: `data.topic` in FCM, `body.topic` in APNs.
   */
  send(tokens: string[], topic: NotificationTopic, title: string, body: string): Promise<void>;
}

export const PUSH_SENDER_METHODS: (keyof PushSender)[] = ["send"];
