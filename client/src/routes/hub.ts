import type { CarpoolKind } from "@foyer/contract/carpools";
import { hubSectionSchema } from "@foyer/contract/hubEntries";
import type { HubSection } from "@foyer/contract/hubEntries";
import { CarpoolFormScreen } from "../screens/hub/carpools/CarpoolFormScreen";
import { CarpoolScreen } from "../screens/hub/carpools/CarpoolScreen";
import { CarpoolsScreen } from "../screens/hub/carpools/CarpoolsScreen";
import { ConsoleHubScreen } from "../screens/hub/console/ConsoleHubScreen";
import { ConsoleSupportRequestScreen } from "../screens/hub/console/ConsoleSupportRequestScreen";
import { ConsoleSupportScreen } from "../screens/hub/console/ConsoleSupportScreen";
import { HubEntryFormScreen } from "../screens/hub/console/HubEntryFormScreen";
import { HousingScreen } from "../screens/hub/HousingScreen";
import { HubEntryScreen } from "../screens/hub/HubEntryScreen";
import { HubScreen } from "../screens/hub/HubScreen";
import { CampusMapScreen } from "../screens/hub/map/CampusMapScreen";
import { PartnersScreen } from "../screens/hub/PartnersScreen";
import { SECTION_ICONS } from "../screens/hub/sectionIcons";
import { SupportFormScreen } from "../screens/hub/support/SupportFormScreen";
import { SupportRequestScreen } from "../screens/hub/support/SupportRequestScreen";
import { SupportScreen } from "../screens/hub/support/SupportScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type HubParams = {
  Hub: undefined;
  HubEntry: { entryId: string };
  CampusMap: { entryId?: string } | undefined;
  Housing: undefined;
  Partners: undefined;
  Carpools: undefined;
  Carpool: { carpoolId: string };
  CarpoolForm: { kind?: CarpoolKind } | undefined;
  Support: undefined;
  SupportForm: undefined;
  SupportRequest: { requestId: string };
  ConsoleHub: { section: HubSection };
  HubEntryForm: { section: HubSection; entryId?: string };
  ConsoleSupport: undefined;
  ConsoleSupportRequest: { requestId: string };
};

export const hubScreens: ScreenDefinitions<HubParams> = {
  Hub: { component: HubScreen, path: "hub", role: "student" },
  HubEntry: { component: HubEntryScreen, path: "hub/entries/:entryId", role: "student" },
  CampusMap: { component: CampusMapScreen, path: "hub/map", role: "student" },
  Housing: { component: HousingScreen, path: "hub/housing", role: "student" },
  Partners: { component: PartnersScreen, path: "hub/partners", role: "student" },
  Carpools: { component: CarpoolsScreen, path: "hub/carpools", role: "student" },
  Carpool: { component: CarpoolScreen, path: "hub/carpools/:carpoolId", role: "student" },
  CarpoolForm: { component: CarpoolFormScreen, path: "hub/carpools/new", role: "student" },
  Support: { component: SupportScreen, path: "hub/support", role: "student" },
  SupportForm: { component: SupportFormScreen, path: "hub/support/new", role: "student" },
  SupportRequest: {
    component: SupportRequestScreen,
    path: "hub/support/:requestId",
    role: "student",
  },
  ConsoleHub: { component: ConsoleHubScreen, path: "console/hub/:section", role: "staff" },
  HubEntryForm: { component: HubEntryFormScreen, path: "console/hub/:section/edit", role: "staff" },
  ConsoleSupport: { component: ConsoleSupportScreen, path: "console/support", role: "staff" },
  ConsoleSupportRequest: {
    component: ConsoleSupportRequestScreen,
    path: "console/support/:requestId",
    role: "staff",
  },
};

export const hubConsoleEntries: ConsoleEntry[] = [
  { group: "inbox", labelKey: "hub.console.queue", icon: "forum", screen: "ConsoleSupport" },
  ...hubSectionSchema.options.map((section): ConsoleEntry => ({
    group: "hub",
    labelKey: `hub.console.sections.${section}`,
    icon: SECTION_ICONS[section],
    screen: "ConsoleHub",
    params: { section },
  })),
];
