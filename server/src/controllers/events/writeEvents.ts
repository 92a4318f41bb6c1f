import { ApiError } from "@foyer/contract/errors/ApiError";
import { findInvalidPeriodEnds } from "@foyer/contract/events";
import type { createEventSchema, updateEventSchema } from "@foyer/contract/events";
import { eq } from "drizzle-orm";
import type * as z from "zod";
import type { AppContext } from "../../context.ts";
import { runTransaction } from "../../database/connection.ts";
import type { Database } from "../../database/connection.ts";
import { requireRow } from "../../database/errors.ts";
import { events } from "../../models/events.ts";
import type { EventRow } from "../../models/events.ts";
import { tickets } from "../../models/tickets.ts";
import { assertCapacityCoversSales } from "../checkout/capacity.ts";
import { assertFileKind } from "../files/references.ts";
import { announceEvent, notifyHoldersOfChange } from "./notifications.ts";
import { toEventResponse } from "./readEvents.ts";
import type { EventResponse } from "./readEvents.ts";

type EventChanges = z.output<typeof updateEventSchema>;

async function lockEvent(transaction: Database, eventId: string): Promise<EventRow> {
  return requireRow(
    await transaction.select().from(events).where(eq(events.id, eventId)).for("no key update"),
  );
}

export async function createEvent(
  context: AppContext,
  values: z.output<typeof createEventSchema>,
): Promise<EventResponse> {
  await assertFileKind(context.database, "image", "coverFileId", [values.coverFileId]);
  const createdAt = context.clock.now();
  const publishedAt = values.status === "published" ? createdAt : null;
  return runTransaction(context.database, async (transaction) => {
    const event = requireRow(
      await transaction
        .insert(events)
        .values({ ...values, createdAt, publishedAt })
        .returning(),
    );
    if (publishedAt) await announceEvent(context, transaction, event);
    return toEventResponse(context, event);
  });
}

async function assertChangesAllowed(
  transaction: Database,
  event: EventRow,
  changes: EventChanges,
): Promise<void> {
  if (event.status === "cancelled") throw new ApiError("event_cancelled");
  const [field] = findInvalidPeriodEnds({ ...event, ...changes });
  if (field) throw new ApiError("end_not_after_start", { field });
  if (changes.capacity !== undefined) {
    await assertCapacityCoversSales(transaction, event.id, changes.capacity);
  }
  if (changes.status === "draft") {
    // A ticket shows its event, and students never see a draft.
    const ticketCount = await transaction.$count(tickets, eq(tickets.eventId, event.id));
    if (ticketCount > 0) throw new ApiError("event_has_tickets");
  }
}

export async function updateEvent(
  context: AppContext,
  eventId: string,
  changes: EventChanges,
): Promise<EventResponse> {
  await assertFileKind(context.database, "image", "coverFileId", [changes.coverFileId]);
  return runTransaction(context.database, async (transaction) => {
    const previous = await lockEvent(transaction, eventId);
    await assertChangesAllowed(transaction, previous, changes);

    const isFirstPublication = changes.status === "published" && !previous.publishedAt;
    const publishedAt = isFirstPublication ? context.clock.now() : previous.publishedAt;
    const event = requireRow(
      await transaction
        .update(events)
        .set({ ...changes, publishedAt })
        .where(eq(events.id, eventId))
        .returning(),
    );
    if (isFirstPublication) await announceEvent(context, transaction, event);
    await notifyHoldersOfChange(context, transaction, previous, event);
    return toEventResponse(context, event);
  });
}

export async function deleteDraftEvent({ database }: AppContext, eventId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    if (event.status !== "draft") throw new ApiError("event_not_draft");
    await transaction.delete(events).where(eq(events.id, eventId));
  });
}
