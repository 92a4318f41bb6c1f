import { hasCoordinates } from "@foyer/contract/coordinates";
import { hubEntryInputSchema } from "@foyer/contract/hubEntries";
import type { HubEntry, HubEntryInput } from "@foyer/contract/hubEntries";
import * as z from "zod";

/** The form has one field for `lat` and `lng`; `parseCoordinates` checks their ranges. */
export const hubEntryFormSchema = hubEntryInputSchema
  .omit({ lat: true, lng: true })
  .extend({ coordinates: z.object({ lat: z.number(), lng: z.number() }).nullish() });
export type HubEntryFormValues = z.input<typeof hubEntryFormSchema>;

export function toHubEntryFormValues(entry: HubEntry): HubEntryFormValues {
  const { section, title, body, contact, rent, featured } = entry;
  const coordinates = hasCoordinates(entry) ? { lat: entry.lat, lng: entry.lng } : null;
  return { section, title, body, contact, rent, featured, coordinates };
}

export function toHubEntryInput({ coordinates, ...values }: HubEntryFormValues): HubEntryInput {
  return { ...values, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
}
