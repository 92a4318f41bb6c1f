import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import { useOverlays } from "../overlays/useOverlays";
import { splitLinks } from "./splitLinks";
import { Text } from "./Text";
import type { TextProps } from "./Text";

export function LinkedText({ text, ...props }: TextProps & { text: string }): ReactElement {
  const { showError } = useOverlays();
  return (
    <Text {...props}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant={props.variant}
            tone="accent"
            className="underline"
            onPress={() => void openBrowserAsync(url).catch(showError)}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
