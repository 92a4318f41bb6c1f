export interface TextSegment {
  text: string;
  url?: string;
}

/** A link keeps balanced parentheses and ends before trailing punctuation. */
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()"]|\([^\s<>()"]*\))*(?:[^\s<>()".,;:!?'’»…\]]|\([^\s<>()"]*\)))/i;

/** Splits `text` into plain segments and `http(s)` links, in order and without loss. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => {
      if (index % 2 === 0) return { text: part };
      return { text: part, url: /^www\./i.test(part) ? `https://${part}` : part };
    })
    .filter((segment) => segment.text !== "");
}
