/** Flattens react-hook-form's nested `errors` into one message per dotted path. */
export function flattenErrors(errors: object, pathPrefix = ""): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const [key, child] of Object.entries(errors)) {
    if (key === "message" && typeof child === "string") {
      messages[pathPrefix.replace(/(\.root)?\.$/, "")] = child;
    } else if (key !== "ref" && typeof child === "object" && child !== null) {
      Object.assign(messages, flattenErrors(child, `${pathPrefix}${key}.`));
    }
  }
  return messages;
}

/** Returns the mounted field that shows the errors of `path`: the field itself or an ancestor. */
export function findFieldName(fieldNames: Set<string>, path: string): string | undefined {
  if (fieldNames.has(path)) return path;
  return [...fieldNames].find((name) => path.startsWith(`${name}.`));
}
