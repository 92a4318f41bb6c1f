import { millisecondsInDay } from "date-fns/constants";
import ICAL from "ical.js";
import { IcsImportError } from "./IcsImportError";
import { convertToZone, MAX_TIME_MS, parseTime } from "./times";
import type { IcsTime } from "./times";

type RuleData = NonNullable<ConstructorParameters<typeof ICAL.Recur>[0]>;
type FilterPart = "BYMONTH" | "BYMONTHDAY" | "BYDAY" | "BYHOUR" | "BYMINUTE" | "BYSECOND";

export interface RecurrenceRule {
  /** The jCal value without COUNT and UNTIL. */
  data: RuleData;
  maxCount: number;
  untilWallClockMs: number;
}

/** Shared by all rules of a file, so that the work stays bounded whatever the file holds. */
export interface IterationBudget {
  remainingCount: number;
}

const MAX_ITERATIONS_PER_FILE = 50_000;
const MAX_INTERVAL = 1000;
/** The longest gap between two leap days. */
const MAX_YEARS_WITHOUT_MATCH = 8;

/**
 * The parts that only discard dates (RFC 5545, 3.3.10). They are applied here because the iterator
 * of ical.js never returns when they discard every date, as "daily, on 30 February" does.
 */
const LIMITING_PARTS: Record<string, FilterPart[]> = {
  YEARLY: [],
  MONTHLY: ["BYMONTH"],
  WEEKLY: ["BYMONTH", "BYMONTHDAY"],
  DAILY: ["BYMONTH", "BYMONTHDAY", "BYDAY"],
  HOURLY: ["BYMONTH", "BYMONTHDAY", "BYDAY", "BYHOUR"],
  MINUTELY: ["BYMONTH", "BYMONTHDAY", "BYDAY", "BYHOUR", "BYMINUTE"],
  SECONDLY: ["BYMONTH", "BYMONTHDAY", "BYDAY", "BYHOUR", "BYMINUTE", "BYSECOND"],
};

const PART_MATCHERS: Record<FilterPart, (time: ICAL.Time, value: string | number) => boolean> = {
  BYMONTH: (time, value) => time.month === value,
  BYMONTHDAY: ({ year, month, day }, value) =>
    day === value || day - ICAL.Time.daysInMonth(month, year) - 1 === value,
  BYDAY: (time, value) => ICAL.Recur.numericDayToIcalDay(time.dayOfWeek()) === value,
  BYHOUR: (time, value) => time.hour === value,
  BYMINUTE: (time, value) => time.minute === value,
  BYSECOND: (time, value) => time.second === value,
};

export function createIterationBudget(): IterationBudget {
  return { remainingCount: MAX_ITERATIONS_PER_FILE };
}

export function parseRule(value: unknown, start: IcsTime): RecurrenceRule {
  const { count = 0, until, ...data } = value as RuleData;
  const untilTime = parseTime(until, start.getOffset);
  const untilWallClockMs = untilTime
    ? convertToZone(untilTime, start.getOffset).wallClockMs +
      (untilTime.isDate ? millisecondsInDay - 1 : 0)
    : Infinity;
  return {
    data,
    maxCount: count > 0 ? count : Infinity,
    // Some exporters write "no end" as the year 4500 or 9999.
    untilWallClockMs: untilWallClockMs > MAX_TIME_MS ? Infinity : untilWallClockMs,
  };
}

export function isOpenEnded({ maxCount, untilWallClockMs }: RecurrenceRule): boolean {
  return maxCount === Infinity && untilWallClockMs === Infinity;
}

/** Sorts the values, which ical.js visits as given, and states the date that a yearly rule implies. */
function normalizeParts({ freq, parts }: ICAL.Recur, startTime: ICAL.Time): void {
  for (const values of [parts.BYMONTH, parts.BYHOUR, parts.BYMINUTE, parts.BYSECOND]) {
    values?.sort((first, second) => first - second);
  }
  if (freq === "YEARLY" && !parts.BYDAY && !parts.BYYEARDAY && !parts.BYMONTHDAY) {
    parts.BYMONTHDAY = [startTime.day];
    parts.BYMONTH ??= [startTime.month];
  }
}

/** Rejects the combinations that ical.js would expand wrongly or without bound. */
function assertSupportedRule({ freq, interval, parts }: ICAL.Recur): void {
  const isMonthBased = freq === "MONTHLY" || (freq === "YEARLY" && parts.BYMONTH?.length === 1);
  const isPositionIgnored = parts.BYSETPOS && !(isMonthBased && parts.BYDAY && !parts.BYMONTHDAY);
  if (!freq || interval > MAX_INTERVAL || parts.BYWEEKNO || isPositionIgnored) {
    throw new RangeError("RRULE has no FREQ, or an unsupported INTERVAL, BYWEEKNO or BYSETPOS");
  }
}

/** Checks the expanding parts too, because ical.js rolls a yearly 30 February over into March. */
function createDateFilter(
  { parts }: ICAL.Recur,
  partNames: FilterPart[],
): (time: ICAL.Time) => boolean {
  const filters = [...new Set<FilterPart>(["BYMONTH", "BYMONTHDAY", ...partNames])].flatMap(
    (name) => {
      const values: (string | number)[] | undefined = parts[name];
      return values ? [{ values, isMatch: PART_MATCHERS[name] }] : [];
    },
  );
  return (time) =>
    filters.every(({ values, isMatch }) => values.some((value) => isMatch(time, value)));
}

/** Yields the times of `rule` in order. Throws if the rule is unsupported or matches no date. */
export function* iterateRule(
  rule: RecurrenceRule,
  start: IcsTime,
  budget: IterationBudget,
): Generator<IcsTime> {
  const recur = new ICAL.Recur(rule.data);
  const startTime = ICAL.Time.fromJSDate(new Date(start.wallClockMs), true);
  assertSupportedRule(recur);
  normalizeParts(recur, startTime);
  const limitingParts = LIMITING_PARTS[recur.freq] ?? [];
  const isIncluded = createDateFilter(recur, limitingParts);
  for (const name of limitingParts) delete recur.parts[name];
  recur.until = ICAL.Time.fromJSDate(new Date(MAX_TIME_MS), true);
  const iterator = recur.iterator(startTime);

  let matchCount = 0;
  for (let time = iterator.next(); time; time = iterator.next()) {
    // The iterator steps through an interval day by day.
    budget.remainingCount -= Math.ceil(recur.interval / 4);
    if (budget.remainingCount < 0) throw new IcsImportError("too_many_sessions");

    const { year, month, day, hour, minute, second } = time;
    const wallClockMs = Date.UTC(year, month - 1, day, hour, minute, second);
    if (wallClockMs > rule.untilWallClockMs) return;
    if (matchCount === 0 && year > startTime.year + MAX_YEARS_WITHOUT_MATCH) break;
    if (!isIncluded(time)) continue;
    yield { ...start, wallClockMs };
    matchCount += 1;
    if (matchCount >= rule.maxCount) return;
  }
  if (matchCount === 0) throw new RangeError("RRULE matches no date");
}
