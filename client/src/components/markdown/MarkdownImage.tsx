import { useState } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import { RemoteImage } from "../graphics/RemoteImage";
import { Text } from "../text/Text";

const DEFAULT_ASPECT_RATIO = 16 / 9;

export function MarkdownImage({ url, caption }: { url: string; caption: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <View className="my-1 w-full gap-1.5">
      <View
        className="w-full items-center justify-center overflow-hidden rounded-xl bg-surface-muted"
        style={{ aspectRatio }}
      >
        <RemoteImage
          url={url}
          fallback={<Icon name="image" size={32} tone="muted" />}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </View>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
