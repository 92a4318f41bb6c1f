import { expect, it } from "vitest";
import { getSalesRestriction } from "./events.ts";

const NOW = "2027-01-15T12:00:00.000Z";
const EVENT = {
  status: "published",
  capacity: 2,
  soldCount: 1,
  membersOnly: false,
  salesOpenAt: "2027-01-10T12:00:00.000Z",
  salesCloseAt: "2027-01-22T17:00:00.000Z",
  endsAt: "2027-01-23T02:00:00.000Z",
} as const;

it.each([
  [{}, false, null],
  [{ salesOpenAt: NOW }, false, null],
  [{ salesOpenAt: "2027-01-15T12:00:00.001Z" }, false, "sales_not_open"],
  [{ status: "draft" }, false, "sales_not_open"],
  [{ salesCloseAt: NOW }, false, "sales_closed"],
  [{ endsAt: NOW }, false, "sales_closed"],
  [{ soldCount: 2 }, false, "sold_out"],
  [{ membersOnly: true }, false, "members_only"],
  [{ membersOnly: true }, true, null],
  [{ membersOnly: true, soldCount: 2 }, false, "sold_out"],
  [{ status: "cancelled", soldCount: 2 }, true, "event_cancelled"],
] as const)(
  "getSalesRestriction with %o and isMember=%s returns %s",
  (overrides, isMember, expected) => {
    expect(getSalesRestriction({ ...EVENT, ...overrides }, { isMember, now: new Date(NOW) })).toBe(
      expected,
    );
  },
);
