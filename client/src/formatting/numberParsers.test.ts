import { describe, expect, test } from "vitest";
import { parseInteger, parseMoney } from "./numberParsers";

describe("parseMoney", () => {
  test.each([
    ["5", 500],
    ["0", 0],
    ["5,50", 550],
    ["5.50", 550],
    ["5.5", 550],
    ["5,", 500],
    [",5", 50],
    ["19.99", 1999],
    ["€5", 500],
    ["5,50 €", 550],
    ["5€50", 550],
    ["5 euros", 500],
    [" 1 200,50 ", 120050],
    ["1\u202f200,50\u00a0€", 120050],
    ["1,200.50", 120050],
    ["1.200,50", 120050],
    ["1 200", 120000],
    ["５．５０", 550],
  ])("parses %j as %d cents", (text, expectedCents) => {
    expect(parseMoney(text)).toEqual({ value: expectedCents });
  });

  test.each([
    ["1,234", "ambiguousAmount"],
    ["€1.234", "ambiguousAmount"],
    ["0.125", "tooManyDecimals"],
    ["5,5000", "tooManyDecimals"],
    ["-5", "negativeAmount"],
    ["-€5", "negativeAmount"],
    ["5 50", "invalidAmount"],
    ["1,200,50", "invalidAmount"],
    ["5.5.5", "invalidAmount"],
    ["1e3", "invalidAmount"],
    ["€", "invalidAmount"],
    [",", "invalidAmount"],
    ["9".repeat(30), "invalidAmount"],
  ])("rejects %j with %s", (text, expectedError) => {
    expect(parseMoney(text)).toEqual({ error: expectedError });
  });
});

describe("parseInteger", () => {
  test.each([
    ["120", 120],
    [" 2 000 ", 2000],
    ["007", 7],
    ["-3", -3],
  ])("parses %j as %d", (text, expectedValue) => {
    expect(parseInteger(text)).toEqual({ value: expectedValue });
  });

  test.each(["1.5", "2,000", "1 2", "1e3", "0x10", "9".repeat(30)])("rejects %j", (text) => {
    expect(parseInteger(text)).toEqual({ error: "invalidInteger" });
  });
});
