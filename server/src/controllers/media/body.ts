import type { AppContext } from "../../context.ts";
import { signFilePath } from "../files/urls.ts";

const WORDS_PER_MINUTE = 220;
const REFERENCE_PREFIX = "foyer-file:";
const FILE_PATH_SOURCE = String.raw`(/files/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/[a-z]+(?:\.\w+)?)`;
const SIGNED_URL_PATTERN = new RegExp(
  String.raw`https?://[^\s()<>\[\]]{1,200}?${FILE_PATH_SOURCE}\?expires=\d+&signature=[\w-]+`,
  "g",
);
const REFERENCE_PATTERN = new RegExp(REFERENCE_PREFIX + FILE_PATH_SOURCE, "g");
const URL_PATTERN = new RegExp(String.raw`(?:https?:|${REFERENCE_PREFIX})[^\s)]+`, "g");
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’.-][\p{L}\p{N}]+)*/gu;

export interface ParsedBody {
  /** The text to store, in which each signed URL has become a file reference. */
  body: string | null;
  bodyWords: string;
  readingMinutes: number;
  fileIds: string[];
}

export function parseBody(markdown: string): ParsedBody {
  const body = markdown.replace(SIGNED_URL_PATTERN, `${REFERENCE_PREFIX}$1`);
  const fileIds = Array.from(body.matchAll(REFERENCE_PATTERN), ([, , fileId = ""]) => fileId);
  const words = body.replace(URL_PATTERN, " ").match(WORD_PATTERN) ?? [];
  return {
    body: body || null,
    bodyWords: [...new Set(words)].join(" "),
    readingMinutes: Math.max(1, Math.ceil(words.length / WORDS_PER_MINUTE)),
    fileIds: [...new Set(fileIds)],
  };
}

/** Replaces each file reference in a stored body with a fresh signed URL. */
export function signBodyReferences(context: AppContext, body: string): string {
  return body.replace(REFERENCE_PATTERN, (_match, path: string) => signFilePath(context, path));
}
