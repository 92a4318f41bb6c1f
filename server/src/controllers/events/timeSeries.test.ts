import fastCheck from "fast-check";
import { expect, it } from "vitest";
import { buildTimeSeries } from "./timeSeries.ts";

function buildFromInstants(instants) {
  return buildTimeSeries(
    instants.map((instant) => ({ instant: new Date(instant), count: 1 })),
    "Europe/Paris",
  );
}

it("returns no bucket without samples", () => {
  expect(buildFromInstants([]).buckets).toEqual([]);
});

it("fills the gaps between samples with empty buckets", () => {
  const series = buildFromInstants(["2027-01-22T20:01Z", "2027-01-22T20:04Z", "2027-01-22T20:17Z"]);
  expect(series.intervalMinutes).toBe(5);
  expect(series.buckets.map((bucket) => bucket.count)).toEqual([2, 0, 0, 1]);
  expect(series.buckets[0].startsAt).toEqual(new Date("2027-01-22T20:00Z"));
});

it("starts daily buckets at local midnight across a daylight-saving change", () => {
  const { buckets } = buildFromInstants(["2027-10-20T10:00Z", "2027-11-05T10:00Z"]);
  expect(buckets[0].startsAt).toEqual(new Date("2027-10-19T22:00Z"));
  expect(buckets.at(-1).startsAt).toEqual(new Date("2027-11-04T23:00Z"));
});

it("keeps every sample in at most 40 buckets", () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.array(fastCheck.nat(1000)),
      fastCheck.nat(1000),
      (offsets, scale) => {
        const instants = offsets.map((offset) => Date.UTC(2027, 0) + offset * scale * 60_000);
        const { buckets } = buildFromInstants(instants.sort((left, right) => left - right));
        expect(buckets.length).toBeLessThanOrEqual(40);
        expect(buckets.reduce((total, bucket) => total + bucket.count, 0)).toBe(offsets.length);
      },
    ),
    { seed: 1 },
  );
});
