import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "../theme/ThemeScope";
import { CONTENT_GAP, PAGE_MARGIN } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { BottomPaddingContext } from "./bottomPadding";
import { ScreenHeader } from "./ScreenHeader";
import type { ScreenHeaderProps } from "./ScreenHeader";
import { useRefreshControl } from "./useRefreshControl";

const FLOATING_BUTTON_CLEARANCE = 72;
/** Space kept under the focused input, for its error message. */
const INPUT_CLEARANCE = 48;

export interface ScreenProps extends ScreenHeaderProps {
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** When false, `children` fill the screen with no margin and do their own scrolling. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  isDark?: boolean;
  children?: ReactNode;
}

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function Screen({
  footer,
  floatingButton,
  isScrollable = true,
  onRefresh,
  isDark,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bottomMargin = PAGE_MARGIN + (footer ? 0 : bottomInset);
  const bottomPadding = bottomMargin + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  return (
    <ThemeScope scheme={isDark ? "dark" : scheme}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {isDark && <LightStatusBar />}
        <ScreenHeader {...headerProps} />
        <View className="flex-1">
          {isScrollable ? (
            <KeyboardAwareScrollView
              tabIndex={0}
              bottomOffset={INPUT_CLEARANCE + (footer ? footerHeight - bottomInset : 0)}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={{
                flexGrow: 1,
                gap: CONTENT_GAP,
                paddingHorizontal: PAGE_MARGIN,
                paddingBottom: bottomPadding,
              }}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <BottomPaddingContext value={bottomPadding}>{children}</BottomPaddingContext>
          )}
          {floatingButton ? (
            <View className="absolute right-4" style={{ bottom: bottomMargin }}>
              {floatingButton}
            </View>
          ) : null}
        </View>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              className="gap-2 bg-surface px-4 pt-3"
              style={{ paddingBottom: CONTENT_GAP + bottomInset }}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ThemeScope>
  );
}
