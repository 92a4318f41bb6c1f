import { useState } from "react";
import type { ReactElement } from "react";
import { RefreshControl } from "react-native";
import type { RefreshControlProps } from "react-native";
import { useIsOnline } from "../../providers/connectivity";
import { useOverlays } from "../overlays/useOverlays";
import { useTheme } from "../theme/useTheme";

/** The indicator follows the pull alone, so a background refetch never shows it. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { showError } = useOverlays();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch is paused and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh()
          .catch(showError)
          .finally(() => setIsRefreshing(false));
      }}
    />
  );
}
