import type { MapViewport, MapViewProps } from "@foyer/client/src/adapters/hub";
import { Map as TileMap, Overlay } from "pigeon-maps";
import { useState } from "react";
import type { ReactElement } from "react";

/** Mapbox counts zoom levels for 512-pixel tiles, pigeon-maps for 256-pixel tiles. */
const ZOOM_OFFSET = 1;

/** Draws Mapbox's raster tiles. Unlike Mapbox GL JS, it sends no telemetry. */
export function BrowserMapView({
  accessToken,
  isDark,
  viewport,
  markers,
  onError,
}: MapViewProps): ReactElement {
  const [gesture, setGesture] = useState<{ origin: MapViewport; result: MapViewport }>();
  const camera = gesture?.origin === viewport ? gesture.result : viewport;
  const styleName = isDark ? "dark-v11" : "streets-v12";

  return (
    <div style={{ position: "absolute", inset: 0 }} onErrorCapture={onError}>
      <TileMap
        center={[camera.lat, camera.lng]}
        zoom={camera.zoom + ZOOM_OFFSET}
        zoomSnap={false}
        maxZoom={20}
        provider={(column, row, zoom) =>
          `https://api.mapbox.com/styles/v1/mapbox/${styleName}/tiles/256/${zoom}/${column}/${row}@2x?access_token=${encodeURIComponent(accessToken)}`
        }
        attributionPrefix={false}
        attribution={<span>© Mapbox © OpenStreetMap</span>}
        onBoundsChanged={({ center: [lat, lng], zoom }) =>
          setGesture({ origin: viewport, result: { lat, lng, zoom: zoom - ZOOM_OFFSET } })
        }
      >
        {markers.map(({ id, lat, lng, element }) => (
          <Overlay key={id} anchor={[lat, lng]} style={{ translate: "-50% -50%" }}>
            {element}
          </Overlay>
        ))}
      </TileMap>
    </div>
  );
}
