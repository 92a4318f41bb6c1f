import { ScrollView, Text, View } from "react-native";
import type { RenderFunction, RenderRules } from "react-native-markdown-display";
import { MarkdownImage } from "./MarkdownImage";

const MIN_COLUMN_WIDTH = 96;

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View
    key={node.key}
    accessible
    role="heading"
    aria-level={2}
    style={styles[`_VIEW_SAFE_${node.type}`]}
  >
    {children}
  </View>
);

export const MARKDOWN_RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),

  image: (node) => (
    <MarkdownImage key={node.key} url={node.attributes.src} caption={node.attributes.alt} />
  ),

  link: (node, children, _parents, styles, onLinkPress) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => onLinkPress?.(node.attributes.href)}
    >
      {children}
    </Text>
  ),

  // The default rule draws bullets in a numbered list that is nested in a bulleted one.
  list_item: (node, children, [list], styles, inheritedStyle) => (
    <View key={node.key} style={styles._VIEW_SAFE_list_item}>
      <Text style={[inheritedStyle, styles.bullet_list_icon]}>
        {list?.type === "ordered_list" ? `${(list.attributes.start ?? 1) + node.index}.` : "•"}
      </Text>
      <View className="flex-1">{children}</View>
    </View>
  ),

  table: (node, children, _parents, styles) => {
    const columnCount = node.children[0]?.children[0]?.children.length ?? 1;
    return (
      <ScrollView
        key={node.key}
        horizontal
        tabIndex={0}
        className="my-2"
        contentContainerStyle={{ width: columnCount * MIN_COLUMN_WIDTH, minWidth: "100%" }}
      >
        <View style={styles._VIEW_SAFE_table}>{children}</View>
      </ScrollView>
    );
  },
};
