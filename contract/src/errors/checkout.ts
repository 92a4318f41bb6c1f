import type { ErrorDefinitions } from "./definition.ts";

export const checkoutErrors = {} as const satisfies ErrorDefinitions;
