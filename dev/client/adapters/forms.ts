import type { FormsAdapters } from "@foyer/client/src/adapters/forms";
import { BrowserWallClockInput } from "./BrowserWallClockInput";

export const browserFormsAdapters: FormsAdapters = { WallClockInput: BrowserWallClockInput };
