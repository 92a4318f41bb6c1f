import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCloseSavedForm } from "../../components/forms/useCloseSavedForm";
import { ProfileForm } from "./ProfileForm";

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileForm
      title={t("account.profile")}
      submitLabel={t("common.save")}
      hasPhotoField
      onSaved={useCloseSavedForm()}
    />
  );
}
