import { useEffect } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";
import { ThemeScope } from "../theme/ThemeScope";
import { EnterTransition } from "./EnterTransition";
import { useOverlayStore } from "./overlayStore";
import type { ToastContent } from "./overlayStore";

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

/** Sits at the top, where neither the keyboard nor a footer covers it, and lets taps through. */
export function Toast({ toast }: { toast: ToastContent }): ReactElement {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role={toast.isError ? "alert" : "status"}
      className="pointer-events-none absolute inset-x-0 items-center p-3"
      style={{ top }}
    >
      <EnterTransition offsetY={-24} style={{ maxWidth: "100%" }}>
        <ThemeScope
          scheme="dark"
          className="flex-row items-center gap-2 rounded-control border border-border bg-surface-muted px-4 py-3"
        >
          <Icon
            name={toast.isError ? "error" : "check-circle"}
            size={20}
            tone={toast.isError ? "danger" : "success"}
          />
          <Text variant="label" className="shrink">
            {toast.message}
          </Text>
        </ThemeScope>
      </EnterTransition>
    </View>
  );
}
