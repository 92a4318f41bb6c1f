import { memo } from "react";
import type { ReactElement } from "react";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { useOpenLink } from "../text/useOpenLink";
import { useTheme } from "../theme/useTheme";
import { MARKDOWN_RULES } from "./markdownRules";
import { createMarkdownStyles } from "./markdownStyles";

const parser = MarkdownIt({ html: false, linkify: true });

/** Memoised, because the renderer parses the text and remounts every node on each render. */
export const MarkdownView = memo(function MarkdownView({
  markdown,
  isCompact = false,
}: {
  markdown: string;
  isCompact?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <Markdown
      markdownit={parser}
      rules={MARKDOWN_RULES}
      style={createMarkdownStyles(colors, isCompact)}
      onLinkPress={(url) => {
        openLink(url);
        return false;
      }}
    >
      {markdown}
    </Markdown>
  );
});
