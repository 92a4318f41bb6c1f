import { hubSectionSchema } from "@foyer/contract/hubEntries";
import type { HubSection } from "@foyer/contract/hubEntries";

/** A deep link can carry any text as its section. */
export function parseSectionParam(section: string): HubSection {
  return hubSectionSchema.catch("place").parse(section);
}
