import { useEffect, useId } from "react";
import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { ThemeScope } from "../theme/ThemeScope";
import { useTheme } from "../theme/useTheme";
import { OverlayHost } from "./OverlayHost";
import { dismissDialog, useOverlayStore } from "./overlayStore";

interface ModalLayerProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  isDark?: boolean;
  children: ReactNode;
}

/** A transparent native modal with the theme's variables, above which dialogs and toasts still show. */
export function ModalLayer({
  isOpen,
  onClose,
  label,
  isDark,
  children,
}: ModalLayerProps): ReactElement | null {
  const modalId = useId();
  const { scheme } = useTheme();

  useEffect(() => {
    if (!isOpen) return;
    useOverlayStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      useOverlayStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((id) => id !== modalId),
      }));
  }, [isOpen, modalId]);

  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={() => {
        if (!dismissDialog()) onClose();
      }}
    >
      <ThemeScope scheme={isDark ? "dark" : scheme}>
        <OverlayHost modalId={modalId}>{children}</OverlayHost>
      </ThemeScope>
    </Modal>
  );
}
