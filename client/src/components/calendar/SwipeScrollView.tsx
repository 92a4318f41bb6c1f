import { useContext } from "react";
import type { ComponentProps, ReactElement, Ref } from "react";
import { ScrollView, View } from "react-native";
import { BottomPaddingContext } from "../layout/bottomPadding";
import { useRefreshControl } from "../layout/useRefreshControl";
import { SwipeArea } from "./SwipeArea";

interface SwipeScrollViewProps extends ComponentProps<typeof SwipeArea> {
  ref: Ref<ScrollView>;
  onRefresh: () => Promise<unknown>;
}

/** The body of a screen that scrolls vertically and changes period on a horizontal swipe. */
export function SwipeScrollView({
  ref,
  onSwipe,
  onRefresh,
  children,
}: SwipeScrollViewProps): ReactElement {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <SwipeArea onSwipe={onSwipe}>
        <View className="grow gap-3 px-4" style={{ paddingBottom }}>
          {children}
        </View>
      </SwipeArea>
    </ScrollView>
  );
}
