import { expect, it } from "vitest";
import { buildCalendar, buildClass } from "../../../../test/support/icsFixtures.ts";
import { parseIcsFile } from "../icsImport";
import { decodeIcsFile } from "./decoding";

function buildFile(title: string) {
  return buildCalendar(buildClass(title, "20270111T080000"));
}

function parseTitle(bytes: Uint8Array) {
  return parseIcsFile(decodeIcsFile(bytes), "Europe/Paris").entries[0]?.title;
}

it.each([
  ["UTF-8 with a BOM", Buffer.from(`\ufeff${buildFile("Étude d’œuvres")}`)],
  ["UTF-16LE", Buffer.from(`\ufeff${buildFile("Étude d’\r\n œuvres")}`, "utf16le")],
  ["Windows-1252", Buffer.from(buildFile("\xc9tude\r\n  d\x92\x9cuvres"), "latin1")],
  [
    "UTF-8 folded inside a character",
    Buffer.from(buildFile("\xc3\r\n \x89tude d\xe2\x80\n\t\x99\xc5\x93uvres"), "latin1"),
  ],
])("decodes %s", (_encoding, bytes) => {
  expect(parseTitle(bytes)).toBe("Étude d’œuvres");
});

it("stays in UTF-8 when one character is truncated", () => {
  expect(parseTitle(Buffer.from(buildFile("\xc3\x89t\xc3"), "latin1"))).toBe("Ét\ufffd");
});
