import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../providers/connectivity";
import { Button } from "../buttons/Button";
import { Banner } from "../feedback/Banner";
import { OfflineNotice } from "../feedback/OfflineNotice";
import type { IconName } from "../graphics/Icon";
import type { SchemaForm } from "./useSchemaForm";

interface SubmitBarProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function SubmitBar<Values extends FieldValues>({
  form,
  label,
  icon,
  isDestructive,
  isDisabled,
}: SubmitBarProps<Values>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {form.submitError ? <Banner tone="danger" title={form.submitError} /> : null}
      <OfflineNotice />
      <Button
        label={form.isUploading ? t("common.form.uploading") : label}
        icon={icon}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isSubmitting}
        isDisabled={isDisabled || !isOnline || form.isUploading}
        onPress={form.submitForm}
      />
    </>
  );
}
