import { expect, test, vi } from "vitest";
import { getServerTime, recordServerTime } from "./serverClock";

const DEVICE_TIME_MS = Date.parse("2027-01-22T11:00:00Z");

test.each([300_000, -300_000])("keeps an offset of %i ms through a slow response", (offsetMs) => {
  vi.setSystemTime(DEVICE_TIME_MS);
  const serverTimeMs = DEVICE_TIME_MS + offsetMs;
  recordServerTime(serverTimeMs, DEVICE_TIME_MS - 50);
  recordServerTime(serverTimeMs - 9000, DEVICE_TIME_MS - 9100);
  expect(getServerTime()).toBe(serverTimeMs);
});
