import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { carpoolRiders, carpools } from "../../models/carpools.ts";
import type { CarpoolRow } from "../../models/carpools.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { buildCarpoolNotification, buildRiderLeftNotification } from "./carpoolNotifications.ts";
import { hasParticipant } from "./carpoolQueries.ts";

async function notifyRidersOfCancellation(
  context: AppContext,
  transaction: Database,
  carpool: CarpoolRow,
): Promise<void> {
  const riders = await transaction
    .select()
    .from(carpoolRiders)
    .where(eq(carpoolRiders.carpoolId, carpool.id));
  const riderIds = riders.map((rider) => rider.userId);
  await notifyUsers(transaction, buildCarpoolNotification(context, "cancelled", carpool, riderIds));
}

/**
 * For account deletion: deletes the rides of `userId` and frees their seats on others. The other
 * participants of upcoming rides are notified.
 */
export async function removeUserFromCarpools(
  context: AppContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  // Locked in id order, so that two concurrent deletions cannot deadlock.
  const userCarpools = await transaction
    .select()
    .from(carpools)
    .where(hasParticipant(transaction, userId))
    .orderBy(carpools.id)
    .for("update");
  for (const carpool of userCarpools) {
    if (carpool.cancelledAt || carpool.departAt <= context.clock.now()) continue;
    if (carpool.driverId === userId)
      await notifyRidersOfCancellation(context, transaction, carpool);
    else await notifyUsers(transaction, buildRiderLeftNotification(context, carpool));
  }
  await transaction.delete(carpoolRiders).where(eq(carpoolRiders.userId, userId));
  await transaction.delete(carpools).where(eq(carpools.driverId, userId));
}
