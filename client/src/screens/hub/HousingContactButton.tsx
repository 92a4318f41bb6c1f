import { housingMessageSchema } from "@foyer/contract/hubEntries";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useSendHousingMessage } from "../../services/hubEntries";

export function HousingContactButton({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [isOpen, setIsOpen] = useState(false);
  const sendMessage = useSendHousingMessage();
  const form = useSchemaForm({
    schema: housingMessageSchema,
    defaultValues: { message: "" },
    onSubmit: (body) => sendMessage.mutateAsync({ params: { id: entryId }, body }),
    onSuccess: () => {
      setIsOpen(false);
      showToast(t("hub.housing.sent"));
    },
  });
  return (
    <>
      <Button icon="mail" label={t("hub.housing.write")} onPress={() => setIsOpen(true)} />
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("hub.housing.write")}
        submitLabel={t("hub.send")}
      >
        <TextField
          form={form}
          name="message"
          label={t("hub.housing.message")}
          hint={t("hub.housing.messageHint")}
          isMultiline
        />
      </FormSheet>
    </>
  );
}
