import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { FieldError } from "./FieldError";

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
