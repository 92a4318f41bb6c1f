import { useContext } from "react";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import type { ScrollViewProps } from "react-native";
import { BottomPaddingContext } from "../../components/layout/bottomPadding";
import { CONTENT_GAP, PAGE_MARGIN } from "../../components/theme/tokens";
import { MiniPlayer } from "./MiniPlayer";

/** Scrolling content with the mini-player under it, for a `Screen` that does not scroll itself. */
export function PlayerScrollView(props: ScrollViewProps): ReactElement {
  const paddingBottom = useContext(BottomPaddingContext);
  return (
    <>
      <ScrollView
        {...props}
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          gap: CONTENT_GAP,
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom,
        }}
      />
      <MiniPlayer hasBottomInset />
    </>
  );
}
