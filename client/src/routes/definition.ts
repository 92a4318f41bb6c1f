import type { Role } from "@foyer/contract/core/roles";
import type { ComponentType } from "react";
import type { IconName } from "../components/graphics/Icon";
import type { TranslationKey } from "../translations/i18n";
import type { ScreenName, ScreenProps, StackParams } from "./navigation";

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Deep-link path with `:name` placeholders. Other parameters go in the query string. */
  path: string;
  /** The screen is not registered for a user without this role. */
  role: Role;
  /** Parameters that are not strings, which a URL carries as JSON. */
  jsonParams?: (keyof NonNullable<StackParams[Name]> & string)[];
  /** Slides up from the bottom edge. */
  isModal?: boolean;
}

export type ScreenDefinitions<Params> = {
  [Name in keyof Params & ScreenName]: ScreenDefinition<Name>;
};

export const CONSOLE_GROUPS = ["inbox", "events", "shop", "content", "hub", "admin"] as const;

export type ParameterlessScreenName = {
  [Name in ScreenName]: undefined extends StackParams[Name] ? Name : never;
}[ScreenName];

type ScreenTarget =
  | { screen: ParameterlessScreenName; params?: undefined }
  | { [Name in ScreenName]: { screen: Name; params: StackParams[Name] } }[ScreenName];

/** A row of the Console home. It is listed for the users who may open its screen. */
export type ConsoleEntry = ScreenTarget & {
  group: (typeof CONSOLE_GROUPS)[number];
  labelKey: TranslationKey;
  icon: IconName;
};
