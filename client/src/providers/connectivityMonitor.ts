import { systemRoutes } from "@foyer/contract/system";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { callApi } from "../services/api";
import { ignoreError } from "../services/requestError";
import { useIsOnline } from "./connectivity";

const PROBE_INTERVAL_MS = 3000;

/** Any response sets the app online again. */
function probeServer(): void {
  if (focusManager.isFocused()) callApi(systemRoutes.getSchool).catch(ignoreError);
}

/** Reports the network and foreground state to TanStack Query, and probes the server while offline. */
export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
      AppState.addEventListener("change", (state) =>
        focusManager.setFocused(state !== "background"),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
