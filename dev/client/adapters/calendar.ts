import type { CalendarAdapters } from "@foyer/client/src/adapters/calendar";

export const browserCalendarAdapters: CalendarAdapters = {
  readTextFile: async (uri) => (await fetch(uri)).text(),
};
