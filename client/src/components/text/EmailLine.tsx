import type { ReactElement } from "react";
import { Text } from "./Text";

/** Truncated rather than wrapped, since the domain is the same for nearly everyone. */
export function EmailLine({ email }: { email: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {email}
    </Text>
  );
}
