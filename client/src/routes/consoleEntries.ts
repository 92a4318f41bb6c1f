import { adminConsoleEntries } from "./admin";
import { calendarConsoleEntries } from "./calendar";
import { eventConsoleEntries } from "./eventConsole";
import { feedConsoleEntries } from "./feed";
import { hubConsoleEntries } from "./hub";
import { mediaConsoleEntries } from "./mediaConsole";
import { shopConsoleEntries } from "./shop";
import type { ConsoleEntry } from "./definition";

export const CONSOLE_ENTRIES: ConsoleEntry[] = [
  ...feedConsoleEntries,
  ...eventConsoleEntries,
  ...shopConsoleEntries,
  ...mediaConsoleEntries,
  ...calendarConsoleEntries,
  ...hubConsoleEntries,
  ...adminConsoleEntries,
];
