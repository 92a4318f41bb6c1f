import { ApiError } from "@foyer/contract/errors/ApiError";
import { getSalesRestriction } from "@foyer/contract/events";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../../../context.ts";
import { requireRow } from "../../../database/errors.ts";
import { prepareQuery } from "../../../database/prepareQuery.ts";
import { events } from "../../../models/events.ts";
import { tickets } from "../../../models/tickets.ts";
import { findPendingCheckout, getLinePrice } from "./offer.ts";
import type { Buyer, Offer } from "./offer.ts";

const OWN_LIVE_TICKETS_SQL = sql`${tickets} where user_id = ${sql.placeholder("userId")}
  and event_id = events.id and ended_at is null`;

const selectEventOffer = prepareQuery("select_event_offer", (database) =>
  database
    .select({
      title: events.title,
      coverFileId: events.coverFileId,
      status: events.status,
      membersOnly: events.membersOnly,
      priceMember: events.priceMember,
      priceRegular: events.priceRegular,
      maxTicketsPerUser: events.maxTicketsPerUser,
      salesOpenAt: events.salesOpenAt,
      salesCloseAt: events.salesCloseAt,
      endsAt: events.endsAt,
      reservedCount: events.reservedCount,
      soldCount: events.soldCount,
      capacity: events.capacity,
      heldSequenceNumbers: sql<number[]>`array(
        select sequence_number from ${OWN_LIVE_TICKETS_SQL} and paid_at is not null)`,
      hasPendingTicket: sql<boolean>`exists (
        select from ${OWN_LIVE_TICKETS_SQL} and paid_at is null)`,
    })
    .from(events)
    .where(eq(events.id, sql.placeholder("eventId"))),
);
type EventOffer = Awaited<ReturnType<typeof selectEventOffer>>[number];

function findSaleRefusal(
  event: EventOffer,
  { isMember, isStaffSale, now }: { isMember: boolean; isStaffSale: boolean; now: Date },
): ApiError | null {
  if (event.status === "draft")
    return new ApiError(isStaffSale ? "event_not_published" : "not_found");
  // Staff also sell outside the sales period, and to non-members.
  const terms = isStaffSale
    ? { ...event, membersOnly: false, salesOpenAt: now, salesCloseAt: event.endsAt }
    : event;
  const restriction = getSalesRestriction(terms, { isMember, now });
  return restriction && new ApiError(restriction);
}

function findQuantityRefusal(event: EventOffer, qty: number): ApiError | null {
  const { maxTicketsPerUser, heldSequenceNumbers } = event;
  if (heldSequenceNumbers.length + qty > maxTicketsPerUser) {
    return new ApiError("ticket_limit_reached", { maxTicketsPerUser });
  }
  const availableQuantity = event.capacity - event.soldCount;
  if (qty <= availableQuantity) return null;
  return new ApiError("insufficient_capacity", { availableQuantity });
}

/** Takes the lowest free numbers, so that concurrent requests collide in the unique index. */
function pickSequenceNumbers(heldNumbers: number[], qty: number): number[] {
  return Array.from({ length: heldNumbers.length + qty }, (_value, index) => index + 1)
    .filter((sequenceNumber) => !heldNumbers.includes(sequenceNumber))
    .slice(0, qty);
}

export async function loadTicketOffer(
  { database, clock }: AppContext,
  buyer: Buyer,
  { eventId, qty }: { eventId: string; qty: number },
  isStaffSale: boolean,
): Promise<Offer> {
  const event = requireRow(await selectEventOffer(database, { eventId, userId: buyer.id }));
  const saleRefusal = findSaleRefusal(event, {
    isMember: buyer.isMember,
    isStaffSale,
    now: clock.now(),
  });
  const pendingCheckout = event.hasPendingTicket
    ? await findPendingCheckout(database, buyer.id, eventId)
    : undefined;
  const ownReservedCount = pendingCheckout?.isReserved ? pendingCheckout.ticketIds.length : 0;
  const line = { itemId: eventId, title: event.title, imageFileId: event.coverFileId, qty };
  return {
    lines: [{ ...line, ...getLinePrice(event, buyer) }],
    refusal: saleRefusal ?? findQuantityRefusal(event, qty),
    pendingCheckout,
    isReservable: event.soldCount + event.reservedCount - ownReservedCount + qty <= event.capacity,
    sequenceNumbers: pickSequenceNumbers(event.heldSequenceNumbers, qty),
    columns: { eventId },
  };
}
