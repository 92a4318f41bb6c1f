import type { UnionEvent } from "@foyer/contract/events";
import type { AppContext } from "@foyer/server/context";
import { subMinutes } from "date-fns/subMinutes";
import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { sql } from "drizzle-orm";

const ARRIVAL_DURATION_MINUTES = 75;

/** Spreads an event's sales and check-ins over the past, which no route can do, for its charts. */
export async function backdateEventHistory(
  { database, clock }: AppContext,
  event: UnionEvent,
): Promise<void> {
  const salesStart = new Date(event.salesOpenAt);
  const salesEnd = subMinutes(min([clock.now(), event.startsAt]), ARRIVAL_DURATION_MINUTES);
  const arrivalsEnd = min([clock.now(), addMinutes(event.startsAt, ARRIVAL_DURATION_MINUTES)]);

  // The square puts most sales just after they open.
  await database.execute(sql`
    with sales as (
      select id, ${salesStart}::timestamptz
        + (${salesEnd}::timestamptz - ${salesStart}::timestamptz) * random() ^ 2 as sold_at
      from checkouts where event_id = ${event.id}
    ), updated_checkouts as (
      update checkouts set created_at = sold_at, captured_at = sold_at
      from sales where sales.id = checkouts.id and captured_at is not null
    )
    update tickets set created_at = sold_at, paid_at = sold_at
    from sales where sales.id = tickets.checkout_id`);

  // The mean of two random values puts most arrivals in the middle.
  await database.execute(sql`
    with arrivals as (
      update scans set scanned_at = ${arrivalsEnd}::timestamptz
        - make_interval(mins => ${ARRIVAL_DURATION_MINUTES}) * ((random() + random()) / 2)
      where event_id = ${event.id}
      returning ticket_id, scanned_at
    )
    update tickets set used_at = arrivals.scanned_at
    from arrivals where arrivals.ticket_id = tickets.id`);
}
