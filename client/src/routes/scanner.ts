import { AttendeeSearchScreen } from "../screens/scanner/AttendeeSearchScreen";
import { LastScansScreen } from "../screens/scanner/LastScansScreen";
import { ScannerScreen } from "../screens/scanner/ScannerScreen";
import type { ScreenDefinitions } from "./definition";

export type ScannerParams = {
  Scanner: { eventId?: string } | undefined;
  AttendeeSearch: { eventId: string };
  LastScans: { eventId: string };
};

export const scannerScreens: ScreenDefinitions<ScannerParams> = {
  Scanner: { component: ScannerScreen, path: "scanner", role: "staff", isModal: true },
  AttendeeSearch: {
    component: AttendeeSearchScreen,
    path: "scanner/:eventId/search",
    role: "staff",
  },
  LastScans: { component: LastScansScreen, path: "scanner/:eventId/scans", role: "staff" },
};
