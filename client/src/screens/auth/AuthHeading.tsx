import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Logo } from "../../components/graphics/Logo";
import { Text } from "../../components/text/Text";

interface AuthHeadingProps {
  title: string;
  children: ReactNode;
}

export function AuthHeading({ title, children }: AuthHeadingProps): ReactElement {
  return (
    <View className="gap-4">
      <Logo />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View>{children}</View>
    </View>
  );
}
