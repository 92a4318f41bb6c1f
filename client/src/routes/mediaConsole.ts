import { ConsoleMediaScreen } from "../screens/mediaConsole/ConsoleMediaScreen";
import { MediaItemFormScreen } from "../screens/mediaConsole/MediaItemFormScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type MediaConsoleParams = {
  ConsoleMedia: undefined;
  MediaItemForm: { itemId?: string } | undefined;
};

export const mediaConsoleScreens: ScreenDefinitions<MediaConsoleParams> = {
  ConsoleMedia: { component: ConsoleMediaScreen, path: "console/media", role: "staff" },
  MediaItemForm: { component: MediaItemFormScreen, path: "console/media/edit", role: "staff" },
};

export const mediaConsoleEntries: ConsoleEntry[] = [
  { group: "content", labelKey: "mediaConsole.title", icon: "play-circle", screen: "ConsoleMedia" },
];
