import { afterEach, describe, expect, it, vi } from "vitest";
import { toInstant, toWallClock } from "./time.ts";

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "America/New_York"])("on a device in %s", (deviceZone) => {
  it.each([
    ["Europe/Paris", "2027-01-01", "00:00", "2026-12-31T23:00Z"],
    ["Europe/Paris", "2027-03-14", "02:30", "2027-03-14T01:30Z"],
    ["Europe/Paris", "2027-03-28", "01:59", "2027-03-28T00:59Z"],
    ["Europe/Paris", "2027-03-28", "03:00", "2027-03-28T01:00Z"],
    ["America/St_Johns", "2027-07-01", "23:45", "2027-07-02T02:15Z"],
    ["Pacific/Kiritimati", "2027-07-01", "12:00", "2027-06-30T22:00Z"],
  ])("converts %s %s %s to %s and back", (timeZone, date, time, instant) => {
    vi.stubEnv("TZ", deviceZone);
    expect(toInstant(date, time, timeZone)).toEqual(new Date(instant));
    expect(toWallClock(new Date(instant), timeZone)).toEqual({ date, time });
  });
});

it.each([
  ["skipped", "2027-03-28", "2027-03-28T01:30Z"],
  ["repeated", "2027-10-31", "2027-10-31T00:30Z"],
])("gives a %s time the offset before the change", (_kind, date, expected) => {
  expect(toInstant(date, "02:30", "Europe/Paris")).toEqual(new Date(expected));
});
