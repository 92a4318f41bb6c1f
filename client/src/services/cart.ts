import { productRoutes } from "@foyer/contract/products";
import type { Product } from "@foyer/contract/products";
import { useQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { callApi } from "./api";
import { replaceQuantity, subtractPaidOrders } from "./cartRules";
import type { Cart, CartLine } from "./cartRules";
import { useMyOrders } from "./orders";
import { hasErrorCode } from "./requestError";
import { useIsScreenFocused } from "./useIsScreenFocused";
import { createUserStore } from "./userStore";

const useCartStore = createUserStore<Cart>("cart", () => ({
  lines: [],
  lastPaidOrderNumber: null,
}));

export function useCartLines(): CartLine[] {
  return useCartStore((cart) => cart.lines);
}

export function useCartQuantity(productId: string): number {
  return useCartStore((cart) => cart.lines.find((line) => line.product.id === productId)?.qty ?? 0);
}

export function setCartQuantity(product: Product, qty: number): void {
  useCartStore.setState((cart) => ({ lines: replaceQuantity(cart.lines, product, qty) }));
}

async function fetchLineProduct({ product }: CartLine): Promise<Product> {
  try {
    return await callApi(productRoutes.get, { params: { id: product.id } });
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return { ...product, active: false };
    throw error;
  }
}

async function refreshCartProducts(): Promise<Product[]> {
  const products = await Promise.all(useCartStore.getState().lines.map(fetchLineProduct));
  useCartStore.setState((cart) => ({
    lines: cart.lines.map(({ product, qty }) => ({
      product: products.find(({ id }) => id === product.id) ?? product,
      qty,
    })),
  }));
  return products;
}

/** Reads the current price and stock of each line whenever the screen gains focus. */
export function useCartRefresh(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ["cartProducts"],
    queryFn: refreshCartProducts,
    subscribed: useIsScreenFocused(),
  });
}

/** Takes each order out of the cart once it is paid. */
export function useCartOrderSync(): void {
  const { data: orders } = useMyOrders();
  useEffect(() => {
    if (orders) useCartStore.setState((cart) => subtractPaidOrders(cart, orders));
  }, [orders]);
}
