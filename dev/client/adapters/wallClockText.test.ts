import { expect, test } from "vitest";
import { parseDateText, parseTimeText } from "./wallClockText";

test.each([
  ["2027-01-22", "2027-01-22"],
  [" 2/3/2027 ", "2027-03-02"],
  ["22.01.2027", "2027-01-22"],
  ["30/02/2027", null],
  ["01/22/2027", null],
  ["22/01/20", null],
])("parseDateText(%j) returns %j", (text, expected) => {
  expect(parseDateText(text)).toBe(expected);
});

test.each([
  ["21:00", "21:00"],
  ["9 h 30", "09:30"],
  ["0930", "09:30"],
  ["9", "09:00"],
  ["24:00", null],
  ["9:3", null],
  ["9:30 pm", null],
])("parseTimeText(%j) returns %j", (text, expected) => {
  expect(parseTimeText(text)).toBe(expected);
});
