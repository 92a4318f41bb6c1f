import { Platform } from "react-native";
import type { TextStyle } from "react-native";
import { FONT_FAMILIES, TEXT_STYLES } from "../theme/tokens";
import type { Palette } from "../theme/tokens";

/** Styles by node type, merged over the renderer's defaults. Text properties are inherited. */
export function createMarkdownStyles(
  colors: Palette,
  isCompact: boolean,
): Record<string, TextStyle> {
  const heading = { marginTop: 20, marginBottom: 2 };
  const minorHeading = { ...TEXT_STYLES.heading, ...heading };
  const code = {
    fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace",
    fontSize: 14,
    backgroundColor: colors.surfaceMuted,
    borderWidth: 0,
  };
  const codeBlock = { ...code, lineHeight: 20, borderRadius: 12, padding: 12, marginVertical: 8 };
  const listMarker = {
    color: colors.accent,
    fontFamily: FONT_FAMILIES.semibold,
    marginLeft: 4,
    marginRight: 10,
  };
  const cell = { fontSize: 14, lineHeight: 20, paddingHorizontal: 10, paddingVertical: 8 };

  return {
    body: {
      ...TEXT_STYLES.body,
      ...(!isCompact && { fontSize: 17, lineHeight: 27 }),
      color: colors.text,
    },
    textgroup: { flexShrink: 1 },
    paragraph: { marginTop: isCompact ? 4 : 8, marginBottom: isCompact ? 4 : 8 },
    heading1: { ...TEXT_STYLES.headline, ...heading, fontSize: 24, lineHeight: 30 },
    heading2: { ...TEXT_STYLES.headline, ...heading },
    heading3: { ...minorHeading, fontSize: 19, lineHeight: 26 },
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
    em: { fontFamily: FONT_FAMILIES.italic, fontStyle: "normal" },
    link: { color: colors.accent },
    blocklink: { borderBottomWidth: 0 },
    hr: { backgroundColor: colors.border, marginVertical: 16 },
    blockquote: {
      backgroundColor: colors.accentSoft,
      borderColor: colors.accent,
      borderRadius: 4,
      marginLeft: 0,
      marginVertical: 8,
      paddingHorizontal: 14,
      paddingVertical: 4,
    },
    bullet_list: { marginVertical: 4 },
    ordered_list: { marginVertical: 4 },
    list_item: { marginVertical: 3 },
    bullet_list_icon: listMarker,
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    table: {
      flex: 1,
      backgroundColor: colors.surface,
      borderWidth: 0,
      borderRadius: 12,
      overflow: "hidden",
    },
    thead: { backgroundColor: colors.surfaceMuted },
    tr: { borderColor: colors.border, borderBottomWidth: 0, borderTopWidth: 1, marginTop: -1 },
    th: { ...cell, fontFamily: FONT_FAMILIES.semibold },
    td: cell,
  };
}
