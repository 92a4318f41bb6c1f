import { getZoneOffsetMs } from "@foyer/contract/core/time";
import type { OffsetLookup } from "@foyer/contract/core/time";
import zoneKeywords from "cldr-bcp47/bcp47/timezone.json";
import windowsZones from "cldr-core/supplemental/windowsZones.json";
import { millisecondsInDay } from "date-fns/constants";
import { getDayIndex, MAX_TIME_MS, MIN_TIME_MS } from "./times";

const MAX_NAME_SEGMENTS = 3;

/** Maps each IANA and Windows zone name, in lower case, to the equivalent IANA names in CLDR. */
function buildAliasIndex(): Map<string, string[]> {
  const aliasIndex = new Map<string, string[]>();
  for (const zone of Object.values(zoneKeywords.keyword.u.tz)) {
    if (typeof zone !== "object" || !("_alias" in zone)) continue;
    const aliases = zone._alias.split(" ");
    for (const alias of aliases) aliasIndex.set(alias.toLowerCase(), aliases);
  }
  for (const { mapZone } of windowsZones.supplemental.windowsZones.mapTimezones) {
    const aliases = aliasIndex.get(mapZone._type.toLowerCase());
    // Territory 001 marks the default zone of a Windows name.
    if (aliases && mapZone._territory === "001")
      aliasIndex.set(mapZone._other.toLowerCase(), aliases);
  }
  return aliasIndex;
}

const ALIAS_INDEX = buildAliasIndex();

/** Engines differ in the aliases that they accept: iOS may reject `US/Eastern`. */
function isSupportedZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the IANA name for `tzid`, which may have a prefix such as `/mozilla.org/20070129_1/`. */
export function findIanaZone(tzid: string): string | undefined {
  const segments = tzid.toLowerCase().split("/").slice(-MAX_NAME_SEGMENTS);
  return segments
    .flatMap((_segment, index) => ALIAS_INDEX.get(segments.slice(index).join("/")) ?? [])
    .find(isSupportedZone);
}

/** `Intl` is slow on Hermes, so it is asked once per day, except on a day when the offset changes. */
export function createIanaZone(timeZone: string): OffsetLookup {
  const offsetsByDayIndex = new Map<number, number>();

  function getDayOffset(dayIndex: number): number {
    const offset =
      offsetsByDayIndex.get(dayIndex) ?? getZoneOffsetMs(timeZone, dayIndex * millisecondsInDay);
    offsetsByDayIndex.set(dayIndex, offset);
    return offset;
  }

  return (epochMs) => {
    const dayIndex = getDayIndex(Math.min(Math.max(epochMs, MIN_TIME_MS), MAX_TIME_MS));
    const offset = getDayOffset(dayIndex);
    return offset === getDayOffset(dayIndex + 1) ? offset : getZoneOffsetMs(timeZone, epochMs);
  };
}
