import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { EnterTransition } from "./EnterTransition";

/** Hidden from screen readers: every overlay also has a visible button that closes it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <EnterTransition style={StyleSheet.absoluteFill} isFading>
      <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-black/50" onPress={onPress} />
    </EnterTransition>
  );
}
