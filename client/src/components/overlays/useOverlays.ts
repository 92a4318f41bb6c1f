import { createContext, useContext } from "react";
import type { IconName } from "../graphics/Icon";

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export interface ActionMenuOptions {
  title?: string;
  actions: MenuAction[];
}

export interface Overlays {
  showToast: (message: string) => void;
  showError: (error: unknown) => void;
  /** Resolves to `false` when the dialog is cancelled or dismissed. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  openActionMenu: (options: ActionMenuOptions) => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error("useOverlays was called outside OverlayProvider");
  return overlays;
}
