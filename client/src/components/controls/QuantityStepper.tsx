import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";

interface QuantityStepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min = 1,
  max,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between rounded-full bg-accent-soft">
      <IconButton
        icon="remove"
        tone="accent"
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="label" accessibilityLiveRegion="polite" className="min-w-5 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="accent"
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
