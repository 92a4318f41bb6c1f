import type { Page } from "@foyer/contract/core/pagination";
import { hasRole } from "@foyer/contract/core/roles";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { EventPeriod, eventQuerySchema, eventSchema } from "@foyer/contract/events";
import { and, eq, gt, lte, ne, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { fetchPage, mapPage } from "../../database/pagination.ts";
import { prepareQuery } from "../../database/prepareQuery.ts";
import { events } from "../../models/events.ts";
import type { EventRow } from "../../models/events.ts";
import type { AuthenticatedUser } from "../auth/sessions.ts";
import { signImageUrl } from "../files/urls.ts";

export type EventResponse = z.input<typeof eventSchema>;

const selectEvent = prepareQuery("select_event_detail", (database) =>
  database
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder("eventId"))),
);

export async function requireEvent(database: Database, eventId: string): Promise<EventRow> {
  return requireRow(await selectEvent(database, { eventId }));
}

export function toEventResponse(context: AppContext, event: EventRow): EventResponse {
  return {
    coverUrl: event.coverFileId && signImageUrl(context, event.coverFileId, "thumbnail"),
    remainingCapacity: event.capacity - event.soldCount,
    ...event,
  };
}

export function matchEventPeriod(period: EventPeriod, now: Date): SQL {
  return period === "upcoming" ? gt(events.endsAt, now) : lte(events.endsAt, now);
}

export async function getEvent(
  context: AppContext,
  user: AuthenticatedUser,
  eventId: string,
): Promise<EventResponse> {
  const event = await requireEvent(context.database, eventId);
  if (event.status === "draft" && !hasRole(user, "staff")) throw new ApiError("not_found");
  return toEventResponse(context, event);
}

export async function listEvents(
  context: AppContext,
  user: AuthenticatedUser,
  { period, includeDrafts, ...pageQuery }: z.output<typeof eventQuerySchema>,
): Promise<Page<EventResponse>> {
  const isVisible =
    includeDrafts && hasRole(user, "staff") ? undefined : ne(events.status, "draft");
  const page = await fetchPage(
    {
      direction: period === "upcoming" ? "asc" : "desc",
      columns: { startsAt: events.startsAt, id: events.id },
    },
    pageQuery,
    ({ afterCursor, orderBy, limit }) =>
      context.database
        .select()
        .from(events)
        .where(and(matchEventPeriod(period, context.clock.now()), isVisible, afterCursor))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return mapPage(page, (event) => toEventResponse(context, event));
}
