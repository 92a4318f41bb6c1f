import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "../overlays/useOverlays";

/**
 * Asks before the screen is removed while `hasChanges`, and returns the same question for other
 * exits. `isSavedRef` covers a navigation made after a save, before `hasChanges` has rendered false.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  isSavedRef: RefObject<boolean>,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();

  async function confirmDiscard(): Promise<boolean> {
    if (!hasChanges || isSavedRef.current) return true;
    return requestConfirmation({
      title: t("common.form.discardTitle"),
      message: t("common.form.discardMessage"),
      confirmLabel: t("common.form.discard"),
      cancelLabel: t("common.form.keepEditing"),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return confirmDiscard;
}
