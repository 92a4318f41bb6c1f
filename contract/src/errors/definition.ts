import type { Localized } from "../core/language.ts";

/** HTTP status and user-facing messages by error code. `{name}` is replaced by `details.name`. */
export type ErrorDefinitions = Record<string, Localized & { status: number }>;
