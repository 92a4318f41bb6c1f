import type { Localized } from "@foyer/contract/core/language";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { secondsInHour } from "date-fns/constants";
import { eq } from "drizzle-orm";
import type { MailContent } from "../../adapters/mailer.ts";
import type { AppContext } from "../../context.ts";
import { enqueueJobs } from "../../jobs/queue.ts";
import { hubEntries } from "../../models/hubEntries.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { consumeRateLimit } from "../rateLimits.ts";
import type { RateLimit } from "../rateLimits.ts";
import { getHubEntry } from "./hubEntries.ts";

const HOUSING_MESSAGE_LIMIT: RateLimit = {
  name: "housing_message",
  maxRequests: 5,
  windowSeconds: secondsInHour,
};

interface HousingMailValues {
  schoolName: string;
  senderName: string;
  title: string;
  message: string;
}

function buildHousingMail({
  schoolName,
  senderName,
  title,
  message,
}: HousingMailValues): Localized<MailContent> {
  const titleLine = title.replace(/\s+/g, " ");
  return {
    en: {
      subject: `About your listing: ${titleLine}`,
      text: `${senderName}, a student at ${schoolName}, wrote about "${titleLine}". Reply to this e-mail to answer.\n\n${message}\n`,
    },
    fr: {
      subject: `À propos de votre annonce : ${titleLine}`,
      text: `${senderName} (${schoolName}) vous écrit au sujet de « ${titleLine} ». Répondez à cet e-mail pour lui écrire.\n\n${message}\n`,
    },
  };
}

export async function enqueueHousingMessage(
  context: AppContext,
  user: AuthenticatedUser,
  entryId: string,
  message: string,
): Promise<void> {
  const { hasContactForm } = await getHubEntry(context, user, entryId);
  if (!hasContactForm) throw new ApiError("housing_contact_missing");
  await consumeRateLimit(context, HOUSING_MESSAGE_LIMIT, user.id);
  await enqueueJobs(context.database, "sendHousingMessage", [
    { entryId, userId: user.id, message },
  ]);
}

/** Reads both addresses when it runs, so the job row holds neither. Sends nothing if one is gone. */
export async function sendHousingMessage(
  context: AppContext,
  { entryId, userId, message }: { entryId: string; userId: string; message: string },
): Promise<void> {
  const [row] = await context.database
    .select({
      title: hubEntries.title,
      contact: hubEntries.contact,
      displayName: users.displayName,
      email: users.email,
      language: users.language,
    })
    .from(hubEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(eq(hubEntries.id, entryId));
  if (!row?.contact || !row.email) return;

  const content = buildHousingMail({
    schoolName: context.config.SCHOOL_NAME,
    senderName: row.displayName || row.email,
    title: row.title,
    message,
  });
  await context.mailer.send({ to: row.contact, replyTo: row.email, ...content[row.language] });
}
