import { carpoolInputSchema, carpoolKindSchema } from "@foyer/contract/carpools";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../components/forms/ChoiceField";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { FormScreen } from "../../../components/forms/FormScreen";
import { IntegerField } from "../../../components/forms/IntegerField";
import { TextField } from "../../../components/forms/TextField";
import { useSchemaForm } from "../../../components/forms/useSchemaForm";
import type { ScreenProps } from "../../../routes/navigation";
import { useCreateCarpool } from "../../../services/carpools";
import { useNotificationOffer } from "../../../services/notifications";

export function CarpoolFormScreen({ route, navigation }: ScreenProps<"CarpoolForm">): ReactElement {
  const { t } = useTranslation();
  const offerNotifications = useNotificationOffer();
  const createCarpool = useCreateCarpool();
  const form = useSchemaForm({
    schema: carpoolInputSchema,
    defaultValues: {
      kind: route.params?.kind === "request" ? "request" : "offer",
      from: "",
      to: "",
    },
    onSubmit: (body) => createCarpool.mutateAsync({ body }),
    onSuccess: (carpool) => {
      navigation.replace("Carpool", { carpoolId: carpool.id });
      void offerNotifications();
    },
  });
  const kind = useWatch({ control: form.control, name: "kind" }) ?? "offer";
  return (
    <FormScreen
      form={form}
      title={t("hub.carpools.create")}
      submitLabel={t("hub.carpools.publish")}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t("hub.carpools.kind")}
        options={carpoolKindSchema.options.map((value) => ({
          value,
          label: t(`hub.carpools.kindOptions.${value}`),
        }))}
      />
      <TextField form={form} name="from" label={t("hub.carpools.from")} />
      <TextField form={form} name="to" label={t("hub.carpools.to")} />
      <DateTimeField form={form} name="departAt" label={t("hub.carpools.departure")} />
      <IntegerField form={form} name="seats" label={t(`hub.carpools.seats.${kind}`)} />
    </FormScreen>
  );
}
