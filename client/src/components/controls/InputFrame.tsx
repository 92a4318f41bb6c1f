import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  className?: string;
  children: ReactNode;
}

function getBorderClassName({ isFocused, hasError }: Omit<InputFrameProps, "children">): string {
  if (hasError) return "border-2 border-danger";
  // The padding makes up for the thinner border, so focusing moves nothing.
  return isFocused ? "border-2 border-accent" : "border border-border p-px";
}

/** The outlined box that every kind of input is drawn in. */
export function InputFrame({ className = "", children, ...state }: InputFrameProps): ReactElement {
  return (
    <View
      className={`min-h-[52px] flex-row items-center rounded-control bg-surface ${getBorderClassName(state)} ${className}`}
    >
      {children}
    </View>
  );
}
