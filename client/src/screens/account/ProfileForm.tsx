import { profileSchema } from "@foyer/contract/profile";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "../../components/forms/FormScreen";
import { ImageField } from "../../components/forms/ImageField";
import { IntegerField } from "../../components/forms/IntegerField";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import type { ScreenProps } from "../../components/layout/Screen";
import { useCurrentUser } from "../../providers/session";
import { useUpdateProfile } from "../../services/profile";

interface ProfileFormProps extends Pick<ScreenProps, "title" | "header" | "children"> {
  submitLabel: string;
  hasPhotoField?: boolean;
  /** Shown under the fields. */
  secondaryAction?: ReactElement;
  onSaved?: () => void;
}

export function ProfileForm({
  hasPhotoField,
  secondaryAction,
  onSaved,
  children,
  ...screenProps
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, programme, year, photoUrl } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName, programme, year: year ?? undefined },
    onSubmit: (body) => updateProfile.mutateAsync({ body }),
    onSuccess: onSaved,
  });

  return (
    <FormScreen form={form} {...screenProps}>
      {children}
      {hasPhotoField && (
        <ImageField
          form={form}
          name="photoFileId"
          label={t("auth.photo")}
          hint={t("auth.photoHint")}
          shape="round"
          initialUrl={photoUrl}
        />
      )}
      <TextField
        form={form}
        name="displayName"
        label={t("auth.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="programme"
        label={t("auth.programme")}
        placeholder={t("auth.programmeExample")}
      />
      <IntegerField form={form} name="year" label={t("auth.year")} hint={t("auth.yearHint")} />
      {secondaryAction}
    </FormScreen>
  );
}
