import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";

const LEADING_ICONS = { back: "arrow-back", close: "close", collapse: "expand-more" } as const;

export interface ScreenHeaderProps {
  title?: string;
  header?: keyof typeof LEADING_ICONS | "large" | "none";
  /** Replaces the title's text, for example with a button. */
  titleContent?: ReactNode;
  onBack?: () => unknown;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  header = "back",
  titleContent,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  // Undefined on the screens that are drawn outside the navigator.
  const navigation = useContext(NavigationContext);
  if (header === "none") return null;

  const isLarge = header === "large";
  const heading = title ? (
    <Text
      role="heading"
      variant={isLarge ? "title" : "heading"}
      numberOfLines={2}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </Text>
  ) : null;
  return (
    <View
      className={`flex-row items-center pr-1.5 ${isLarge ? "min-h-[68px] pb-2 pl-4 pt-4" : "min-h-14 pl-1.5 pt-1"}`}
    >
      {header !== "large" && (
        <IconButton
          icon={LEADING_ICONS[header]}
          label={t(header === "back" ? "common.back" : "common.close")}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <View className="flex-1 pr-1">{titleContent ?? heading}</View>
      {actions}
    </View>
  );
}
