import type { Language } from "@foyer/contract/core/language";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { requireRow } from "../../database/errors.ts";
import { signInCodes } from "../../models/sessions.ts";
import { users } from "../../models/users.ts";
import { getUser } from "../profile.ts";
import type { UserResponse } from "../profile.ts";
import { consumeRateLimit, resetRateLimit } from "../rateLimits.ts";
import type { RateLimit } from "../rateLimits.ts";
import { computeHmac } from "../secrets.ts";
import { createSession } from "./sessions.ts";
import { buildSignInMail } from "./signInMail.ts";

const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

// A successful sign-in resets both limits of its address.
const CODE_REQUEST_LIMIT: RateLimit = { name: "code_request", maxRequests: 5, windowSeconds: 600 };
const CODE_ATTEMPT_LIMIT: RateLimit = {
  name: "code_attempt",
  maxRequests: 15,
  windowSeconds: 3600,
};
// A whole campus can share one IP address.
const IP_ADDRESS_LIMIT: RateLimit = {
  name: "code_request_ip",
  maxRequests: 10_000,
  windowSeconds: 60,
};

export function isAllowedEmail({ config }: Pick<AppContext, "config">, email: string): boolean {
  return config.ALLOWED_EMAIL_DOMAINS.some((domain) => email.endsWith(`@${domain}`));
}

function hashEmail(context: AppContext, email: string): string {
  return computeHmac(context, "sign_in_email", email);
}

function hashCode(context: AppContext, email: string, code: string): string {
  return computeHmac(context, "sign_in_code", `${email} ${code}`);
}

export async function requestSignInCode(
  context: AppContext,
  { email, language, ipAddress }: { email: string; language: Language; ipAddress: string },
): Promise<{ email: string }> {
  if (!isAllowedEmail(context, email))
    throw new ApiError("email_domain_not_allowed", { field: "email" });
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, email);

  const code = context.codeGenerator.generateCode();
  const values = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_TTL_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values({ emailHash: hashEmail(context, email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });

  // Sent within the request: a queued job would store the code in clear.
  try {
    await context.mailer.send({ to: email, ...buildSignInMail(code, CODE_TTL_MINUTES)[language] });
  } catch (error) {
    context.logger.error({ err: error }, "sign-in mail failed");
    // Retries during an SMTP outage must not lock the address out once the outage ends.
    await resetRateLimit(context, CODE_REQUEST_LIMIT, email);
    throw new ApiError("mail_unavailable");
  }
  return { email };
}

async function consumeSignInCode(context: AppContext, email: string, code: string): Promise<void> {
  const isForEmail = eq(signInCodes.emailHash, hashEmail(context, email));
  const attempt = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        isForEmail,
        gt(signInCodes.expiresAt, context.clock.now()),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    );
  if (attempt.rowCount === 0) throw new ApiError("code_expired", { field: "code" });

  // Of concurrent requests with the right code, only one deletes the row.
  const deletion = await context.database
    .delete(signInCodes)
    .where(and(isForEmail, eq(signInCodes.codeHash, hashCode(context, email, code))));
  if (deletion.rowCount === 0) throw new ApiError("code_incorrect", { field: "code" });
}

/**
 * An address in ADMIN_EMAILS becomes an admin with its account. An existing account is promoted
 * only while there is no admin, so that removing the role in the Console lasts.
 */
async function upsertUser(context: AppContext, email: string, language: Language): Promise<string> {
  const isListedAdmin = context.config.ADMIN_EMAILS.includes(email);
  const rows = await context.database
    .insert(users)
    .values({
      email,
      language,
      assignedRoles: isListedAdmin ? ["admin"] : [],
      createdAt: context.clock.now(),
    })
    .onConflictDoUpdate({
      target: users.email,
      set: {
        assignedRoles: sql`${users.assignedRoles} || case
          when not exists (select from ${users} admins where admins.assigned_roles @> '{admin}')
          then excluded.assigned_roles end`,
      },
    })
    .returning({ id: users.id });
  return requireRow(rows).id;
}

export async function verifySignInCode(
  context: AppContext,
  { email, code, language }: { email: string; code: string; language: Language },
): Promise<{ token: string; user: UserResponse }> {
  if (!isAllowedEmail(context, email))
    throw new ApiError("email_domain_not_allowed", { field: "email" });
  await consumeRateLimit(context, CODE_ATTEMPT_LIMIT, email);
  await consumeSignInCode(context, email, code);
  await resetRateLimit(context, CODE_ATTEMPT_LIMIT, email);
  await resetRateLimit(context, CODE_REQUEST_LIMIT, email);

  const userId = await upsertUser(context, email, language);
  return { token: await createSession(context, userId), user: await getUser(context, userId) };
}

export async function deleteExpiredSignInCodes({ database, clock }: AppContext): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
