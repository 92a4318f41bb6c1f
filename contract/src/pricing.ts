export interface Prices {
  priceMember: number;
  priceRegular: number;
}

export interface Discount {
  kind: "percent" | "amount";
  value: number;
}

export interface Totals {
  subtotal: number;
  discount: number;
  total: number;
}

export function getUnitPrice(prices: Prices, isMember: boolean): number {
  return isMember ? prices.priceMember : prices.priceRegular;
}

function computeDiscount(subtotal: number, { kind, value }: Discount): number {
  return Math.min(subtotal, kind === "percent" ? Math.floor((subtotal * value) / 100) : value);
}

/** The price rule of every checkout. Amounts are integer cents, and `total` is never below 0. */
export function computeTotals(
  lines: readonly { unitPrice: number; qty: number }[],
  coupon?: Discount | null,
): Totals {
  const subtotal = lines.reduce((sum, line) => sum + line.unitPrice * line.qty, 0);
  const discount = coupon ? computeDiscount(subtotal, coupon) : 0;
  return { subtotal, discount, total: subtotal - discount };
}

/** Splits `amount` into `partCount` integers that differ by at most 1 and add up to it. */
export function splitAmount(amount: number, partCount: number): number[] {
  const quotient = Math.floor(amount / partCount);
  return Array.from({ length: partCount }, (_value, index) =>
    index < amount % partCount ? quotient + 1 : quotient,
  );
}
