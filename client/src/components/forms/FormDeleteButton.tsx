import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "../buttons/Button";
import { useDestructiveAction } from "../overlays/useDestructiveAction";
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
  const navigation = useNavigation();
  const runDestructiveAction = useDestructiveAction();
  const [isDeleted, setIsDeleted] = useState(false);
  const canLeave = isDeleted && !form.formState.isDirty;

  useEffect(() => {
    if (canLeave) navigation.goBack();
  }, [canLeave, navigation]);

  async function deleteEntity(): Promise<void> {
    await onDelete();
    form.clearForm();
    setIsDeleted(true);
  }

  return (
    <Button
      variant="dangerTonal"
      icon="delete-outline"
      label={label}
      onPress={() =>
        runDestructiveAction({
          title: confirmTitle,
          message: confirmMessage,
          onConfirm: deleteEntity,
        })
      }
    />
  );
}
