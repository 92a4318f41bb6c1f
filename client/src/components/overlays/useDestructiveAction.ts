import { useTranslation } from "react-i18next";
import { useOverlays } from "./useOverlays";

interface DestructiveAction {
  title: string;
  message?: string;
  /** "Delete" by default. */
  confirmLabel?: string;
  /** "Deleted" by default. */
  successMessage?: string;
  onConfirm: () => Promise<unknown>;
}

/** Returns the function that asks for confirmation, runs `onConfirm` and shows a toast. */
export function useDestructiveAction(): (action: DestructiveAction) => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useOverlays();
  return async ({
    title,
    message,
    confirmLabel = t("common.delete"),
    successMessage = t("common.deleted"),
    onConfirm,
  }) => {
    if (!(await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))) return;
    await onConfirm();
    showToast(successMessage);
  };
}
