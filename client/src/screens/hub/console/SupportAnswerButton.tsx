import { supportAnswerSchema } from "@foyer/contract/supportRequests";
import type { SupportRequest } from "@foyer/contract/supportRequests";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FormSheet } from "../../../components/forms/FormSheet";
import { TextField } from "../../../components/forms/TextField";
import { useSchemaForm } from "../../../components/forms/useSchemaForm";
import { useOverlays } from "../../../components/overlays/useOverlays";
import { useUpdateSupportRequest } from "../../../services/supportRequests";

export function SupportAnswerButton({ request }: { request: SupportRequest }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [isOpen, setIsOpen] = useState(false);
  const updateRequest = useUpdateSupportRequest();
  const defaultValues = { answer: request.answer ?? "" };
  const form = useSchemaForm({
    schema: supportAnswerSchema,
    defaultValues,
    onSubmit: (body) =>
      updateRequest.mutateAsync({
        params: { id: request.id },
        body: { ...body, status: "answered" },
      }),
    onSuccess: () => {
      setIsOpen(false);
      showToast(t("hub.console.answerSent"));
    },
  });

  function openSheet(): void {
    // Another board member may have answered since the form was mounted.
    form.reset(defaultValues);
    setIsOpen(true);
  }

  return (
    <>
      <Button
        icon="reply"
        label={t(request.answer === null ? "hub.console.answer" : "hub.console.editAnswer")}
        onPress={openSheet}
      />
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={request.topic}
        submitLabel={t("hub.send")}
      >
        <TextField form={form} name="answer" label={t("hub.console.answerField")} isMultiline />
      </FormSheet>
    </>
  );
}
