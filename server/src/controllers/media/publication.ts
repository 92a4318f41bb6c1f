import type { Localized } from "@foyer/contract/core/language";
import type { MediaType } from "@foyer/contract/mediaItems";
import { differenceInHours } from "date-fns/differenceInHours";
import { and, lte, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { mediaItems } from "../../models/mediaItems.ts";
import type { MediaItemRow } from "../../models/mediaItems.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";

/** An item dated further back is an addition to the archive, and notifies nobody. */
const MAX_NOTIFICATION_AGE_HOURS = 24;

const NOTIFICATION_TITLES: Record<MediaType, Localized> = {
  article: { en: "New article", fr: "Nouvel article" },
  podcast: { en: "New episode", fr: "Nouvel épisode" },
  magazine: { en: "New issue of the magazine", fr: "Nouveau numéro du magazine" },
  video: { en: "New video", fr: "Nouvelle vidéo" },
};

export async function notifyPublication(
  transaction: Database,
  item: Pick<MediaItemRow, "type" | "title" | "publishedAt">,
  now: Date,
): Promise<void> {
  if (differenceInHours(now, item.publishedAt) >= MAX_NOTIFICATION_AGE_HOURS) return;
  const { en, fr } = NOTIFICATION_TITLES[item.type];
  await notifyUsers(transaction, {
    topic: "media",
    recipients: "all",
    content: { en: { title: en, body: item.title }, fr: { title: fr, body: item.title } },
  });
}

/** A scheduled item becomes visible by its date alone; this job sends its notification. */
export async function notifyScheduledPublications({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const { type, title, publishedAt, isNotificationPending } = mediaItems;
  await runTransaction(database, async (transaction) => {
    const dueItems = await transaction
      .update(mediaItems)
      .set({ isNotificationPending: false })
      .where(and(sql`${isNotificationPending}`, lte(publishedAt, now)))
      .returning({ type, title, publishedAt });
    for (const item of dueItems) await notifyPublication(transaction, item, now);
  });
}
