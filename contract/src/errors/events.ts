import type { ErrorDefinitions } from "./definition.ts";

export const eventsErrors = {} as const satisfies ErrorDefinitions;
