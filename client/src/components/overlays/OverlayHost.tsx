import { useEffect } from "react";
import type { ReactElement, ReactNode } from "react";
import { BackHandler, Platform, View } from "react-native";
import { ActionMenu } from "./ActionMenu";
import { ConfirmationDialog } from "./ConfirmationDialog";
import { dismissDialog, useOverlayStore } from "./overlayStore";
import { Toast } from "./Toast";

interface OverlayHostProps {
  /** The enclosing native modal; undefined at the app's root. */
  modalId?: string;
  children: ReactNode;
}

/**
 * Draws the dialog, menu and toast as plain views in the topmost layer. They are not native modals
 * because iOS presents no view controller while a sibling is open or still closing.
 */
export function OverlayHost({ modalId, children }: OverlayHostProps): ReactElement {
  const { toast, confirmation, menu, modalIds } = useOverlayStore();
  const isTopmost = modalIds.at(-1) === modalId;
  const hasDialog = isTopmost && (confirmation !== null || menu !== null);

  useEffect(() => {
    if (!hasDialog || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", dismissDialog);
    return () => subscription.remove();
  }, [hasDialog]);

  return (
    <>
      <View aria-hidden={hasDialog} collapsable={false} className="flex-1">
        {children}
      </View>
      {isTopmost && menu && <ActionMenu {...menu} />}
      {isTopmost && confirmation && <ConfirmationDialog {...confirmation} />}
      {isTopmost && toast && <Toast toast={toast} />}
    </>
  );
}
