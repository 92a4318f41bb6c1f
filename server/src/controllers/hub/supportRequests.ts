import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type {
  supportRequestChangesSchema,
  supportRequestInputSchema,
  supportRequestQuerySchema,
  supportRequestSchema,
} from "@foyer/contract/supportRequests";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { supportRequests } from "../../models/supportRequests.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import type { Notification } from "../notifications/notifyUsers.ts";

type SupportRequestResponse = z.input<typeof supportRequestSchema>;

const NEWEST_FIRST_KEYSET: Keyset<"createdAt" | "id"> = {
  direction: "desc",
  columns: { createdAt: supportRequests.createdAt, id: supportRequests.id },
};

const SUPPORT_REQUEST_FIELDS = {
  ...getTableColumns(supportRequests),
  authorName: users.displayName,
};

// A request is private, so neither text quotes it: a push can appear on a lock screen.
const ANSWERED_CONTENT: Notification["content"] = {
  en: {
    title: "The board answered your request",
    body: "Read the answer in Foyer, under Hub, Support.",
  },
  fr: {
    title: "Le bureau a répondu à votre demande",
    body: "Lisez la réponse dans Foyer, rubrique Campus, Aide.",
  },
};
const CLOSED_CONTENT: Notification["content"] = {
  en: { title: "The board closed your request", body: "Find it in Foyer, under Hub, Support." },
  fr: {
    title: "Le bureau a clos votre demande",
    body: "Retrouvez-la dans Foyer, rubrique Campus, Aide.",
  },
};

function isReadableBy(user: AuthenticatedUser): SQL | undefined {
  return hasRole(user, "staff") ? undefined : eq(supportRequests.userId, user.id);
}

export function listSupportRequests(
  { database }: AppContext,
  user: AuthenticatedUser,
  { status, isOwn, ...pageQuery }: z.output<typeof supportRequestQuerySchema>,
): Promise<Page<SupportRequestResponse>> {
  return fetchPage(NEWEST_FIRST_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    database
      .select(SUPPORT_REQUEST_FIELDS)
      .from(supportRequests)
      .innerJoin(users, eq(users.id, supportRequests.userId))
      .where(
        and(
          isOwn ? eq(supportRequests.userId, user.id) : isReadableBy(user),
          status && eq(supportRequests.status, status),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function getSupportRequest(
  { database }: AppContext,
  user: AuthenticatedUser,
  requestId: string,
): Promise<SupportRequestResponse> {
  return requireRow(
    await database
      .select(SUPPORT_REQUEST_FIELDS)
      .from(supportRequests)
      .innerJoin(users, eq(users.id, supportRequests.userId))
      .where(and(eq(supportRequests.id, requestId), isReadableBy(user))),
  );
}

export async function createSupportRequest(
  { database, clock }: AppContext,
  user: AuthenticatedUser,
  input: z.output<typeof supportRequestInputSchema>,
): Promise<SupportRequestResponse> {
  const rows = await database
    .insert(supportRequests)
    .values({ ...input, userId: user.id, createdAt: clock.now() })
    .returning();
  return { ...requireRow(rows), authorName: user.displayName };
}

/** A new answer sets the status to `answered`, unless `changes.status` names another. */
export async function updateSupportRequest(
  context: AppContext,
  user: AuthenticatedUser,
  requestId: string,
  changes: z.output<typeof supportRequestChangesSchema>,
): Promise<SupportRequestResponse> {
  await runTransaction(context.database, async (transaction) => {
    const hasRequestId = eq(supportRequests.id, requestId);
    const current = requireRow(
      await transaction.select().from(supportRequests).where(hasRequestId).for("update"),
    );
    const answer = changes.answer ?? current.answer;
    const hasNewAnswer = answer !== current.answer;
    const status = changes.status ?? (hasNewAnswer ? "answered" : current.status);
    if (status === "answered" && answer === null) {
      throw new ApiError("support_answer_missing", { field: "answer" });
    }
    const answeredAt = hasNewAnswer ? context.clock.now() : current.answeredAt;
    await transaction
      .update(supportRequests)
      .set({ answer, answeredAt, status })
      .where(hasRequestId);

    if (hasNewAnswer || (status === "closed" && current.status !== "closed")) {
      await notifyUsers(transaction, {
        topic: "support",
        recipients: [current.userId],
        content: hasNewAnswer ? ANSWERED_CONTENT : CLOSED_CONTENT,
        // Closing an answered request needs no second e-mail.
        isEssential: hasNewAnswer || answer === null,
      });
    }
  });
  return getSupportRequest(context, user, requestId);
}

export async function deleteUserSupportRequests(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction.delete(supportRequests).where(eq(supportRequests.userId, userId));
}
