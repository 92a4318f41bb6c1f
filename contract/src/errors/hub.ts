import type { ErrorDefinitions } from "./definition.ts";

export const hubErrors = {} as const satisfies ErrorDefinitions;
