import { hash } from "node:crypto";
import { deriveRoles } from "@foyer/contract/core/roles";
import type { Role } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { and, eq, isNull, lt, sql } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { hasActiveMembership } from "../../models/memberships.ts";
import { sessions } from "../../models/sessions.ts";
import { users } from "../../models/users.ts";
import { getToday } from "../school.ts";
import { generateToken } from "../secrets.ts";

const SESSION_TTL_MS = 180 * millisecondsInDay;
/** `lastUsedAt` is written at most this often, so that a request is normally a single read. */
const SESSION_REFRESH_INTERVAL_MS = millisecondsInHour;

/** The caller of a request. */
export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  displayName: string;
  roles: Role[];
  isMember: boolean;
  associationIds: string[];
}

const selectSession = prepareQuery("select_session", (database) =>
  database
    .select({
      id: users.id,
      sessionId: sessions.id,
      displayName: users.displayName,
      associationIds: users.associationIds,
      assignedRoles: users.assignedRoles,
      isMember: hasActiveMembership(users.id, sql.placeholder("today")),
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), isNull(users.deletedAt))),
);

function hashSessionToken(token: string): string {
  return hash("sha256", token);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { database, clock }: AppContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insert(sessions)
    .values({ tokenHash: hashSessionToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

export async function authenticateToken(
  context: AppContext,
  token: string,
): Promise<AuthenticatedUser> {
  const [row] = await selectSession(context.database, {
    tokenHash: hashSessionToken(token),
    today: getToday(context),
  });
  if (!row) throw new ApiError("unauthenticated");

  const { lastUsedAt, assignedRoles, ...user } = row;
  const now = context.clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > SESSION_TTL_MS) throw new ApiError("unauthenticated");
  if (idleMs > SESSION_REFRESH_INTERVAL_MS) {
    await context.database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, user.sessionId));
  }
  return { roles: deriveRoles(assignedRoles, user.isMember), ...user };
}

export async function deleteSession({ database }: AppContext, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions({ database, clock }: AppContext): Promise<void> {
  await database
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, new Date(clock.now().getTime() - SESSION_TTL_MS)));
}
