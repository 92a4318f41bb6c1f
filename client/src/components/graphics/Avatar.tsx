import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { RemoteImage } from "./RemoteImage";

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

export function Avatar({ name, url, size = 40 }: AvatarProps): ReactElement {
  const [firstCharacter = "?"] = name.trim();
  const initial = (
    <Text
      variant="headline"
      tone="onAccent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
    >
      {firstCharacter.toUpperCase()}
    </Text>
  );
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      {url ? <RemoteImage url={url} fallback={initial} /> : initial}
    </View>
  );
}
