import { expect, test } from "vitest";
import { findChapterIndex, parseChapters } from "./chapters";

test.each([
  "00:00 Intro\n12:30 Finding a room",
  "- 0:00 - Intro\n- 12:30 – Finding a room",
  "1. **[00:00]** Intro\n2. (0:12:30): Finding a room",
  "* 12:30 Finding a room\r\n* 00:00 Intro",
  "Intro 0:00\nFinding a room — (12:30)",
])("reads the chapters of %j", (notes) => {
  expect(parseChapters(notes, 3600).chapters).toEqual([
    { startSec: 0, title: "Intro" },
    { startSec: 750, title: "Finding a room" },
  ]);
});

test("keeps other lines, and times past the end, in the notes", () => {
  const { chapters, remainingNotes } = parseChapters(
    "Recorded at 09:30\n0:00 Intro\n1:00 Guests\n21:00 Doors open",
    600,
  );
  expect(chapters).toHaveLength(2);
  expect(remainingNotes).toBe("Recorded at 09:30\n21:00 Doors open");
});

test("finds no chapters in a single timestamped line", () => {
  expect(parseChapters("18:30 is when we record", 3600).chapters).toEqual([]);
});

test("findChapterIndex returns the chapter that holds the position", () => {
  const { chapters } = parseChapters("0:10 First\n1:02:03 Second", 7200);
  expect([0, 10, 3722, 3723].map((positionSec) => findChapterIndex(chapters, positionSec))).toEqual(
    [-1, 0, 0, 1],
  );
});
