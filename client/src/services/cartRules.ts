import type { CheckoutRequest } from "@foyer/contract/checkout";
import { isOrderPaid } from "@foyer/contract/orders";
import type { Order } from "@foyer/contract/orders";
import { computeTotals, getUnitPrice } from "@foyer/contract/pricing";
import type { Product } from "@foyer/contract/products";

export interface CartLine {
  /** The product as it was last read, so that the cart shows offline. */
  product: Product;
  qty: number;
}

export interface Cart {
  lines: CartLine[];
  /** The highest paid order number already taken out of `lines`. Null until orders have loaded. */
  lastPaidOrderNumber: number | null;
}

/** A `qty` of 0 removes the line. */
export function replaceQuantity(lines: CartLine[], product: Product, qty: number): CartLine[] {
  const hasLine = lines.some((line) => line.product.id === product.id);
  const nextLines = hasLine
    ? lines.map((line) => (line.product.id === product.id ? { product, qty } : line))
    : [...lines, { product, qty }];
  return nextLines.filter((line) => line.qty > 0);
}

/** Subtracts newly paid `orders`, which also covers an app that was killed during the payment. */
export function subtractPaidOrders(cart: Cart, orders: Order[]): Cart {
  const previousNumber = cart.lastPaidOrderNumber;
  const paidOrders = orders.filter(isOrderPaid);
  const paidLines = paidOrders
    .filter((order) => previousNumber !== null && order.number > previousNumber)
    .flatMap((order) => order.lines);
  const lines = cart.lines.map(({ product, qty }) => ({
    product,
    qty: paidLines
      .filter((line) => line.productId === product.id)
      .reduce((remainder, line) => remainder - line.qty, qty),
  }));
  return {
    lines: lines.filter((line) => line.qty > 0),
    lastPaidOrderNumber: Math.max(previousNumber ?? 0, ...paidOrders.map((order) => order.number)),
  };
}

export function getAvailableQuantity(product: Product): number {
  return product.active ? product.stock : 0;
}

export function isLineAvailable({ product, qty }: CartLine): boolean {
  return qty <= getAvailableQuantity(product);
}

export function computeCartTotal(lines: CartLine[], isMember: boolean): number {
  const pricedLines = lines.map(({ product, qty }) => ({
    unitPrice: getUnitPrice(product, isMember),
    qty,
  }));
  return computeTotals(pricedLines).total;
}

export function toOrderRequest(lines: CartLine[]): CheckoutRequest {
  return {
    kind: "order",
    lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
  };
}
