import { formatCoordinates, parseCoordinates } from "@foyer/contract/coordinates";
import type { Coordinates } from "@foyer/contract/coordinates";
import { formatErrorMessage } from "@foyer/contract/errors/table";
import type { HubEntry, HubSection } from "@foyer/contract/hubEntries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormDeleteButton } from "../../../components/forms/FormDeleteButton";
import { FormScreen } from "../../../components/forms/FormScreen";
import { ImageField } from "../../../components/forms/ImageField";
import { MoneyField } from "../../../components/forms/MoneyField";
import { ParsedField } from "../../../components/forms/ParsedField";
import type { ParseResult } from "../../../components/forms/ParsedField";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { useCloseSavedForm } from "../../../components/forms/useCloseSavedForm";
import { useSchemaForm } from "../../../components/forms/useSchemaForm";
import { useDeleteHubEntry, useSaveHubEntry } from "../../../services/hubEntries";
import {
  hubEntryFormSchema,
  toHubEntryFormValues,
  toHubEntryInput,
} from "../../../services/hubEntryForm";
import { getLanguage } from "../../../translations/i18n";

function parseCoordinatesText(text: string): ParseResult<Coordinates> {
  const result = parseCoordinates(text);
  if ("coordinates" in result) return { value: result.coordinates };
  return { error: formatErrorMessage(result.errorCode, getLanguage()) };
}

export function HubEntryForm({
  section,
  entry,
}: {
  section: HubSection;
  entry?: HubEntry;
}): ReactElement {
  const { t } = useTranslation();
  const saveEntry = useSaveHubEntry(entry);
  const deleteEntry = useDeleteHubEntry();
  const isHousing = section === "housing";
  const form = useSchemaForm({
    schema: hubEntryFormSchema,
    defaultValues: entry
      ? toHubEntryFormValues(entry)
      : {
          section,
          title: "",
          body: "",
          contact: null,
          rent: null,
          coordinates: null,
          featured: false,
        },
    onSubmit: (values) => saveEntry.mutateAsync(toHubEntryInput(values)),
    onSuccess: useCloseSavedForm(),
  });

  return (
    <FormScreen
      form={form}
      title={t(entry ? `hub.entryTypes.${section}` : `hub.console.create.${section}`)}
      submitLabel={t("common.save")}
    >
      <TextField form={form} name="title" label={t("hub.console.title")} />
      <TextField form={form} name="body" label={t("hub.console.body")} isMultiline />
      {section === "place" && (
        <ParsedField
          form={form}
          name="coordinates"
          label={t("hub.console.coordinates")}
          hint={t("hub.console.coordinatesHint")}
          placeholder="45.78, 4.87"
          keyboardType="numbers-and-punctuation"
          parseText={parseCoordinatesText}
          formatValue={formatCoordinates}
        />
      )}
      {isHousing && <MoneyField form={form} name="rent" label={t("hub.console.rent")} />}
      <TextField
        form={form}
        name="contact"
        label={t(isHousing ? "hub.console.contactEmail" : "hub.contact")}
        hint={t(isHousing ? "hub.console.contactEmailHint" : "hub.console.contactHint")}
        keyboardType={isHousing ? "email-address" : "default"}
        autoCapitalize="none"
        autoCorrect={false}
        isNullable
      />
      <ImageField
        form={form}
        name="coverFileId"
        label={t("hub.console.cover")}
        initialUrl={entry?.coverUrl}
        shape="wide"
      />
      <SwitchField
        form={form}
        name="featured"
        label={t("hub.featured")}
        hint={t("hub.console.featuredHint")}
      />
      {entry && (
        <FormDeleteButton
          form={form}
          label={t("common.delete")}
          confirmTitle={t("hub.console.deleteTitle", { title: entry.title })}
          confirmMessage={t("hub.console.deleteMessage")}
          onDelete={() => deleteEntry.mutateAsync({ params: { id: entry.id } })}
        />
      )}
    </FormScreen>
  );
}
