import { expect, test } from "vitest";
import { findTonightTicket, isTicketListed, sortTickets } from "./ticketSelectors";

function createTicket(
  id,
  startsAt,
  { status = "paid", position = 1, eventStatus = "published" } = {},
) {
  const endsAt = new Date(Date.parse(startsAt) + 6 * 3_600_000).toISOString();
  return { id, status, position, event: { startsAt, endsAt, status: eventStatus } };
}

test.each([
  ["the evening before", "2027-01-21T22:30:00Z", undefined],
  ["the school's midnight", "2027-01-21T23:00:00Z", "gala"],
  ["02:00 during the event", "2027-01-23T01:00:00Z", "gala"],
  ["endsAt", "2027-01-23T02:00:00Z", undefined],
])("findTonightTicket at %s (%s) returns %s", (_description, now, expectedId) => {
  const tickets = [createTicket("gala", "2027-01-22T20:00:00Z")];
  expect(findTonightTicket(tickets, Date.parse(now), "Europe/Paris")?.id).toBe(expectedId);
});

test("findTonightTicket includes a start after midnight and skips unusable tickets", () => {
  const startsAt = "2027-01-22T23:30:00Z";
  const tickets = [
    createTicket("used", startsAt, { status: "used" }),
    createTicket("cancelled", startsAt, { eventStatus: "cancelled" }),
    createTicket("paid", startsAt),
  ];
  expect(findTonightTicket(tickets, Date.parse("2027-01-22T21:00:00Z"), "Europe/Paris")?.id).toBe(
    "paid",
  );
});

test("sortTickets puts upcoming tickets first by startsAt and position", () => {
  const tickets = [
    createTicket("past", "2027-01-01T20:00:00Z"),
    createTicket("later", "2027-03-01T20:00:00Z"),
    createTicket("second", "2027-02-01T20:00:00Z", { position: 2 }),
    createTicket("refunded", "2027-01-25T20:00:00Z", { status: "refunded" }),
    createTicket("first", "2027-02-01T20:00:00Z"),
  ];
  const sortedIds = sortTickets(tickets, Date.parse("2027-01-22T12:00:00Z")).map(({ id }) => id);
  expect(sortedIds).toEqual(["first", "second", "later", "refunded", "past"]);
});

test.each([
  ["paid", null, true],
  ["void", "sold_out", true],
  ["refunded", "event_cancelled", true],
  ["pending", null, false],
  ["void", "expired", false],
  ["void", "cancelled", false],
])("isTicketListed for status %s and endReason %s returns %s", (status, endReason, expected) => {
  expect(isTicketListed({ status, endReason })).toBe(expected);
});
