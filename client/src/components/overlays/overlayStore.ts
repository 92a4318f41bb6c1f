import { create } from "zustand";
import { registerSignOutCleanup } from "../../services/signOutCleanup";
import type { ActionMenuOptions, ConfirmationOptions } from "./useOverlays";

export interface ToastContent {
  message: string;
  isError: boolean;
}

export interface PendingConfirmation extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

interface OverlayState {
  toast: ToastContent | null;
  confirmation: PendingConfirmation | null;
  menu: ActionMenuOptions | null;
  /** Ids of the open native modals, the topmost last. */
  modalIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  menu: null,
  modalIds: [],
}));

/** Cancels the open dialog or menu, and returns whether there was one. */
export function dismissDialog(): boolean {
  const { confirmation, menu } = useOverlayStore.getState();
  confirmation?.onAnswer(false);
  useOverlayStore.setState({ menu: null });
  return confirmation !== null || menu !== null;
}

registerSignOutCleanup(() => void dismissDialog());
