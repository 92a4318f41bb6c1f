import { useState } from "react";

/** react-hook-form clones object values, so they are compared by content. JSON would lose `NaN`. */
function serializeValue(value: unknown): string | undefined {
  return Number.isNaN(value) ? "NaN" : JSON.stringify(value);
}

/**
 * Keeps what the user entered for as long as the field holds the value parsed from it. After a
 * reset or `setValue` from elsewhere, the draft is undefined and the field shows its new `value`.
 */
export function useDraft<Draft>(
  value: unknown,
): [Draft | undefined, (draft: Draft, parsedValue: unknown) => void] {
  const [entry, setEntry] = useState<{ draft: Draft; valueKey: string | undefined }>();
  return [
    entry && entry.valueKey === serializeValue(value) ? entry.draft : undefined,
    (draft, parsedValue) => setEntry({ draft, valueKey: serializeValue(parsedValue) }),
  ];
}
