import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { RemoteImage } from "./RemoteImage";
import { SeededGradient } from "./SeededGradient";

interface CoverProps {
  url?: string | null;
  seed: string;
  className: string;
  label?: string;
  contentFit?: "cover" | "contain";
  icon?: IconName;
  children?: ReactNode;
}

export function Cover({
  url,
  seed,
  className,
  label,
  contentFit,
  icon,
  children,
}: CoverProps): ReactElement {
  const fallback = (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <SeededGradient seed={seed} />
      {icon && <Icon name={icon} size={32} tone="light" />}
    </View>
  );
  return (
    <View
      className={`overflow-hidden ${contentFit === "contain" ? "" : "bg-surface-muted"} ${className}`}
    >
      {url ? (
        <RemoteImage url={url} label={label} contentFit={contentFit} fallback={fallback} />
      ) : (
        fallback
      )}
      {children}
    </View>
  );
}
