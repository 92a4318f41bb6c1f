import { ticketSalesRoutes } from "@foyer/contract/checkout";
import { eventRoutes } from "@foyer/contract/events";
import { notificationRoutes } from "@foyer/contract/notifications";
import { addHours } from "date-fns/addHours";
import { beforeAll, describe, expect, it } from "vitest";
import { drawCoverImage } from "../../../../dev/server/sampleContent/images.ts";
import { expectApiError, setUpTestServer } from "../../../../test/support/apiTest.ts";
import {
  buyTicket,
  insertEvent,
  readMail,
  startCheckout,
} from "../../../../test/support/checkoutFixtures.ts";
import { buildEventInput, createTicketHolder } from "../../../../test/support/eventFixtures.ts";

const server = setUpTestServer();
let staff, student;

beforeAll(async () => {
  staff = await server.signInAs("staff");
  student = await server.signInAs("student");
});

function createEvent(overrides = {}) {
  return staff.callRoute(eventRoutes.create, { body: buildEventInput(server, overrides) });
}

function patchEvent({ id }, body) {
  return staff.sendRequest(eventRoutes.update, { params: { id }, body });
}

async function listEventIds(client, query) {
  const ids = [];
  let cursor;
  do {
    const page = await client.callRoute(eventRoutes.list, {
      query: { ...query, cursor, limit: 2 },
    });
    ids.push(...page.items.map((event) => event.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe("reading events", () => {
  it("returns coverUrl and a remainingCapacity that ignores reservations", async () => {
    const coverFileId = await staff.uploadFile(await drawCoverImage(200, 160, 90));
    const { id } = await createEvent({ coverFileId, capacity: 3 });
    await createTicketHolder(server, id);
    await startCheckout(student, { kind: "ticket", eventId: id });
    expect(await student.callRoute(eventRoutes.get, { params: { id } })).toMatchObject({
      coverUrl: expect.stringContaining(coverFileId),
      soldCount: 1,
      remainingCapacity: 2,
      membersOnly: false,
      maxTicketsPerUser: 1,
    });
  });

  it("shows a draft only to staff who ask for it", async () => {
    const { id, status } = await createEvent({ status: undefined });
    expect(status).toBe("draft");
    await expectApiError(student.sendRequest(eventRoutes.get, { params: { id } }), "not_found");
    expect(await listEventIds(student, { includeDrafts: true })).not.toContain(id);
    expect(await listEventIds(staff, {})).not.toContain(id);
    expect(await listEventIds(staff, { includeDrafts: true })).toContain(id);
  });

  it("lists an event as upcoming until endsAt, soonest first, then as past, latest first", async () => {
    const ids = [];
    for (const hours of [-72, -48, -1, 24, 72]) {
      ids.push((await insertEvent(server, { startsAt: addHours(server.clock.now(), hours) })).id);
    }
    const upcomingIds = await listEventIds(student, {});
    expect(upcomingIds.filter((id) => ids.includes(id))).toEqual(ids.slice(2));
    expect(await listEventIds(student, { period: "past" })).toEqual([ids[1], ids[0]]);
  });
});

describe("writing events", () => {
  it.each([
    ["endsAt", "startsAt"],
    ["salesCloseAt", "salesOpenAt"],
  ])("refuses %s equal to %s on create and on update", async (end, start) => {
    const event = await createEvent();
    const changes = { [end]: event[start] };
    const creation = staff.sendRequest(eventRoutes.create, { body: { ...event, ...changes } });
    expect((await expectApiError(creation, "validation_failed")).fields).toHaveProperty(end);
    expect(
      (await expectApiError(patchEvent(event, changes), "end_not_after_start")).fields,
    ).toHaveProperty(end);
  });

  it("changes only the writable fields that a PATCH names", async () => {
    const event = await createEvent({
      membersOnly: true,
      maxTicketsPerUser: 3,
      description: "Dress code",
    });
    expect((await patchEvent(event, {})).json()).toEqual(event);
    expect((await patchEvent(event, { title: " Spring Gala ", soldCount: 50 })).json()).toEqual({
      ...event,
      title: "Spring Gala",
    });
  });

  it("refuses a capacity below soldCount plus reservedCount", async () => {
    const event = await createEvent();
    await createTicketHolder(server, event.id);
    await startCheckout(student, { kind: "ticket", eventId: event.id });
    await expectApiError(patchEvent(event, { capacity: 1 }), "capacity_below_committed");
    expect((await patchEvent(event, { capacity: 2 })).json().capacity).toBe(2);
  });

  it("refuses to unpublish, cancel or restore a booked event by PATCH", async () => {
    const event = await createEvent();
    await createTicketHolder(server, event.id);
    await expectApiError(patchEvent(event, { status: "draft" }), "event_has_tickets");
    await expectApiError(patchEvent(event, { status: "cancelled" }), "validation_failed");
    await staff.callRoute(ticketSalesRoutes.cancelEvent, { params: event });
    await expectApiError(patchEvent(event, { status: "published" }), "event_cancelled");
  });

  it("deletes only drafts", async () => {
    const draft = await createEvent({ status: "draft" });
    await staff.callRoute(eventRoutes.delete, { params: draft });
    await expectApiError(staff.sendRequest(eventRoutes.get, { params: draft }), "not_found");
    await expectApiError(
      staff.sendRequest(eventRoutes.delete, { params: await createEvent() }),
      "event_not_draft",
    );
  });
});

describe("event notifications", () => {
  it("announces only the first publication", async () => {
    await student.callRoute(notificationRoutes.registerPushToken, { body: { token: "device" } });
    const event = await createEvent({ title: "Ski Day", status: "draft" });
    await createEvent({ title: "Secret Party", status: "draft" });
    await createEvent({ title: "Quiz Night" });
    for (const status of ["published", "published", "draft", "published"])
      await patchEvent(event, { status });
    await server.waitForQueuedJobs();
    const titles = server.pushSender.messages.map((message) => message.title);
    expect(titles.filter((title) => !title.includes("Gala")).sort()).toEqual([
      "New event: Quiz Night",
      "New event: Ski Day",
    ]);
  });

  it("sends each holder one e-mail, in their language, when the time or the venue changes", async () => {
    const event = await createEvent({ maxTicketsPerUser: 2 });
    const holder = await createTicketHolder(server, event.id, { language: "fr" });
    await buyTicket(server, holder, event.id);
    const formerHolder = await createTicketHolder(server, event.id);
    await staff.callRoute(ticketSalesRoutes.refund, { params: formerHolder.ticket });
    await server.waitForQueuedJobs();
    server.mailer.messages.length = 0;

    await patchEvent(event, { ...event, title: "Gala", priceRegular: 900 });
    expect(await readMail(server, holder)).toEqual([]);

    const changes = {
      place: "Gymnase",
      startsAt: "2100-01-22T20:00:00Z",
      endsAt: "2100-01-23T02:00:00Z",
    };
    await Promise.all([patchEvent(event, changes), patchEvent(event, changes)]);
    expect(await readMail(server, holder)).toMatchObject([
      { text: expect.stringMatching(/22 janvier à 21:00.*Gymnase/s) },
    ]);
    expect(await readMail(server, formerHolder)).toEqual([]);
  });
});
