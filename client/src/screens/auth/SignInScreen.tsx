import { requestCodeSchema } from "@foyer/contract/auth";
import type { StackScreenProps } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { SubmitBar } from "../../components/forms/SubmitBar";
import { TextField } from "../../components/forms/TextField";
import { useSchemaForm } from "../../components/forms/useSchemaForm";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import type { SignInParams } from "../../routes/navigation";
import { requestSignInCode } from "../../services/auth";
import { useSchoolQuery } from "../../services/school";
import { AuthHeading } from "./AuthHeading";
import { useLegalLinks } from "./useLegalLinks";

export function SignInScreen({
  navigation,
}: StackScreenProps<SignInParams, "SignIn">): ReactElement {
  const { t } = useTranslation();
  const { data: school } = useSchoolQuery();
  const legalLinks = useLegalLinks(school);
  const domain = school?.emailDomains[0];
  const form = useSchemaForm({
    schema: requestCodeSchema,
    defaultValues: { email: "" },
    onSubmit: requestSignInCode,
    onSuccess: ({ email }) => navigation.navigate("SignInCode", { email }),
    isGuarded: false,
  });

  return (
    <Screen header="none">
      <View className="grow gap-4 pt-14">
        <AuthHeading title={t("auth.welcome")}>
          <Text tone="muted">{t("auth.introduction")}</Text>
        </AuthHeading>
        <TextField
          form={form}
          name="email"
          label={t("auth.email")}
          placeholder={domain && t("auth.emailExample", { domain })}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <SubmitBar form={form} label={t("auth.sendCode")} />
      </View>
      <Text variant="captionStrong" tone="muted" className="text-center">
        {school?.name}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {legalLinks.map(({ label, onPress }) => (
          <Button key={label} variant="text" size="small" label={label} onPress={onPress} />
        ))}
      </View>
    </Screen>
  );
}
