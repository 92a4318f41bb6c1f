import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { ComponentRef, ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { MapViewport, MapViewProps } from "./hub";

/** On Android, @rnmapbox/maps 10.3 never emits `onMapLoadingError`; only a timeout detects it. */
export const MAP_LOAD_TIMEOUT_MS = 15_000;
const CAMERA_ANIMATION_MS = 400;

function toCameraStop({ lat, lng, zoom }: MapViewport): {
  centerCoordinate: [number, number];
  zoomLevel: number;
} {
  return { centerCoordinate: [lng, lat], zoomLevel: zoom };
}

async function configureMapbox(accessToken: string): Promise<void> {
  // On Android, `setTelemetryEnabled` creates a map view, which throws while no token is set.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function NativeMapView({
  accessToken,
  isDark,
  viewport,
  markers,
  onError,
}: MapViewProps): ReactElement | null {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialCameraStop] = useState(() => toCameraStop(viewport));
  const [isConfigured, setIsConfigured] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    configureMapbox(accessToken).then(
      () => setIsConfigured(true),
      () => reportError(),
    );
  }, [accessToken]);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportError(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  useEffect(() => {
    cameraRef.current?.setCamera({
      ...toCameraStop(viewport),
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [viewport]);

  if (!isConfigured) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingMap={() => setIsLoaded(true)}
      onMapLoadingError={onError}
    >
      <Camera ref={cameraRef} defaultSettings={initialCameraStop} />
      {markers.map(({ id, lat, lng, element }) => (
        <MarkerView key={id} coordinate={[lng, lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
