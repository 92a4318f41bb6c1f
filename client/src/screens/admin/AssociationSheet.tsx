import { associationInputSchema } from "@foyer/contract/associations";
import type { Association } from "@foyer/contract/associations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useSaveAssociation } from "../../services/associations";

interface AssociationSheetProps {
  /** Without it, the sheet creates an association. */
  association?: Association;
  onClose: () => void;
}

export function AssociationSheet({ association, onClose }: AssociationSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveAssociation = useSaveAssociation(association);
  const form = useSchemaForm({
    schema: associationInputSchema,
    defaultValues: { name: association?.name ?? "" },
    onSubmit: (input) => saveAssociation.mutateAsync(input),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={t(association ? "admin.associations.editTitle" : "admin.associations.newTitle")}
      submitLabel={t("common.save")}
    >
      <TextField
        form={form}
        name="name"
        label={t("admin.name")}
        autoCapitalize="words"
        onSubmitEditing={() => void form.submitForm()}
      />
    </FormSheet>
  );
}
