import type { Adapters } from "@foyer/client/src/adapters/useAdapters";
import { browserAccountAdapters } from "./account";
import { browserCalendarAdapters } from "./calendar";
import { browserCoreAdapters } from "./core";
import { browserFormsAdapters } from "./forms";
import { browserHubAdapters } from "./hub";
import { browserMediaAdapters } from "./media";
import { browserScannerAdapters } from "./scanner";
import { browserTicketsAdapters } from "./tickets";

export const browserAdapters: Adapters = {
  ...browserAccountAdapters,
  ...browserCalendarAdapters,
  ...browserCoreAdapters,
  ...browserFormsAdapters,
  ...browserHubAdapters,
  ...browserMediaAdapters,
  ...browserScannerAdapters,
  ...browserTicketsAdapters,
};
