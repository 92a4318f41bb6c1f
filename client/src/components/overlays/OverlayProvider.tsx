import type { ReactElement, ReactNode } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { getErrorMessage } from "../../services/requestError";
import { OverlayHost } from "./OverlayHost";
import { dismissDialog, useOverlayStore } from "./overlayStore";
import type { ToastContent } from "./overlayStore";
import { OverlaysContext } from "./useOverlays";
import type { Overlays } from "./useOverlays";

function presentToast(toast: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  useOverlayStore.setState({ toast });
}

const OVERLAYS: Overlays = {
  showToast: (message) => presentToast({ message, isError: false }),
  showError: (error) => presentToast({ message: getErrorMessage(error), isError: true }),
  requestConfirmation: (options) =>
    new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean): void {
        useOverlayStore.setState({ confirmation: null });
        resolve(isConfirmed);
      }
      Keyboard.dismiss();
      dismissDialog();
      useOverlayStore.setState({ confirmation: { ...options, onAnswer } });
    }),
  openActionMenu: (menu) => {
    Keyboard.dismiss();
    dismissDialog();
    useOverlayStore.setState({ menu });
  },
};

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlaysContext value={OVERLAYS}>
      <OverlayHost>{children}</OverlayHost>
    </OverlaysContext>
  );
}
