import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAdapters } from "../../adapters/useAdapters";

/** Lets the device rotate to landscape while `isEnabled` and the screen is in front. */
export function useRotation(isEnabled: boolean): void {
  const { setRotationEnabled } = useAdapters();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) return;
    void setRotationEnabled?.(true);
    return () => void setRotationEnabled?.(false);
  }, [isActive, setRotationEnabled]);
}
