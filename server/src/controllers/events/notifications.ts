import { SOLD_TICKET_STATUSES } from "@foyer/contract/tickets";
import { isEqual } from "date-fns/isEqual";
import { and, eq, inArray } from "drizzle-orm";
import type { AppContext } from "../../context.ts";
import type { Database } from "../../database/connection.ts";
import type { EventRow } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { formatInstant } from "../formatting.ts";
import { notifyUsers } from "../notifications/notifyUsers.ts";

export async function announceEvent(
  context: AppContext,
  transaction: Database,
  event: EventRow,
): Promise<void> {
  if (event.endsAt <= context.clock.now()) return;
  const start = formatInstant(context, event.startsAt);
  await notifyUsers(transaction, {
    topic: "events",
    recipients: "all",
    content: {
      en: { title: `New event: ${event.title}`, body: `${start.en} · ${event.place}` },
      fr: { title: `Nouvel événement : ${event.title}`, body: `${start.fr} · ${event.place}` },
    },
  });
}

/** Sends each ticket holder one notice if the time or the venue of an upcoming event changed. */
export async function notifyHoldersOfChange(
  context: AppContext,
  transaction: Database,
  previous: EventRow,
  event: EventRow,
): Promise<void> {
  const isUnchanged =
    isEqual(previous.startsAt, event.startsAt) &&
    isEqual(previous.endsAt, event.endsAt) &&
    previous.place === event.place;
  if (isUnchanged || event.endsAt <= context.clock.now()) return;

  const holders = await transaction
    .selectDistinct({ userId: tickets.userId })
    .from(tickets)
    .where(and(eq(tickets.eventId, event.id), inArray(tickets.status, SOLD_TICKET_STATUSES)));
  const start = formatInstant(context, event.startsAt);
  const end = formatInstant(context, event.endsAt);
  await notifyUsers(transaction, {
    topic: "events",
    recipients: holders.map((holder) => holder.userId),
    isEssential: true,
    content: {
      en: {
        title: `${event.title}: new time or venue`,
        body: `Starts: ${start.en}\nEnds: ${end.en}\nVenue: ${event.place}\n\nYour ticket is still valid.`,
      },
      fr: {
        title: `${event.title} : changement d'horaire ou de lieu`,
        body: `Début : ${start.fr}\nFin : ${end.fr}\nLieu : ${event.place}\n\nVotre billet reste valable.`,
      },
    },
  });
}
