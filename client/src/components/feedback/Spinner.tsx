import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { Tone } from "../theme/tokens";
import { useToneColor } from "../theme/useTheme";

interface SpinnerProps {
  tone?: Tone;
  size?: "small" | "large";
}

export function Spinner({ tone = "accent", size = "small" }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t("common.loading")}
      size={size}
      color={useToneColor(tone)}
    />
  );
}
