import { useLayoutEffect, useRef } from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ViewProps } from "react-native";

/** Drops a layout event that arrives after its row is removed, on which FlashList would throw. */
export function ListCell({
  onLayout,
  index: _index,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
