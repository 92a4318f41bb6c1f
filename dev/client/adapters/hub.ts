import type { HubAdapters } from "@foyer/client/src/adapters/hub";
import { BrowserMapView } from "./BrowserMapView";

export const browserHubAdapters: HubAdapters = { MapView: BrowserMapView };
