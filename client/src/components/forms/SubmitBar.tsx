import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useIsOnline } from "../../providers/connectivity";
import { Button } from "../buttons/Button";
import { Banner } from "../feedback/Banner";
import { OfflineNotice } from "../feedback/OfflineNotice";
import type { IconName } from "../graphics/Icon";
import { FieldError } from "./FieldError";
import type { SchemaForm } from "./useSchemaForm";

interface SubmitBarProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** Above the keyboard of a small phone, a banner would leave no room for the field. */
function SubmitError({ message }: { message: string }): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? (
    <FieldError message={message} />
  ) : (
    <Banner tone="danger" title={message} />
  );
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
      {form.submitError ? <SubmitError message={form.submitError} /> : null}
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
