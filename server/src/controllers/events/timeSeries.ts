import { getZoneOffsetMs, toInstant } from "@foyer/contract/core/time";
import type { timeSeriesSchema } from "@foyer/contract/eventStatistics";
import { millisecondsInMinute, minutesInDay } from "date-fns/constants";
import type * as z from "zod";

const MAX_BUCKET_COUNT = 40;
const SUB_DAY_INTERVALS_MINUTES = [5, 10, 15, 30, 60, 180, 360];

export interface CountedInstant {
  instant: Date;
  count: number;
}

function chooseIntervalMinutes(spanMs: number): number {
  // The first and the last bucket can both be partial.
  const minimum = spanMs / millisecondsInMinute / (MAX_BUCKET_COUNT - 2);
  return (
    SUB_DAY_INTERVALS_MINUTES.find((minutes) => minutes >= minimum) ??
    Math.ceil(minimum / minutesInDay) * minutesInDay
  );
}

/**
 * Sums `samples`, which are in ascending order, into buckets aligned to the clock in `timeZone`.
 * Buckets of whole days start at local midnight on both sides of a daylight-saving change.
 */
export function buildTimeSeries(
  samples: CountedInstant[],
  timeZone: string,
): z.input<typeof timeSeriesSchema> {
  const first = samples[0]?.instant;
  const last = samples.at(-1)?.instant;
  if (!first || !last) return { intervalMinutes: chooseIntervalMinutes(0), buckets: [] };

  const intervalMinutes = chooseIntervalMinutes(last.getTime() - first.getTime());
  const isDaily = intervalMinutes >= minutesInDay;
  const intervalMs = intervalMinutes * millisecondsInMinute;
  const firstOffsetMs = getZoneOffsetMs(timeZone, first.getTime());

  function getBucketIndex(instant: Date): number {
    const offsetMs = isDaily ? getZoneOffsetMs(timeZone, instant.getTime()) : firstOffsetMs;
    return Math.floor((instant.getTime() + offsetMs) / intervalMs);
  }

  function getBucketStart(index: number): Date {
    const wallClockMs = index * intervalMs;
    return isDaily
      ? toInstant(new Date(wallClockMs).toISOString().slice(0, 10), "00:00", timeZone)
      : new Date(wallClockMs - firstOffsetMs);
  }

  const countsByIndex = new Map<number, number>();
  for (const { instant, count } of samples) {
    const index = getBucketIndex(instant);
    countsByIndex.set(index, (countsByIndex.get(index) ?? 0) + count);
  }
  const buckets = [];
  for (let index = getBucketIndex(first); index <= getBucketIndex(last); index++) {
    buckets.push({ startsAt: getBucketStart(index), count: countsByIndex.get(index) ?? 0 });
  }
  return { intervalMinutes, buckets };
}
