import { useEffect, useEffectEvent } from "react";
import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { BottomSheet } from "../overlays/BottomSheet";
import { SubmitBar } from "./SubmitBar";
import type { SchemaForm } from "./useSchemaForm";

interface FormSheetProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  isOpen: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  form,
  isOpen,
  onClose,
  title,
  submitLabel,
  isDestructive,
  children,
}: FormSheetProps<Values>): ReactElement {
  const clearForm = useEffectEvent(form.clearForm);
  // A sheet that opens again starts from the default values, also after a successful submission.
  useEffect(() => (isOpen ? () => clearForm() : undefined), [isOpen]);

  async function closeSheet(): Promise<void> {
    if (await form.confirmDiscard()) onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={() => void closeSheet()}
      title={title}
      footer={<SubmitBar form={form} label={submitLabel} isDestructive={isDestructive} />}
    >
      {children}
    </BottomSheet>
  );
}
