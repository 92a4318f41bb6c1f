import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False from the moment the device loses its network or a request cannot reach the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
