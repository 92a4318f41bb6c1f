import type { ErrorDefinitions } from "./definition.ts";

export const mediaErrors = {} as const satisfies ErrorDefinitions;
