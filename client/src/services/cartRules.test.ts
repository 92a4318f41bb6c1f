import { describe, expect, it } from "vitest";
import {
  computeCartTotal,
  isLineAvailable,
  replaceQuantity,
  subtractPaidOrders,
} from "./cartRules";

const tea = { id: "tea", priceMember: 100, priceRegular: 150, stock: 2, active: true };
const mug = { id: "mug", priceMember: 600, priceRegular: 800, stock: 5, active: true };
const lines = [
  { product: tea, qty: 3 },
  { product: mug, qty: 1 },
];

function createOrder(number, status, qty = 3) {
  return { number, status, lines: [{ productId: "tea", qty }] };
}

it("keeps one line per product, in order, and removes it at qty 0", () => {
  expect(replaceQuantity([lines[0]], mug, 1)).toEqual(lines);
  expect(replaceQuantity(lines, tea, 1)).toEqual([{ product: tea, qty: 1 }, lines[1]]);
  expect(replaceQuantity(lines, tea, 0)).toEqual([lines[1]]);
});

it("computes the total from member or regular prices", () => {
  expect([computeCartTotal(lines, true), computeCartTotal(lines, false)]).toEqual([900, 1250]);
});

it("rejects a line above the stock or of an inactive product", () => {
  expect(lines.map(isLineAvailable)).toEqual([false, true]);
  expect(isLineAvailable({ product: { ...mug, active: false }, qty: 1 })).toBe(false);
});

describe("subtractPaidOrders", () => {
  it("subtracts a newly paid order once", () => {
    const orders = [createOrder(8, "paid", 2), createOrder(4, "collected")];
    const cart = subtractPaidOrders({ lines, lastPaidOrderNumber: 4 }, orders);
    expect(cart).toEqual({ lines: [{ product: tea, qty: 1 }, lines[1]], lastPaidOrderNumber: 8 });
    expect(subtractPaidOrders(cart, orders)).toEqual(cart);
  });

  it.each(["pending", "refunded"])("keeps the lines of a %s order", (status) => {
    const cart = { lines, lastPaidOrderNumber: 0 };
    expect(subtractPaidOrders(cart, [createOrder(1, status)])).toEqual(cart);
  });

  it("ignores the orders found by the first load", () => {
    const cart = subtractPaidOrders({ lines, lastPaidOrderNumber: null }, [createOrder(4, "paid")]);
    expect(cart).toEqual({ lines, lastPaidOrderNumber: 4 });
  });
});
