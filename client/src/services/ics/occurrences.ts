import { millisecondsInWeek } from "date-fns/constants";
import type { IcsEvent, IcsPeriod } from "./events";
import { IcsImportError } from "./IcsImportError";
import { isOpenEnded, iterateRule } from "./recurrenceRules";
import type { IterationBudget } from "./recurrenceRules";
import type { IcsOverride, IcsSeries } from "./series";
import { convertToZone, getDayIndex, shiftTime, toEpochMs } from "./times";
import type { IcsTime } from "./times";

/** How long a rule with no end runs after its first occurrence: a year, in whole weeks. */
const OPEN_ENDED_SPAN_MS = 53 * millisecondsInWeek;

type RecurrencePeriod = IcsPeriod & { isOpenEnded?: boolean };
type TimePredicate = (time: IcsTime) => boolean;

export interface Occurrence {
  event: IcsEvent;
  startMs: number;
  endMs: number;
  /** Whether it comes from a rule with no end. */
  isOpenEnded: boolean;
}

/** A date among `times` matches every time of that day. */
function createTimeMatcher(times: IcsTime[]): TimePredicate {
  const instants = new Set(times.filter((time) => !time.isDate).map(toEpochMs));
  const dayIndexes = new Set(
    times.filter((time) => time.isDate).map((time) => getDayIndex(time.wallClockMs)),
  );
  return (time) => dayIndexes.has(getDayIndex(time.wallClockMs)) || instants.has(toEpochMs(time));
}

function createOccurrence(event: IcsEvent, period: RecurrencePeriod): Occurrence {
  const { wallClockMs, exactMs } = period.duration ?? event.duration;
  return {
    event,
    startMs: toEpochMs(period.start),
    endMs: toEpochMs(shiftTime(period.start, wallClockMs)) + exactMs,
    isOpenEnded: period.isOpenEnded ?? false,
  };
}

function* iterateRulePeriods(
  event: IcsEvent,
  isExcluded: TimePredicate,
  budget: IterationBudget,
): Generator<RecurrencePeriod> {
  try {
    for (const rule of event.rules) {
      const spanMs = isOpenEnded(rule) ? OPEN_ENDED_SPAN_MS : Infinity;
      let firstWallClockMs: number | undefined;
      for (const start of iterateRule(rule, event.start, budget)) {
        if (isExcluded(start)) continue;
        firstWallClockMs ??= start.wallClockMs;
        if (start.wallClockMs > firstWallClockMs + spanMs) break;
        yield { start, isOpenEnded: isOpenEnded(rule) };
      }
    }
  } catch (error) {
    if (error instanceof IcsImportError) throw error;
    // An entry that is left out anyway is no reason to refuse the file.
    if (event.isAllDay || event.isCancelled) return;
    throw new IcsImportError("unsupported_rule", event.title);
  }
}

/** Yields RDATE, RRULE and DTSTART without EXDATE, each start once. */
function* iterateRecurrenceSet(
  event: IcsEvent,
  budget: IterationBudget,
): Generator<RecurrencePeriod> {
  const { start, rules, addedPeriods } = event;
  const isExcluded = createTimeMatcher(event.excludedTimes);
  // Deleting "this and all following" on a first occurrence leaves an UNTIL before DTSTART.
  const isDeleted =
    rules.length > 0 && rules.every((rule) => rule.untilWallClockMs < start.wallClockMs);
  const sources = [
    addedPeriods,
    iterateRulePeriods(event, isExcluded, budget),
    isDeleted ? [] : [{ start }],
  ];

  const seenInstants = new Set<number>();
  for (const periods of sources) {
    for (const period of periods) {
      const epochMs = toEpochMs(period.start);
      if (!seenInstants.has(epochMs) && !isExcluded(period.start)) yield period;
      seenInstants.add(epochMs);
    }
  }
}

function applyRangeOverride(override: IcsOverride, period: RecurrencePeriod): Occurrence {
  const { getOffset } = period.start;
  const deltaMs =
    convertToZone(override.start, getOffset).wallClockMs -
    convertToZone(override.recurrenceId, getOffset).wallClockMs;
  return createOccurrence(override, { ...period, start: shiftTime(period.start, deltaMs) });
}

export function* iterateOccurrences(
  { masters, overrides }: IcsSeries,
  budget: IterationBudget,
): Generator<Occurrence> {
  const isOverridden = createTimeMatcher(overrides.map((override) => override.recurrenceId));
  const rangeOverrides = overrides
    .filter((override) => override.isRangeOverride)
    .map((override) => ({ override, fromMs: toEpochMs(override.recurrenceId) }))
    .sort((first, second) => second.fromMs - first.fromMs);

  for (const master of masters) {
    for (const period of iterateRecurrenceSet(master, budget)) {
      if (isOverridden(period.start)) continue;
      const occurrence = createOccurrence(master, period);
      const range = rangeOverrides.find(({ fromMs }) => fromMs <= occurrence.startMs);
      yield range ? applyRangeOverride(range.override, period) : occurrence;
    }
  }

  // An override stands for one occurrence: iCloud copies the RRULE into it, and that is ignored.
  const isExcluded = createTimeMatcher(masters.flatMap((master) => master.excludedTimes));
  for (const override of overrides) {
    if (!isExcluded(override.recurrenceId))
      yield createOccurrence(override, { start: override.start });
  }
}
