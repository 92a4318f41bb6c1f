import type { carpoolChangesSchema, carpoolInputSchema } from "@foyer/contract/carpools";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { secondsInHour } from "date-fns/constants";
import { isEqual } from "date-fns/isEqual";
import { and, eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { carpoolRiders, carpools } from "../../models/carpools.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { consumeRateLimit } from "../rateLimits.ts";
import type { RateLimit } from "../rateLimits.ts";
import { buildCarpoolNotification, buildRiderLeftNotification } from "./carpoolNotifications.ts";
import { getCarpool } from "./carpoolQueries.ts";
import type { CarpoolResponse } from "./carpoolQueries.ts";

/** Bounds the repeatable actions that e-mail another student: answering a request, changing a ride. */
const CARPOOL_MAIL_LIMIT: RateLimit = {
  name: "carpool_mail",
  maxRequests: 20,
  windowSeconds: secondsInHour,
};

/**
 * Runs `applyChange` under the ride's row lock and returns the changed ride. The riders are read by
 * a second statement: the locking one would see them as they were before it waited for the lock.
 */
function changeCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  carpoolId: string,
  applyChange: (transaction: Database, carpool: CarpoolResponse) => Promise<void>,
): Promise<CarpoolResponse> {
  return runTransaction(context.database, async (transaction) => {
    await transaction
      .select({ id: carpools.id })
      .from(carpools)
      .where(eq(carpools.id, carpoolId))
      .for("no key update");
    const carpool = await getCarpool(transaction, user, carpoolId);
    if (carpool.departAt <= context.clock.now()) throw new ApiError("carpool_departed");
    await applyChange(transaction, carpool);
    // `user` may just have left a hidden ride.
    return getCarpool(transaction, user, carpoolId, { includeHidden: true });
  });
}

function assertFutureDeparture({ clock }: AppContext, departAt: Date): void {
  if (departAt <= clock.now()) throw new ApiError("departure_in_past", { field: "departAt" });
}

export async function createCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  input: z.output<typeof carpoolInputSchema>,
): Promise<CarpoolResponse> {
  assertFutureDeparture(context, input.departAt);
  const rows = await context.database
    .insert(carpools)
    .values({ ...input, driverId: user.id })
    .returning({ id: carpools.id });
  return getCarpool(context.database, user, requireRow(rows).id);
}

export async function updateCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  carpoolId: string,
  changes: z.output<typeof carpoolChangesSchema>,
): Promise<CarpoolResponse> {
  await consumeRateLimit(context, CARPOOL_MAIL_LIMIT, user.id);
  return changeCarpool(context, user, carpoolId, async (transaction, carpool) => {
    if (carpool.driverId !== user.id) throw new ApiError("not_found");
    if (carpool.status === "cancelled") throw new ApiError("carpool_cancelled");
    const { from, to, departAt, seats, riderIds } = { ...carpool, ...changes };
    assertFutureDeparture(context, departAt);
    if (seats < riderIds.length) {
      throw new ApiError("seats_below_rider_count", {
        field: "seats",
        riderCount: riderIds.length,
      });
    }
    await transaction
      .update(carpools)
      .set({ from, to, departAt, seats })
      .where(eq(carpools.id, carpoolId));
    if (from === carpool.from && to === carpool.to && isEqual(departAt, carpool.departAt)) return;
    await notifyUsers(
      transaction,
      buildCarpoolNotification(context, "changed", { from, to, departAt }, riderIds),
    );
  });
}

export function cancelCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  carpoolId: string,
): Promise<CarpoolResponse> {
  return changeCarpool(context, user, carpoolId, async (transaction, carpool) => {
    if (carpool.driverId !== user.id) throw new ApiError("not_found");
    if (carpool.status === "cancelled") return;
    await transaction
      .update(carpools)
      .set({ cancelledAt: context.clock.now() })
      .where(eq(carpools.id, carpoolId));
    await notifyUsers(
      transaction,
      buildCarpoolNotification(context, "cancelled", carpool, carpool.riderIds),
    );
  });
}

/** Joining again changes nothing, so a request whose reply was lost can be repeated. */
export async function joinCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  carpoolId: string,
): Promise<CarpoolResponse> {
  const isOffer = (await getCarpool(context.database, user, carpoolId)).kind === "offer";
  if (!isOffer) await consumeRateLimit(context, CARPOOL_MAIL_LIMIT, user.id);
  return changeCarpool(context, user, carpoolId, async (transaction, carpool) => {
    if (carpool.driverId === user.id) throw new ApiError("carpool_own_ride");
    if (carpool.status === "cancelled") throw new ApiError("carpool_cancelled");
    if (carpool.riderIds.includes(user.id)) return;
    if (carpool.status === "full") {
      throw new ApiError(isOffer ? "carpool_full" : "carpool_already_answered");
    }
    await transaction
      .insert(carpoolRiders)
      .values({ carpoolId, userId: user.id, joinedAt: context.clock.now() });
    const type = isOffer ? "riderJoined" : "requestAnswered";
    await notifyUsers(
      transaction,
      buildCarpoolNotification(context, type, carpool, [carpool.driverId]),
    );
  });
}

export function leaveCarpool(
  context: AppContext,
  user: AuthenticatedUser,
  carpoolId: string,
): Promise<CarpoolResponse> {
  return changeCarpool(context, user, carpoolId, async (transaction, carpool) => {
    if (!carpool.riderIds.includes(user.id)) return;
    await transaction
      .delete(carpoolRiders)
      .where(and(eq(carpoolRiders.carpoolId, carpoolId), eq(carpoolRiders.userId, user.id)));
    if (carpool.status === "cancelled") return;
    await notifyUsers(transaction, buildRiderLeftNotification(context, carpool));
  });
}
