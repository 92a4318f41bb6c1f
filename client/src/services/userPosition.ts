import type { Coordinates } from "@foyer/contract/coordinates";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

/** Resolves to null when the permission is refused. Rejects when the device has no position. */
export async function requestUserPosition(): Promise<Coordinates | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lng: coords.longitude };
}
