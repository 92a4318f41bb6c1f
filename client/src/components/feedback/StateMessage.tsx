import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-b-xl rounded-t-[36px] bg-accent-soft">
        <Icon name={icon} size={34} tone="accent" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-36 max-w-full" />}
    </View>
  );
}
