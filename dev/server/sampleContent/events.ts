import { randomUUID } from "node:crypto";
import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import type { UnionEvent } from "@foyer/contract/events";
import { scanRoutes } from "@foyer/contract/scan";
import { addHours } from "date-fns/addHours";
import type { UserClient } from "../apiClient.ts";
import { completePurchase } from "../purchases.ts";
import { SAMPLE_EVENTS } from "./eventDefinitions.ts";
import type { SampleEvent } from "./eventDefinitions.ts";
import { backdateEventHistory } from "./eventHistory.ts";
import { drawCoverImage } from "./images.ts";
import { getRelativeInstant } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

/** Each buyer takes the event's maximum until `ticketCount` is reached. Returns the ticket ids. */
async function sellTickets(
  buyers: UserClient[],
  { id: eventId, maxTicketsPerUser }: UnionEvent,
  ticketCount: number,
): Promise<string[]> {
  const checkouts = await Promise.all(
    buyers.slice(0, Math.ceil(ticketCount / maxTicketsPerUser)).map((buyer, index) => {
      const qty = Math.min(maxTicketsPerUser, ticketCount - index * maxTicketsPerUser);
      return completePurchase(buyer, { kind: "ticket", eventId, qty });
    }),
  );
  return checkouts.flatMap((checkout) => checkout.ticketIds);
}

/** Gives student@ a ticket, and the event one cash ticket and one refund. */
async function addTestLoginTickets(
  { student, editor, admin, staff }: SampleContext,
  eventId: string,
): Promise<void> {
  await completePurchase(student, { kind: "ticket", eventId });
  await staff.callRoute(ticketSalesRoutes.issue, {
    params: { id: eventId },
    body: { userId: editor.id, paymentMethod: "cash" },
  });
  const { ticketIds } = await completePurchase(admin, { kind: "ticket", eventId });
  for (const id of ticketIds) await staff.callRoute(ticketSalesRoutes.refund, { params: { id } });
}

async function loadSampleEvent(sample: SampleContext, definition: SampleEvent): Promise<void> {
  const { context, staff, students } = sample;
  const { fields, startDayOffset, soldCount = 0, checkedInCount = 0 } = definition;
  const startsAt = getRelativeInstant(context, startDayOffset, definition.startTime);
  const endsAt = addHours(startsAt, definition.durationHours).toISOString();
  // A past event stays open until its tickets have been sold.
  const initialEndsAt = startDayOffset < 0 ? getRelativeInstant(context, 1, "12:00") : endsAt;
  const event = await staff.callRoute(eventRoutes.create, {
    body: {
      status: "published",
      ...fields,
      coverFileId: await staff.uploadFile(await drawCoverImage(definition.coverHue)),
      startsAt,
      endsAt: initialEndsAt,
      salesOpenAt: getRelativeInstant(context, definition.salesOpenDayOffset, "12:00"),
      salesCloseAt: startDayOffset > 0 ? startsAt : initialEndsAt,
    },
  });

  const buyers = fields.membersOnly
    ? students.filter((_student, index) => index % 2 === 0)
    : students;
  const ticketIds = await sellTickets([...buyers, ...sample.ticketBuyers], event, soldCount);
  if (startDayOffset === 0) await addTestLoginTickets(sample, event.id);
  for (const id of ticketIds.slice(0, checkedInCount)) {
    await staff.callRoute(scanRoutes.checkInTicket, {
      params: { id },
      body: { scanId: randomUUID() },
    });
  }
  if (startDayOffset < 0) {
    await staff.callRoute(eventRoutes.update, {
      params: event,
      body: { endsAt, salesCloseAt: startsAt },
    });
  }
  await backdateEventHistory(context, event);
}

export async function loadSampleEvents(sample: SampleContext): Promise<void> {
  for (const definition of SAMPLE_EVENTS) await loadSampleEvent(sample, definition);
}
