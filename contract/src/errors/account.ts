import type { ErrorDefinitions } from "./definition.ts";

export const accountErrors = {
  deletion_not_confirmed: {
    status: 400,
    en: "Type DELETE, in capitals, to confirm",
    fr: "Saisissez DELETE, en majuscules, pour confirmer",
  },
} as const satisfies ErrorDefinitions;
