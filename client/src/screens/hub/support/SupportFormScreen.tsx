import { supportRequestInputSchema } from "@foyer/contract/supportRequests";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback/Banner";
import { FormScreen } from "../../../components/forms/FormScreen";
import { TextField } from "../../../components/forms/TextField";
import { useSchemaForm } from "../../../components/forms/useSchemaForm";
import { useOverlays } from "../../../components/overlays/useOverlays";
import type { ScreenProps } from "../../../routes/navigation";
import { useNotificationOffer } from "../../../services/notifications";
import { useCreateSupportRequest } from "../../../services/supportRequests";

export function SupportFormScreen({ navigation }: ScreenProps<"SupportForm">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const offerNotifications = useNotificationOffer();
  const createRequest = useCreateSupportRequest();
  const form = useSchemaForm({
    schema: supportRequestInputSchema,
    defaultValues: { topic: "", message: "" },
    onSubmit: (body) => createRequest.mutateAsync({ body }),
    onSuccess: (request) => {
      navigation.replace("SupportRequest", { requestId: request.id });
      showToast(t("hub.support.sent"));
      void offerNotifications();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("hub.support.ask")}
      submitLabel={t("hub.send")}
      submitIcon="send"
    >
      <Banner icon="lock" title={t("hub.support.privacyHint")} />
      <TextField form={form} name="topic" label={t("hub.support.topic")} />
      <TextField form={form} name="message" label={t("hub.support.message")} isMultiline />
    </FormScreen>
  );
}
