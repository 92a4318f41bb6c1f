import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { Text } from "../text/Text";

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2 pt-1">
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        tone="muted"
        className="shrink uppercase"
      >
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" className="-my-3 -mr-3" />}
    </View>
  );
}
