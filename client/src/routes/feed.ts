import type { ReportTargetType } from "@foyer/contract/reports";
import { ComposerScreen } from "../screens/feed/ComposerScreen";
import { ReportFormScreen } from "../screens/reports/ReportFormScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import type { ConsoleEntry, ScreenDefinitions } from "./definition";

export type FeedParams = {
  Composer: undefined;
  ReportForm: { targetType: ReportTargetType; targetId: string };
  Reports: undefined;
};

export const feedScreens: ScreenDefinitions<FeedParams> = {
  Composer: { component: ComposerScreen, path: "compose", role: "editor", isModal: true },
  ReportForm: {
    component: ReportFormScreen,
    path: "report/:targetType/:targetId",
    role: "student",
    isModal: true,
  },
  Reports: { component: ReportsScreen, path: "console/reports", role: "staff" },
};

export const feedConsoleEntries: ConsoleEntry[] = [
  { group: "inbox", labelKey: "feed.queue.title", icon: "flag", screen: "Reports" },
];
