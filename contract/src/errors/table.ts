import type { Language } from "../core/language.ts";
import { accountErrors } from "./account.ts";
import { calendarErrors } from "./calendar.ts";
import { checkoutErrors } from "./checkout.ts";
import { eventsErrors } from "./events.ts";
import { feedErrors } from "./feed.ts";
import { hubErrors } from "./hub.ts";
import { mediaErrors } from "./media.ts";
import { shopErrors } from "./shop.ts";
import { coreErrors } from "./core.ts";
import { fieldErrors } from "./fields.ts";

export const ERROR_TABLE = {
  ...coreErrors,
  ...fieldErrors,
  ...accountErrors,
  ...calendarErrors,
  ...checkoutErrors,
  ...eventsErrors,
  ...feedErrors,
  ...hubErrors,
  ...mediaErrors,
  ...shopErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_TABLE;

type PlaceholderNames<Template> = Template extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PlaceholderNames<Rest>
  : never;

/** The names that the message of `Code` interpolates. */
export type DetailNames<Code extends ErrorCode> = PlaceholderNames<
  (typeof ERROR_TABLE)[Code]["en"]
>;

export type ErrorDetails = Record<string, unknown>;

export function formatErrorMessage(
  code: ErrorCode,
  language: Language,
  details: ErrorDetails = {},
): string {
  return ERROR_TABLE[code][language].replace(/\{(\w+)\}/g, (_match, name: string) =>
    String(details[name]),
  );
}
