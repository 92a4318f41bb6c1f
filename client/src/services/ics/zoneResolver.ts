import type { OffsetLookup } from "@foyer/contract/core/time";
import { listChildren, readText } from "./components";
import type { IcsComponent } from "./components";
import { createDefinedZone } from "./definedZones";
import { createIanaZone, findIanaZone } from "./namedZones";
import type { IterationBudget } from "./recurrenceRules";

export interface ZoneResolver {
  getSchoolOffset: OffsetLookup;
  resolveZone: (tzid: string) => OffsetLookup;
  /** The TZIDs seen so far that are neither known nor defined. They are read as school time. */
  unknownTimeZones: string[];
}

/** A known name wins over the file's definition, which exporters often abridge or leave outdated. */
export function createZoneResolver(
  calendars: IcsComponent[],
  schoolTimeZone: string,
  budget: IterationBudget,
): ZoneResolver {
  const definitions = new Map(
    listChildren(calendars, "VTIMEZONE").map((definition) => [
      readText(definition, "tzid").toLowerCase(),
      definition,
    ]),
  );
  const getSchoolOffset = createIanaZone(schoolTimeZone);
  const zonesByTzid = new Map<string, OffsetLookup>();
  const unknownTimeZones: string[] = [];

  function createZone(tzid: string): OffsetLookup {
    const ianaName = findIanaZone(tzid);
    if (ianaName) return createIanaZone(ianaName);
    const definition = definitions.get(tzid.toLowerCase());
    const definedZone = definition && createDefinedZone(definition, budget);
    if (definedZone) return definedZone;
    unknownTimeZones.push(tzid);
    return getSchoolOffset;
  }

  function resolveZone(tzid: string): OffsetLookup {
    const zone = zonesByTzid.get(tzid) ?? createZone(tzid.trim());
    zonesByTzid.set(tzid, zone);
    return zone;
  }

  return { getSchoolOffset, resolveZone, unknownTimeZones };
}
