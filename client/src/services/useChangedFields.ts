import { useState } from "react";

/**
 * Returns the function that selects the fields of `values` that differ from `original`. An update
 * that sends only those keeps what a colleague has changed in the others meanwhile.
 */
export function useChangedFields(
  original: Record<string, unknown> = {},
): <Values extends object>(values: Values) => Partial<Values> {
  // Kept across attempts: one that lost its response may have been applied, so a revert is sent too.
  const [changedNames] = useState(() => new Set<string>());
  return (values) => {
    const entries = Object.entries(values);
    for (const [name, value] of entries) {
      if (JSON.stringify(value) !== JSON.stringify(original[name])) changedNames.add(name);
    }
    const changedEntries = entries.filter(([name]) => changedNames.has(name));
    return Object.fromEntries(changedEntries) as Partial<typeof values>;
  };
}
