import type { Localized } from "@foyer/contract/core/language";
import type { NotificationTopic } from "@foyer/contract/notifications";
import type { Database } from "../../database/connection.ts";
import { enqueueUserMail } from "../mail.ts";

export interface Notification {
  topic: NotificationTopic;
  /** User ids, or every user. */
  recipients: string[] | "all";
  /** Stored with the job, so it must hold no name or address. */
  content: Localized<{ title: string; body: string }>;
  /** A notice that must not be missed also goes by e-mail, whatever the user's topic switches. */
  isEssential?: boolean;
}

/** Queues a notification. Pass the transaction that causes it, so that both commit or neither. */
export async function notifyUsers(
  database: Database,
  { recipients, content, isEssential }: Notification,
): Promise<void> {
  if (isEssential && recipients !== "all") {
    await enqueueUserMail(database, recipients, {
      en: { subject: content.en.title, text: content.en.body },
      fr: { subject: content.fr.title, text: content.fr.body },
    });
  }
}
