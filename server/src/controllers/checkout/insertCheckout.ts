import { ApiError } from "@foyer/contract/errors/ApiError";
import type { OrderLine } from "@foyer/contract/orders";
import { splitAmount } from "@foyer/contract/pricing";
import { sql } from "drizzle-orm";
import type { Database } from "../../database/connection.ts";
import { isConstraintViolation } from "../../database/errors.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { checkouts, PENDING_CHECKOUT_CONSTRAINT } from "../../models/checkouts.ts";
import type { CheckoutRow, StoredLine } from "../../models/checkouts.ts";
import { coupons } from "../../models/coupons.ts";
import { orders } from "../../models/orders.ts";
import { TICKET_SEQUENCE_CONSTRAINT, tickets } from "../../models/tickets.ts";
import { generateToken } from "../secrets.ts";
import { buildReservationUpdate } from "./capacity.ts";
import type { CheckoutDraft } from "./draft.ts";
import { LOCK_BUYER_SQL } from "./locks.ts";

const { placeholder } = sql;

const RESERVE_COUPON_USE_SQL = sql`
  update ${coupons} set used_count = used_count + 1
  where id = ${placeholder("couponId")} and used_count < max_uses and exists (select from buyer)
  returning id`;

const CHECK_PRECONDITIONS_SQL = sql`
  select buyer.id as user_id, ${placeholder("eventId")}::uuid as event_id from buyer
  where ${placeholder("couponId")}::uuid is null or exists (select from coupon_use)`;

const RESERVE_CAPACITY_SQL = buildReservationUpdate(
  sql`(select event_id from accepted)`,
  placeholder("ticketCount"),
);

const INSERT_CHECKOUT_SQL = sql`
  insert into ${checkouts} (
    user_id, event_id, is_reserved, id, kind, lines,
    ticket_ids, order_id, plan_id,
    valid_from, valid_to, coupon_id,
    coupon_code, subtotal, discount,
    total, payment_method, payment_id,
    client_secret, payment_url, next_check_at,
    created_at, expires_at)
  select user_id, event_id, event_id is null or exists (select from reservation),
    ${placeholder("id")}, ${placeholder("kind")}, ${placeholder("linesJson")},
    ${placeholder("ticketIds")}, ${placeholder("orderId")}, ${placeholder("planId")},
    ${placeholder("validFrom")}, ${placeholder("validTo")}, ${placeholder("couponId")},
    ${placeholder("couponCode")}, ${placeholder("subtotal")}, ${placeholder("discount")},
    ${placeholder("total")}, ${placeholder("paymentMethod")}, ${placeholder("paymentId")},
    ${placeholder("clientSecret")}, ${placeholder("paymentUrl")}, ${placeholder("nextCheckAt")},
    ${placeholder("createdAt")}, ${placeholder("expiresAt")}
  from accepted
  returning *`;

const INSERT_TICKETS_SQL = sql`
  insert into ${tickets} (
    id, sequence_number, qr_token, paid_amount,
    event_id, user_id, checkout_id, payment_method, created_at, issued_by)
  select ticket.*,
    event_id, user_id, checkout.id, payment_method, created_at, ${placeholder("issuedBy")}
  from checkout, unnest(ticket_ids, ${placeholder("sequenceNumbers")}::int[],
    ${placeholder("qrTokens")}::text[], ${placeholder("paidAmounts")}::int[]) as ticket`;

const INSERT_ORDER_SQL = sql`
  insert into ${orders} (
    id, user_id, checkout_id, discount, total, coupon_id, payment_id, created_at,
    lines, pickup_token)
  select order_id, user_id, id, discount, total, coupon_id, payment_id, created_at,
    ${placeholder("orderLinesJson")}, ${placeholder("pickupToken")}
  from checkout where order_id is not null`;

// One statement, so that the event's row is not locked during a round trip to this process. Each
// step reads the one before it, which makes PostgreSQL take the locks in the order of locks.ts.
const executeInsert = prepareQuery("insert_checkout", (database) =>
  database
    .with(
      database.$with("buyer", {}).as(LOCK_BUYER_SQL),
      database.$with("coupon_use", {}).as(RESERVE_COUPON_USE_SQL),
      database.$with("accepted", {}).as(CHECK_PRECONDITIONS_SQL),
      database.$with("reservation", {}).as(RESERVE_CAPACITY_SQL),
      database.$with("checkout", {}).as(INSERT_CHECKOUT_SQL),
      database.$with("new_tickets", {}).as(INSERT_TICKETS_SQL),
      database.$with("new_order", {}).as(INSERT_ORDER_SQL),
    )
    .select({ isReserved: sql<boolean>`is_reserved` })
    .from(sql`checkout`),
);

function toOrderLine({ itemId, title, qty, unitPrice }: StoredLine): OrderLine {
  return { productId: itemId, name: title, qty, unitPrice };
}

/**
 * Stores `draft` with its pending tickets or order, and reserves its coupon use and capacity.
 * Throws `checkout_conflict` if a concurrent request has invalidated the offer behind it.
 */
export async function insertCheckout(
  database: Database,
  draft: CheckoutDraft,
): Promise<CheckoutRow> {
  const { ticketIds, orderId, lines } = draft;
  const [result] = await executeInsert(database, {
    linesJson: JSON.stringify(lines),
    ticketCount: ticketIds.length,
    qrTokens: ticketIds.map(generateToken),
    paidAmounts: splitAmount(draft.total, ticketIds.length),
    orderLinesJson: orderId && JSON.stringify(lines.map(toOrderLine)),
    pickupToken: orderId && generateToken(),
    ...draft,
  }).catch((error: unknown) => {
    const isDuplicate =
      isConstraintViolation(error, "checkouts_pkey") ||
      isConstraintViolation(error, PENDING_CHECKOUT_CONSTRAINT) ||
      isConstraintViolation(error, TICKET_SEQUENCE_CONSTRAINT);
    throw isDuplicate ? new ApiError("checkout_conflict") : error;
  });
  if (!result) throw new ApiError("checkout_conflict");
  return { ...draft, isReserved: result.isReserved };
}
