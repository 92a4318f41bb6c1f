import type { Language } from "./language.ts";

/** Formats integer `cents` for display, for example `€5.50` or `5,50 €`. */
export function formatAmount(cents: number, currency: string, language: Language): string {
  return (cents / 100).toLocaleString(language, { style: "currency", currency });
}
