import type { NotificationTopic } from "@foyer/contract/notifications";
import type { PushSender } from "@foyer/server/adapters/pushSender";

/** Records messages in memory. */
export class FakePushSender implements PushSender {
  readonly messages: { tokens: string[]; topic: NotificationTopic; title: string; body: string }[] =
    [];
  isFailing = false;

  async send(
    tokens: string[],
    topic: NotificationTopic,
    title: string,
    body: string,
  ): Promise<void> {
    if (this.isFailing) throw new Error("FakePushSender.isFailing is true");
    this.messages.push({ tokens, topic, title, body });
  }
}
