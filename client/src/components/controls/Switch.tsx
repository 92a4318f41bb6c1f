import type { ReactElement } from "react";
import { Switch as NativeSwitch, View } from "react-native";
import { useAsyncAction } from "../buttons/useAsyncAction";
import { useTheme } from "../theme/useTheme";

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const { runAction } = useAsyncAction(onChange);
  // react-native-web takes the colour of a checked thumb from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <View className="min-h-11 justify-center px-1.5">
      <NativeSwitch
        // On a phone, Switch, ActivityIndicator and Slider ignore `aria-*` props.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        hitSlop={12}
        trackColor={{ false: colors.textMuted, true: colors.accent }}
        onValueChange={runAction}
        {...thumbColors}
      />
    </View>
  );
}
