import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

interface PickerButtonProps {
  label: string;
  /** The chosen value as the user reads it. */
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Fills an `InputFrame` and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${valueText ?? placeholder}`}
      className="min-h-12 flex-1 flex-row items-center gap-1 px-3 py-2"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Text tone={valueText ? "default" : "muted"} className="flex-1">
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={20} tone="muted" />
    </Touchable>
  );
}
