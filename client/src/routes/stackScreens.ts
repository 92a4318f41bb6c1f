import type { ComponentType } from "react";
import { ConsoleScreen } from "../screens/console/ConsoleScreen";
import { accountScreens } from "./account";
import { adminScreens } from "./admin";
import { calendarScreens } from "./calendar";
import { eventConsoleScreens } from "./eventConsole";
import { feedScreens } from "./feed";
import { hubScreens } from "./hub";
import { mediaScreens } from "./media";
import { mediaConsoleScreens } from "./mediaConsole";
import { scannerScreens } from "./scanner";
import { shopScreens } from "./shop";
import { ticketsScreens } from "./tickets";
import type { ScreenDefinition, ScreenDefinitions } from "./definition";
import type { ScreenName, StackParams } from "./navigation";

const SCREEN_DEFINITIONS: ScreenDefinitions<Omit<StackParams, "Tabs">> = {
  Console: { component: ConsoleScreen, path: "console", role: "staff" },
  ...accountScreens,
  ...adminScreens,
  ...calendarScreens,
  ...eventConsoleScreens,
  ...feedScreens,
  ...hubScreens,
  ...mediaScreens,
  ...mediaConsoleScreens,
  ...scannerScreens,
  ...shopScreens,
  ...ticketsScreens,
};

/** A definition without the link between its name and its parameters, for iteration. */
export interface StackScreen extends Omit<
  ScreenDefinition<ScreenName>,
  "component" | "jsonParams"
> {
  name: ScreenName;
  component: ComponentType;
  jsonParams?: string[];
}

export const STACK_SCREENS = Object.entries(SCREEN_DEFINITIONS).map(
  ([name, definition]) => ({ name, ...definition }) as StackScreen,
);
