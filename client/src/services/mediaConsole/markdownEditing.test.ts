import { describe, expect, it } from "vitest";
import {
  applyMarkdownStyle,
  collapseImageUrls,
  expandImageAliases,
  insertImageAlias,
  listSignedUrls,
} from "./markdownEditing";

/** `«` and `»` delimit the selection. */
function parseState(markedText: string) {
  const selection = { start: markedText.indexOf("«"), end: markedText.indexOf("»") - 1 };
  return { text: markedText.replace(/[«»]/g, ""), selection };
}

describe("applyMarkdownStyle", () => {
  it.each([
    ["bold", "a «word »here", "a **«word»** here"],
    ["italic", "a «»", "a *«»*"],
    ["heading", "one\ntw«»o\nthree", "one\n## two«»\nthree"],
    ["list", "o«ne\ntw»o", "- one\n- two«»"],
    ["quote", "> one«»", "one«»"],
  ] as const)("applies %s to %j", (style, before, expected) => {
    expect(applyMarkdownStyle(parseState(before), style)).toEqual(parseState(expected));
  });
});

describe("image aliases", () => {
  it("inserts an alias as a paragraph and keeps the selected text", () => {
    expect(insertImageAlias(parseState("«On»e.\nTwo."), 2)).toEqual(
      parseState("One.\n\n![](image-2)\n\n«»Two."),
    );
  });

  it("round-trips signed URLs and leaves other targets unchanged", () => {
    const url = "https://example.org/files/a/full?expires=1&signature=a-b";
    const otherImages = "![](https://example.org/a.png) ![](image-7)";
    const markdown = `![A](${url}) ![B](${url} "Title") ${otherImages}`;
    const text = collapseImageUrls(markdown, listSignedUrls(markdown));
    expect(text).toBe(`![A](image-1) ![B](image-1 "Title") ${otherImages}`);
    expect(expandImageAliases(text, [url])).toBe(markdown);
  });
});
