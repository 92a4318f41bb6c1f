import { expect, it } from "vitest";
import { formatCsv } from "./csv.ts";

const COLUMNS = [
  { header: { en: "Name", fr: "Nom" }, getValue: (row) => row[0] },
  { header: { en: "Amount", fr: "Montant" }, getValue: (row) => row[1] },
];

it("writes a byte order mark, CRLF and the separators of the language", () => {
  const rows = [
    ["Zoé", 5.5],
    [null, -2],
  ];
  expect(formatCsv(rows, COLUMNS, "en")).toBe("\ufeffName,Amount\r\nZoé,5.5\r\n,-2\r\n");
  expect(formatCsv(rows, COLUMNS, "fr")).toBe('\ufeffNom;Montant\r\nZoé;"5,5"\r\n;-2\r\n');
});

it.each([
  ["=1+1", "'=1+1"],
  ["+1", "'+1"],
  ["-1", "'-1"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["a;=1+1", '"a;=1+1"'],
  ["a\n=1+1", '"a\n=1+1"'],
  ['O"Neil, Jo', '"O""Neil, Jo"'],
])("keeps %j as the text of one cell", (text, expected) => {
  expect(formatCsv([[text, 1]], COLUMNS, "en")).toContain(`\r\n${expected},1\r\n`);
});
