import { couponRoutes } from "@foyer/contract/coupons";
import type { WalletCoupon } from "@foyer/contract/coupons";
import type { Order } from "@foyer/contract/orders";
import { profileRoutes } from "@foyer/contract/profile";
import type { Ticket } from "@foyer/contract/tickets";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useHasRole } from "../providers/session";
import { useCard } from "./card";
import { useCartOrderSync } from "./cart";
import { useUsableCoupons } from "./coupons";
import { useMyOrders } from "./orders";
import { invalidateRoutes } from "./routeCache";
import { useMyTickets } from "./tickets";

export interface Wallet {
  tickets: Ticket[];
  orders: Order[];
  coupons: WalletCoupon[];
  benefits: string[];
}

interface WalletQuery extends Pick<
  UseQueryResult<Wallet>,
  "data" | "error" | "dataUpdatedAt" | "failureCount" | "fetchStatus"
> {
  refetch: () => Promise<unknown>;
}

export function isWalletEmpty({ tickets, orders, coupons, benefits }: Wallet): boolean {
  return [tickets, orders, coupons, benefits].every((items) => items.length === 0);
}

/** Merges four queries. One that fails does not hide the others; `dataUpdatedAt` is the oldest. */
export function useWallet(): WalletQuery {
  const tickets = useMyTickets();
  const orders = useMyOrders();
  const coupons = useUsableCoupons();
  const card = useCard();
  const membership = card.data?.membership;
  const wallet = {
    tickets: tickets.data ?? [],
    orders: orders.data ?? [],
    coupons: coupons.data ?? [],
    benefits: membership?.status === "active" ? membership.benefits : [],
  };

  const queries = [tickets, orders, coupons, card];
  const loadedQueries = queries.filter((query) => query.data !== undefined);
  return {
    data: loadedQueries.length === queries.length || !isWalletEmpty(wallet) ? wallet : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: Math.min(...loadedQueries.map((query) => query.dataUpdatedAt)),
    failureCount: Math.max(...queries.map((query) => query.failureCount)),
    fetchStatus: queries.some((query) => query.isFetching) ? "fetching" : "idle",
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Mounted once while signed in, so that the card, orders and coupons are stored before first use. */
export function usePrefetchWallet(): void {
  useCartOrderSync();
  useUsableCoupons();
  const { data: card } = useCard();
  const isMember = useHasRole("member");

  const isProfileOutdated =
    card !== undefined && isMember !== (card.membership?.status === "active");
  useEffect(() => {
    if (isProfileOutdated) void invalidateRoutes(profileRoutes.get, couponRoutes.listUsable);
  }, [isProfileOutdated]);
}
