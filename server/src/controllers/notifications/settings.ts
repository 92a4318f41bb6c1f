import type { NotificationSettings, NotificationTopic } from "@foyer/contract/notifications";
import { and, eq, ne, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { pushTokens } from "../../models/pushTokens.ts";
import { users } from "../../models/users.ts";

const SETTINGS_COLUMNS = { mutedTopics: users.mutedTopics };

export async function getNotificationSettings(
  { database }: AppContext,
  userId: string,
): Promise<NotificationSettings> {
  return requireRow(
    await database.select(SETTINGS_COLUMNS).from(users).where(eq(users.id, userId)),
  );
}

export async function setNotificationTopic(
  { database }: AppContext,
  userId: string,
  { topic, isEnabled }: { topic: NotificationTopic; isEnabled: boolean },
): Promise<NotificationSettings> {
  const otherTopics = sql`array_remove(${users.mutedTopics}, ${topic})`;
  const rows = await database
    .update(users)
    .set({ mutedTopics: isEnabled ? otherTopics : sql`array_append(${otherTopics}, ${topic})` })
    .where(eq(users.id, userId))
    .returning(SETTINGS_COLUMNS);
  return requireRow(rows);
}

/** Takes `token` from whichever session held it, and drops the previous token of `sessionId`. */
export async function registerPushToken(
  { database }: AppContext,
  sessionId: string,
  token: string,
): Promise<void> {
  await database
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
  await database
    .insert(pushTokens)
    .values({ token, sessionId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
}
