import { SIGN_IN_CODE_LENGTH } from "@foyer/contract/auth";
import type { StackScreenProps } from "@react-navigation/stack";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { CodeInput } from "../../components/controls/CodeInput";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import type { SignInParams } from "../../routes/navigation";
import { signIn } from "../../services/auth";
import { getErrorMessage, hasErrorCode } from "../../services/requestError";
import { useApiMutation } from "../../services/routeHooks";
import { AuthHeading } from "./AuthHeading";
import { ResendCodeButton } from "./ResendCodeButton";

export function SignInCodeScreen({
  route,
}: StackScreenProps<SignInParams, "SignInCode">): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const verification = useApiMutation(signIn, {
    onError: (error) => {
      if (hasErrorCode(error, "code_incorrect", "code_expired")) setCode("");
    },
  });

  function submitCode(completeCode: string): void {
    if (!verification.isPending) verification.mutate({ email, code: completeCode });
  }

  function clearCode(): void {
    setCode("");
    verification.reset();
  }

  return (
    <Screen>
      <View className="gap-4">
        <AuthHeading title={t("auth.checkInbox")}>
          <Text tone="muted">{t("auth.codeSentTo")}</Text>
          <Text variant="label">{email}</Text>
        </AuthHeading>
        <CodeInput
          label={t("auth.code")}
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          onChange={setCode}
          onComplete={submitCode}
          error={verification.error && getErrorMessage(verification.error)}
        />
        <Button
          label={t("auth.signIn")}
          isLoading={verification.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton email={email} onSent={clearCode} />
      </View>
    </Screen>
  );
}
