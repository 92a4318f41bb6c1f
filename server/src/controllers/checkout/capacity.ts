import { ApiError } from "@foyer/contract/errors/ApiError";
import { eq, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { checkouts } from "../../models/checkouts.ts";
import type { CheckoutRow } from "../../models/checkouts.ts";
import { events } from "../../models/events.ts";

/** The only way to take capacity. It returns a row if the reservation was made. */
export function buildReservationUpdate(
  eventId: SQLWrapper | string | null,
  ticketCount: SQLWrapper | number,
): SQL {
  return sql`
    update ${events} set reserved_count = reserved_count + ${ticketCount}
    where id = ${eventId} and status = 'published'
      and sold_count + reserved_count + ${ticketCount} <= capacity
    returning id`;
}

/** Gives a locked, pending checkout a reservation if capacity is free, and returns its row. */
export async function reserveCapacity(
  transaction: Database,
  checkout: CheckoutRow,
): Promise<CheckoutRow> {
  if (checkout.isReserved) return checkout;
  const { rowCount } = await transaction.execute(
    buildReservationUpdate(checkout.eventId, checkout.ticketIds.length),
  );
  if (rowCount === 0) return checkout;
  await transaction
    .update(checkouts)
    .set({ isReserved: true })
    .where(eq(checkouts.id, checkout.id));
  return { ...checkout, isReserved: true };
}

/** Locks the event, so that the check still holds when the caller writes `capacity`. */
export async function assertCapacityCoversSales(
  transaction: Database,
  eventId: string,
  capacity: number,
): Promise<void> {
  const { soldCount, reservedCount } = requireRow(
    await transaction
      .select({ soldCount: events.soldCount, reservedCount: events.reservedCount })
      .from(events)
      .where(eq(events.id, eventId))
      .for("no key update"),
  );
  const minimum = soldCount + reservedCount;
  if (capacity < minimum) {
    throw new ApiError("capacity_below_committed", { field: "capacity", minimum });
  }
}
