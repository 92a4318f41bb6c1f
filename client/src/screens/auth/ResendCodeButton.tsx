import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { requestSignInCode } from "../../services/auth";
import { getServerTime, useServerTime } from "../../services/serverClock";

const RESEND_DELAY_SECONDS = 45;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const { showToast } = useOverlays();
  const [sentAt, setSentAt] = useState(getServerTime);
  const elapsedSeconds = Math.max(0, Math.floor((useServerTime() - sentAt) / 1000));

  async function resendCode(): Promise<void> {
    await requestSignInCode({ email });
    setSentAt(getServerTime());
    showToast(t("auth.codeResent"));
    onSent();
  }

  if (elapsedSeconds >= RESEND_DELAY_SECONDS) {
    return <Button variant="text" label={t("auth.resend")} onPress={resendCode} />;
  }
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t("auth.resendIn", { countdown: formatCountdown(RESEND_DELAY_SECONDS - elapsedSeconds) })}
    </Text>
  );
}
