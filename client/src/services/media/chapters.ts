export interface Chapter {
  startSec: number;
  title: string;
}

const MIN_CHAPTER_COUNT = 2;
const MAX_CHAPTER_LINE_LENGTH = 200;

const TIMESTAMP = String.raw`[[(]?((?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d)[\])]?`;
const SEPARATOR = String.raw`[\s:.|·–—-]`;
const LEADING_TIMESTAMP_PATTERN = new RegExp(`^${TIMESTAMP}${SEPARATOR}+`);
const TRAILING_TIMESTAMP_PATTERN = new RegExp(String.raw`${SEPARATOR}*\s${TIMESTAMP}$`);

/** List, heading and quote markers, and emphasis. */
const MARKUP_PATTERN = /^\s*(?:[-+•>]|#+|\d+[.)])\s+|[*`]/g;

function parseChapterLine(line: string, pattern: RegExp): Chapter | null {
  if (line.length > MAX_CHAPTER_LINE_LENGTH) return null;
  const text = line.replace(MARKUP_PATTERN, "").trim();
  const timestamp = pattern.exec(text)?.[1];
  const title = text.replace(pattern, "");
  if (!timestamp || !title) return null;
  return {
    startSec: timestamp.split(":").reduce((total, part) => total * 60 + Number(part), 0),
    title,
  };
}

/**
 * Splits episode notes into chapters and the remaining text. Chapters are two or more lines that
 * all start, or all end, with a time within the episode.
 */
export function parseChapters(
  notes: string,
  durationSec: number,
): { chapters: Chapter[]; remainingNotes: string } {
  const lines = notes.split("\n");
  for (const pattern of [LEADING_TIMESTAMP_PATTERN, TRAILING_TIMESTAMP_PATTERN]) {
    const chaptersByLine = lines
      .map((line) => parseChapterLine(line, pattern))
      .map((chapter) => (chapter && chapter.startSec < durationSec ? chapter : null));
    const chapters = chaptersByLine.filter((chapter) => chapter !== null);
    if (chapters.length < MIN_CHAPTER_COUNT) continue;
    return {
      chapters: chapters.sort((first, second) => first.startSec - second.startSec),
      remainingNotes: lines
        .filter((_line, index) => !chaptersByLine[index])
        .join("\n")
        .trim(),
    };
  }
  return { chapters: [], remainingNotes: notes };
}

/** Returns the index of the chapter that holds `positionSec`, or -1 before the first. */
export function findChapterIndex(chapters: Chapter[], positionSec: number): number {
  return chapters.findLastIndex((chapter) => chapter.startSec <= positionSec);
}
