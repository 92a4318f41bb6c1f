import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "../../components/overlays/useOverlays";
import type { ScreenProps } from "../../routes/navigation";
import { ProfileForm } from "./ProfileForm";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();

  function handleSaved(): void {
    showToast(t("common.saved"));
    navigation.goBack();
  }

  return (
    <ProfileForm
      title={t("account.profile")}
      submitLabel={t("common.save")}
      hasPhotoField
      onSaved={handleSaved}
    />
  );
}
