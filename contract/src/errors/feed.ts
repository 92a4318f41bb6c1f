import type { ErrorDefinitions } from "./definition.ts";

export const feedErrors = {} as const satisfies ErrorDefinitions;
