import { expect, test } from "vitest";
import { splitLinks } from "./splitLinks";

test.each([
  ["See https://example.org/a?b=1.", ["https://example.org/a?b=1"]],
  ["(www.example.org), then", ["https://www.example.org"]],
  ["https://example.org/Gala_(2027)!", ["https://example.org/Gala_(2027)"]],
  ["javascript:alert(1) and file:///etc", []],
])("finds the links of %j and keeps its text whole", (text, expectedUrls) => {
  const segments = splitLinks(text);
  expect(segments.flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join("")).toBe(text);
});
