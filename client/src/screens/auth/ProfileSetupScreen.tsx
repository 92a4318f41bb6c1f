import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Text } from "../../components/text/Text";
import { signOut } from "../../services/auth";
import { ProfileForm } from "../account/ProfileForm";
import { AuthHeading } from "./AuthHeading";

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileForm
      header="none"
      submitLabel={t("auth.continue")}
      secondaryAction={<Button variant="text" label={t("auth.signOut")} onPress={signOut} />}
    >
      <View className="pt-[52px]">
        <AuthHeading title={t("auth.setUpProfile")}>
          <Text tone="muted">{t("auth.profileIntroduction")}</Text>
        </AuthHeading>
      </View>
    </ProfileForm>
  );
}
