import type { Localized } from "@foyer/contract/core/language";
import { eq, sql } from "drizzle-orm";
import type { MailContent } from "../adapters/mailer.ts";
import type { AppContext } from "../context.ts";
import type { Database } from "../database/connection.ts";
import { prepareQuery } from "../database/prepareQuery.ts";
import { enqueueJobs } from "../jobs/queue.ts";
import { users } from "../models/users.ts";

const selectRecipient = prepareQuery("select_mail_recipient", (database) =>
  database
    .select({ email: users.email, language: users.language })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId"))),
);

/** Sends `content` in the user's language. A deleted account gets nothing. */
export async function sendUserMail(
  context: AppContext,
  { userId, content }: { userId: string; content: Localized<MailContent> },
): Promise<void> {
  const [recipient] = await selectRecipient(context.database, { userId });
  if (!recipient?.email) return;
  await context.mailer.send({ to: recipient.email, ...content[recipient.language] });
}

/** Queues one mail per user. `content` is stored with the job, so it must hold no name or address. */
export async function enqueueUserMail(
  database: Database,
  userIds: string[],
  content: Localized<MailContent>,
): Promise<void> {
  await enqueueJobs(
    database,
    "sendUserMail",
    [...new Set(userIds)].map((userId) => ({ userId, content })),
  );
}
