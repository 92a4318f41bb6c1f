import type { ReactElement } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Text } from "../text/Text";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-xl bg-surface-muted px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            className="min-h-11 grow py-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-1.5 py-1 ${isSelected ? "bg-surface" : "bg-transparent"}`}
            >
              <Text variant="captionStrong" tone={isSelected ? "default" : "muted"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
