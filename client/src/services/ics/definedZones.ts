import type { OffsetLookup } from "@foyer/contract/core/time";
import { millisecondsInSecond } from "date-fns/constants";
import ICAL from "ical.js";
import { listProperties, readText } from "./components";
import type { IcsComponent } from "./components";
import { iterateRule, parseRule } from "./recurrenceRules";
import type { IterationBudget } from "./recurrenceRules";
import { parseTime, toEpochMs } from "./times";

interface Transition {
  epochMs: number;
  offsetBefore: number;
  offsetAfter: number;
}

function readOffset(observance: IcsComponent, name: string): number | null {
  const text = readText(observance, name);
  if (!/^[+-]\d\d:\d\d/.test(text)) return null;
  return ICAL.UtcOffset.fromString(text).toSeconds() * millisecondsInSecond;
}

function listTransitions(observance: IcsComponent, budget: IterationBudget): Transition[] {
  const offsetAfter = readOffset(observance, "tzoffsetto");
  if (offsetAfter === null) return [];
  const offsetBefore = readOffset(observance, "tzoffsetfrom") ?? offsetAfter;
  const start = parseTime(readText(observance, "dtstart"), () => offsetBefore);
  if (!start) return [];

  const listedOnsets = listProperties(observance, "rdate")
    .flatMap((property) => property.slice(3))
    .flatMap((value) => parseTime(value, start.getOffset) ?? []);
  const recurringOnsets = listProperties(observance, "rrule").flatMap((property) => [
    ...iterateRule(parseRule(property[3], start), start, budget),
  ]);
  return [start, ...listedOnsets, ...recurringOnsets].map((onset) => ({
    epochMs: toEpochMs(onset),
    offsetBefore,
    offsetAfter,
  }));
}

/**
 * Returns the zone that a VTIMEZONE defines, or null if it has no usable observance.
 * `ICAL.Timezone` is not used because it expands an observance's RRULE without any bound.
 */
export function createDefinedZone(
  definition: IcsComponent,
  budget: IterationBudget,
): OffsetLookup | null {
  const transitions = definition.children
    .flatMap((observance) => listTransitions(observance, budget))
    .sort((first, second) => second.epochMs - first.epochMs);
  const earliest = transitions.at(-1);
  if (!earliest) return null;
  return (epochMs) =>
    transitions.find((transition) => transition.epochMs <= epochMs)?.offsetAfter ??
    earliest.offsetBefore;
}
