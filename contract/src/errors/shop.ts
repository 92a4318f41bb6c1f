import type { ErrorDefinitions } from "./definition.ts";

export const shopErrors = {} as const satisfies ErrorDefinitions;
