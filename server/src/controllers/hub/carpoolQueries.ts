import { getRiderCapacity } from "@foyer/contract/carpools";
import type { Carpool, carpoolQuerySchema, carpoolSchema } from "@foyer/contract/carpools";
import type { Page } from "@foyer/contract/core/pagination";
import { and, eq, getTableColumns, gt, inArray, isNull, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import type { Keyset } from "../../database/pagination.ts";
import { carpoolRiders, carpools } from "../../models/carpools.ts";
import type { CarpoolRow } from "../../models/carpools.ts";
import { users } from "../../models/users.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { excludeHiddenRows } from "./visibility.ts";

export type CarpoolResponse = z.input<typeof carpoolSchema>;
type Participant = Carpool["participants"][number];

const DEPARTURE_KEYSET: Keyset<"departAt" | "id"> = {
  direction: "asc",
  columns: { departAt: carpools.departAt, id: carpools.id },
};

const CARPOOL_FIELDS = {
  ...getTableColumns(carpools),
  author: { id: users.id, displayName: users.displayName, email: users.email },
  riders: sql<Participant[]>`to_json(array(
    select json_build_object('id', ${users.id}, 'displayName', ${users.displayName}, 'email', ${users.email})
    from ${carpoolRiders} join ${users} on ${users.id} = ${carpoolRiders.userId}
    where ${carpoolRiders.carpoolId} = ${carpools.id}
    order by ${carpoolRiders.joinedAt}))`,
};

function getCarpoolStatus(carpool: CarpoolRow, riderCount: number): Carpool["status"] {
  if (carpool.cancelledAt) return "cancelled";
  return riderCount < getRiderCapacity(carpool) ? "open" : "full";
}

function toCarpoolResponse(
  user: AuthenticatedUser,
  { author, riders, ...carpool }: CarpoolRow & { author: Participant; riders: Participant[] },
): CarpoolResponse {
  const participants = [author, ...riders];
  return {
    ...carpool,
    authorName: author.displayName,
    riderIds: riders.map((rider) => rider.id),
    status: getCarpoolStatus(carpool, riders.length),
    participants: participants.some(({ id }) => id === user.id) ? participants : [],
  };
}

/** Returns the condition for the rides that `userId` created or joined. */
export function hasParticipant(database: Database, userId: string): SQL {
  const createdIds = database
    .select({ id: carpools.id })
    .from(carpools)
    .where(eq(carpools.driverId, userId));
  const joinedIds = database
    .select({ id: carpoolRiders.carpoolId })
    .from(carpoolRiders)
    .where(eq(carpoolRiders.userId, userId));
  return inArray(carpools.id, createdIds.unionAll(joinedIds));
}

/** A hidden ride stays visible to its participants, who may still leave or cancel it. */
function isVisibleTo(database: Database, user: AuthenticatedUser): SQL | undefined {
  const isListed = excludeHiddenRows(user, carpools);
  return isListed && or(isListed, hasParticipant(database, user.id));
}

export async function listCarpools(
  { database, clock }: AppContext,
  user: AuthenticatedUser,
  { kind, isOwn, ...pageQuery }: z.output<typeof carpoolQuerySchema>,
): Promise<Page<CarpoolResponse>> {
  const page = await fetchPage(DEPARTURE_KEYSET, pageQuery, ({ afterCursor, orderBy, limit }) =>
    database
      .select(CARPOOL_FIELDS)
      .from(carpools)
      .innerJoin(users, eq(users.id, carpools.driverId))
      .where(
        and(
          gt(carpools.departAt, clock.now()),
          kind && eq(carpools.kind, kind),
          isOwn ? hasParticipant(database, user.id) : isNull(carpools.cancelledAt),
          isVisibleTo(database, user),
          afterCursor,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit),
  );
  return mapPage(page, (row) => toCarpoolResponse(user, row));
}

export async function getCarpool(
  database: Database,
  user: AuthenticatedUser,
  carpoolId: string,
  { includeHidden = false } = {},
): Promise<CarpoolResponse> {
  const rows = await database
    .select(CARPOOL_FIELDS)
    .from(carpools)
    .innerJoin(users, eq(users.id, carpools.driverId))
    .where(
      and(eq(carpools.id, carpoolId), includeHidden ? undefined : isVisibleTo(database, user)),
    );
  return toCarpoolResponse(user, requireRow(rows));
}
