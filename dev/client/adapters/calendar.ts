import type { CalendarAdapters } from "@foyer/client/src/adapters/calendar";

export const browserCalendarAdapters: CalendarAdapters = {
  readFileBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
