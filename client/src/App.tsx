import "../global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AdaptersContext } from "./adapters/useAdapters";
import type { Adapters } from "./adapters/useAdapters";
import { ErrorBoundary } from "./components/feedback/ErrorBoundary";
import { OverlayProvider } from "./components/overlays/OverlayProvider";
import { useAppFonts } from "./components/theme/useAppFonts";
import { useConnectivityMonitor } from "./providers/connectivityMonitor";
import { ThemeProvider } from "./providers/ThemeProvider";
import { RootNavigator } from "./routes/RootNavigator";
import { setServerUrl } from "./services/api";
import { restorePreferences, usePreferences } from "./services/preferences";
import { queryClient } from "./services/queryClient";
import { restoreSession } from "./services/sessionLifecycle";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  serverUrl: string;
}

export function App({ adapters, serverUrl }: AppProps): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;
  const themePreference = usePreferences((preferences) => preferences.theme);
  useConnectivityMonitor();

  useEffect(() => {
    setServerUrl(serverUrl);
    void Promise.all([restorePreferences(), restoreSession(adapters.tokenStore)])
      .catch((error: unknown) => console.error("Restoring the stored session failed", error))
      .then(() => setIsRestored(true));
  }, [adapters, serverUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider preference={themePreference}>
                <OverlayProvider>
                  <ErrorBoundary header="none">
                    <RootNavigator />
                  </ErrorBoundary>
                </OverlayProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
