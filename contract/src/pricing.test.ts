import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { computeTotals, splitAmount } from "./pricing.ts";

const LINES = [
  { unitPrice: 333, qty: 2 },
  { unitPrice: 133, qty: 1 },
];

describe("computeTotals", () => {
  it("sums unitPrice × qty", () => {
    expect(computeTotals(LINES)).toEqual({ subtotal: 799, discount: 0, total: 799 });
  });

  it("rounds a percent discount down", () => {
    expect(computeTotals(LINES, { kind: "percent", value: 10 })).toMatchObject({
      discount: 79,
      total: 720,
    });
  });

  it("caps an amount discount at subtotal", () => {
    expect(computeTotals(LINES, { kind: "amount", value: 1000 })).toMatchObject({
      discount: 799,
      total: 0,
    });
  });
});

describe("splitAmount", () => {
  it("returns partCount near-equal parts that add up to amount", () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), fc.integer({ min: 1, max: 100 }), (amount, partCount) => {
        const parts = splitAmount(amount, partCount);
        expect(parts).toHaveLength(partCount);
        expect(parts.reduce((sum, part) => sum + part)).toBe(amount);
        expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});
