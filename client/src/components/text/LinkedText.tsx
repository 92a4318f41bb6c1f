import type { ReactElement } from "react";
import { splitLinks } from "./splitLinks";
import { Text } from "./Text";
import type { TextProps } from "./Text";
import { useOpenLink } from "./useOpenLink";

export function LinkedText({ text, ...props }: TextProps & { text: string }): ReactElement {
  const openLink = useOpenLink();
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
            onPress={() => openLink(url)}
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
