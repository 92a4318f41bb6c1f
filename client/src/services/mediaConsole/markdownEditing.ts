const INLINE_MARKERS = { bold: "**", italic: "*" };
const LINE_PREFIXES = { heading: "## ", list: "- ", quote: "> " };
const SIGNED_URL_PATTERN = /\]\((https?:[^\s()]+&signature=[\w-]+)/g;
const IMAGE_ALIAS_PATTERN = /\]\(image-([1-9]\d*)(?=[\s)])/g;

export type MarkdownStyle = keyof typeof INLINE_MARKERS | keyof typeof LINE_PREFIXES;

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

function wrapSelection({ text, selection }: EditorState, marker: string): EditorState {
  // Markdown ignores a marker that has a space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const innerText = selectedText.trim();
  const start = selection.start + selectedText.indexOf(innerText);
  const end = start + innerText.length;
  return {
    text: text.slice(0, start) + marker + innerText + marker + text.slice(end),
    selection: { start: start + marker.length, end: end + marker.length },
  };
}

function joinAtCursor(before: string, after: string): EditorState {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

function findLineEnd(text: string, offset: number): number {
  return `${text}\n`.indexOf("\n", offset);
}

function toggleLinePrefix({ text, selection }: EditorState, prefix: string): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf("\n") + 1;
  const end = findLineEnd(text, selection.end);
  const lines = text.slice(start, end).split("\n");
  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const changedLines = lines.map((line) => (hasPrefix ? line.slice(prefix.length) : prefix + line));
  return joinAtCursor(text.slice(0, start) + changedLines.join("\n"), text.slice(end));
}

export function applyMarkdownStyle(state: EditorState, style: MarkdownStyle): EditorState {
  return style === "bold" || style === "italic"
    ? wrapSelection(state, INLINE_MARKERS[style])
    : toggleLinePrefix(state, LINE_PREFIXES[style]);
}

/** Inserts the alias of image `imageNumber` after the cursor's line, as a paragraph of its own. */
export function insertImageAlias(
  { text, selection }: EditorState,
  imageNumber: number,
): EditorState {
  const offset = findLineEnd(text, selection.end);
  const before = `${text.slice(0, offset).trimEnd()}\n\n![](image-${imageNumber})\n\n`;
  return joinAtCursor(before.trimStart(), text.slice(offset).trimStart());
}

export function listSignedUrls(markdown: string): string[] {
  return [...new Set(Array.from(markdown.matchAll(SIGNED_URL_PATTERN), ([, url = ""]) => url))];
}

/** Shortens each of `imageUrls` to `image-1`, `image-2`, … for the editor. */
export function collapseImageUrls(markdown: string, imageUrls: string[]): string {
  return markdown.replace(SIGNED_URL_PATTERN, (match, url: string) =>
    imageUrls.includes(url) ? `](image-${imageUrls.indexOf(url) + 1}` : match,
  );
}

export function expandImageAliases(text: string, imageUrls: string[]): string {
  return text.replace(IMAGE_ALIAS_PATTERN, (match, imageNumber: string) => {
    const url = imageUrls[Number(imageNumber) - 1];
    return url ? `](${url}` : match;
  });
}
