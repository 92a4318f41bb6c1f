import { MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from "@foyer/contract/posts";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { TextField } from "../../components/forms/TextField";
import type { SchemaForm } from "../../components/forms/useSchemaForm";
import type { PostInput } from "../../services/posts";

export function PollFields({ form }: { form: SchemaForm<PostInput> }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "pollOptions" });
  return (
    <>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          form={form}
          name={`pollOptions.${index}.label`}
          label={t("feed.composer.option", { position: index + 1 })}
          trailing={
            fields.length > MIN_POLL_OPTIONS && (
              <IconButton
                icon="close"
                tone="muted"
                label={t("feed.composer.removeOption", { position: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_POLL_OPTIONS && (
        <Button
          label={t("feed.composer.addOption")}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append({ label: "" })}
        />
      )}
      <DateTimeField form={form} name="pollClosesAt" label={t("feed.composer.closesAt")} />
    </>
  );
}
