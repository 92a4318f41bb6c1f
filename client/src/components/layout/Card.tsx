import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";

interface CardProps {
  onPress?: () => unknown;
  onLongPress?: () => void;
  label?: string;
  isPadded?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  onLongPress,
  label,
  isPadded = true,
  className = "",
  children,
}: CardProps): ReactElement {
  const cardClassName = `overflow-hidden rounded-card bg-surface ${isPadded ? "p-3.5" : ""} ${className}`;
  if (!onPress && !onLongPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Touchable
      aria-label={label}
      className={cardClassName}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
    >
      {children}
    </Touchable>
  );
}
