import type { Coordinates } from "@foyer/contract/coordinates";
import type { MapViewport } from "../adapters/hub";

const MIN_ZOOM = 12;
const MAX_ZOOM = 16;
const TILE_SIZE = 512;
/** Distance in points from the centre within which a pin and its label fit on a small phone. */
const VISIBLE_RADIUS = 130;

function computeMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Centres on `mapCenter`, or else amid `points`, at the closest zoom that shows the nearby points. */
export function computeCampusViewport(
  mapCenter: Coordinates | null,
  points: Coordinates[],
): MapViewport {
  const center = mapCenter ?? {
    lat: computeMedian(points.map((point) => point.lat)),
    lng: computeMedian(points.map((point) => point.lng)),
  };
  // In the Mercator projection, a degree of latitude is longer than a degree of longitude.
  const latitudeScale = 1 / Math.cos((center.lat * Math.PI) / 180);
  const radiusDegrees = Math.max(
    0,
    ...points.map(({ lat, lng }) =>
      Math.max(Math.abs(lat - center.lat) * latitudeScale, Math.abs(lng - center.lng)),
    ),
  );
  const zoom = Math.log2((360 * VISIBLE_RADIUS) / (TILE_SIZE * radiusDegrees));
  return { ...center, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)) };
}
