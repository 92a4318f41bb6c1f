import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { useAdapters } from "../../adapters/useAdapters";

function BrightScreenEffect(): null {
  const { maximizeBrightness, useKeepAwake } = useAdapters();
  useKeepAwake();
  useEffect(() => maximizeBrightness(), [maximizeBrightness]);
  return null;
}

/** Keeps the display awake and at full brightness while mounted on the focused screen. */
export function BrightScreen(): ReactElement | null {
  return useIsFocused() ? <BrightScreenEffect /> : null;
}
