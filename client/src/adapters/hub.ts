import type { Coordinates } from "@foyer/contract/coordinates";
import type { ComponentType, ReactElement } from "react";
import { NativeMapView } from "./NativeMapView";

export interface MapViewport extends Coordinates {
  /** Mapbox zoom level. */
  zoom: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** Drawn with its centre on the coordinates. */
  element: ReactElement;
}

export interface MapViewProps {
  accessToken: string;
  isDark: boolean;
  /** The camera moves whenever this is a new object, also one with the same values. */
  viewport: MapViewport;
  markers: MapMarker[];
  /** Called when the style or the tiles fail to load, possibly more than once. */
  onError: () => void;
}

export interface HubAdapters {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

export const nativeHubAdapters: HubAdapters = { MapView: NativeMapView };
