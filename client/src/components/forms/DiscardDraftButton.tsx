import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteFormDraft, useHasFormDraft } from "../../services/formDrafts";
import type { DraftName } from "../../services/formDrafts";
import { IconButton } from "../buttons/IconButton";
import { useOverlays } from "../overlays/useOverlays";

/** Deletes the stored draft and leaves the screen. Absent while there is no draft. */
export function DiscardDraftButton({ draftName }: { draftName: DraftName }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const hasDraft = useHasFormDraft(draftName);
  const label = t("common.form.discardDraft");

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("common.form.discardDraftTitle"),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteFormDraft(draftName);
    navigation.goBack();
  }

  return hasDraft ? (
    <IconButton icon="delete-outline" label={label} onPress={discardDraft} />
  ) : null;
}
