import { eq } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { carpoolRiders, carpools } from "../../models/carpools.ts";
import type { CarpoolRow } from "../../models/carpools.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";
import { buildCarpoolNotification, buildRiderLeftNotification } from "./carpoolNotifications.ts";
import { hasParticipant } from "./carpoolQueries.ts";

function isUpcoming({ clock }: AppContext, carpool: CarpoolRow): boolean {
  return !carpool.cancelledAt && carpool.departAt > clock.now();
}

async function listRiderIds(transaction: Database, carpoolId: string): Promise<string[]> {
  const riders = await transaction
    .select()
    .from(carpoolRiders)
    .where(eq(carpoolRiders.carpoolId, carpoolId));
  return riders.map((rider) => rider.userId);
}

export async function notifyCarpoolHidden(
  context: AppContext,
  transaction: Database,
  carpoolId: string,
): Promise<void> {
  const carpool = requireRow(
    await transaction.select().from(carpools).where(eq(carpools.id, carpoolId)),
  );
  if (!isUpcoming(context, carpool)) return;
  const recipients = [carpool.driverId, ...(await listRiderIds(transaction, carpoolId))];
  await notifyUsers(transaction, buildCarpoolNotification(context, "hidden", carpool, recipients));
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
    if (!isUpcoming(context, carpool)) continue;
    const notification =
      carpool.driverId === userId
        ? buildCarpoolNotification(
            context,
            "cancelled",
            carpool,
            await listRiderIds(transaction, carpool.id),
          )
        : buildRiderLeftNotification(context, carpool);
    await notifyUsers(transaction, notification);
  }
  await transaction.delete(carpoolRiders).where(eq(carpoolRiders.userId, userId));
  await transaction.delete(carpools).where(eq(carpools.driverId, userId));
}
