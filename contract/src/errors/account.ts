import type { ErrorDefinitions } from "./definition.ts";

export const accountErrors = {} as const satisfies ErrorDefinitions;
