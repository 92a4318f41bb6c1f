import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../buttons/Button";
import { useOverlays } from "../overlays/useOverlays";
import type { SchemaForm } from "./useSchemaForm";

interface FormDeleteButtonProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  label: string;
  confirmTitle: string;
  confirmMessage?: string;
  onDelete: () => Promise<unknown>;
}

/** Asks, deletes the entity that `form` edits, and leaves the screen without "Discard changes?". */
export function FormDeleteButton<Values extends FieldValues>({
  form,
  label,
  confirmTitle,
  confirmMessage,
  onDelete,
}: FormDeleteButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useOverlays();
  const [isDeleted, setIsDeleted] = useState(false);
  const canLeave = isDeleted && !form.formState.isDirty;

  useEffect(() => {
    if (canLeave) navigation.goBack();
  }, [canLeave, navigation]);

  async function deleteEntity(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: confirmTitle,
      message: confirmMessage,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    showToast(t("common.deleted"));
    form.clearForm();
    setIsDeleted(true);
  }

  return (
    <Button variant="dangerTonal" icon="delete-outline" label={label} onPress={deleteEntity} />
  );
}
