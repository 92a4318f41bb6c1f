import type { ErrorDefinitions } from "./definition.ts";

export const calendarErrors = {} as const satisfies ErrorDefinitions;
