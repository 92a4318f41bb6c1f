import type { Database } from "../../database/connection.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { enqueueUserMail } from "../mail.ts";
import { enqueuePushBatches } from "./pushes.ts";
import type { Push } from "./pushes.ts";

export interface Notification extends Push {
  /** User ids, or every user. */
  recipients: string[] | "all";
  /** A notice that must not be missed also goes by e-mail, whatever the user's topic switches. */
  isEssential?: boolean;
}

/** Queues a notification. Pass the transaction that causes it, so that both commit or neither. */
export async function notifyUsers(
  database: Database,
  { topic, recipients, content, isEssential }: Notification,
): Promise<void> {
  if (recipients === "all") {
    await enqueueJobs(database, "broadcastPush", [{ topic, content }]);
    return;
  }
  await enqueuePushBatches(database, { topic, content }, recipients);
  if (isEssential) {
    await enqueueUserMail(database, recipients, {
      en: { subject: content.en.title, text: content.en.body },
      fr: { subject: content.fr.title, text: content.fr.body },
    });
  }
}
