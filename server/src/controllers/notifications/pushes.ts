import { languageSchema } from "@foyer/contract/core/language";
import type { Language, Localized } from "@foyer/contract/core/language";
import type { NotificationTopic } from "@foyer/contract/notifications";
import { and, arrayContains, eq, gt, inArray, not } from "drizzle-orm";
import { MAX_TOKENS_PER_SEND } from "../../adapters/pushSender.ts";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { pushTokens } from "../../models/pushTokens.ts";
import { sessions } from "../../models/sessions.ts";
import { users } from "../../models/users.ts";
import { enforceTimeout } from "../timeout.ts";

const USERS_PER_JOB = 500;
/** A sender that never settles would otherwise hold the job workers that mail and refunds share. */
const SEND_TIMEOUT_MS = 15_000;

// APNs and FCM refuse a payload over 4 KB.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 500;

interface PushContent {
  title: string;
  body: string;
}

export interface Push {
  topic: NotificationTopic;
  /** Stored with the job, so it must hold no name or address. */
  content: Localized<PushContent>;
}

interface PushBatch extends PushContent {
  topic: NotificationTopic;
  language: Language;
  userIds: string[];
}

function splitIntoBatches(values: string[], batchSize: number): string[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_unused, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join("")}…` : text;
}

/** Queues one job per batch and language, so that a retry repeats only the send that failed. */
export async function enqueuePushBatches(
  database: Database,
  { topic, content }: Push,
  recipientIds: string[],
): Promise<void> {
  const batches = splitIntoBatches([...new Set(recipientIds)], USERS_PER_JOB).flatMap((userIds) =>
    languageSchema.options.map((language) => ({
      topic,
      language,
      userIds,
      title: truncateText(content[language].title, MAX_TITLE_LENGTH),
      body: truncateText(content[language].body, MAX_BODY_LENGTH),
    })),
  );
  await enqueueJobs(database, "sendPushBatch", batches);
}

export async function sendPushBatch(
  { database, pushSender }: AppContext,
  { topic, language, userIds, title, body }: PushBatch,
): Promise<void> {
  if (!pushSender) return;
  const devices = await database
    .select({ token: pushTokens.token })
    .from(users)
    .innerJoin(sessions, and(eq(sessions.userId, users.id), inArray(sessions.userId, userIds)))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(
      and(
        inArray(users.id, userIds),
        eq(users.language, language),
        not(arrayContains(users.mutedTopics, [topic])),
      ),
    );
  const tokens = devices.map(({ token }) => token);
  for (const batch of splitIntoBatches(tokens, MAX_TOKENS_PER_SEND)) {
    await enforceTimeout(
      pushSender.send(batch, topic, title, body),
      SEND_TIMEOUT_MS,
      "PushSender.send",
    );
  }
}

/** Queues the batch of users that follows `afterUserId`, and itself for the next one. */
export async function broadcastPush(
  { database, pushSender }: AppContext,
  { afterUserId, ...push }: Push & { afterUserId?: string },
): Promise<void> {
  if (!pushSender) return;
  const recipients = await database
    .select({ id: users.id })
    .from(users)
    .where(afterUserId ? gt(users.id, afterUserId) : undefined)
    .orderBy(users.id)
    .limit(USERS_PER_JOB);
  const userIds = recipients.map(({ id }) => id);
  await runTransaction(database, async (transaction) => {
    await enqueuePushBatches(transaction, push, userIds);
    if (userIds.length === USERS_PER_JOB) {
      await enqueueJobs(transaction, "broadcastPush", [{ ...push, afterUserId: userIds.at(-1) }]);
    }
  });
}
