import { couponRoutes } from "@foyer/contract/coupons";
import type { Coupon, CouponInput, WalletCoupon } from "@foyer/contract/coupons";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useAllItemsQuery, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

export function useUsableCoupons(): UseQueryResult<WalletCoupon[]> {
  return useAllItemsQuery(couponRoutes.listUsable, {}, { persistence: "permanent" });
}

export function useConsoleCoupons(): PagedQuery<Coupon> {
  return usePagedQuery(couponRoutes.list, {});
}

export function useEditableCoupon(id: string): UseQueryResult<Coupon> {
  return useEditableQuery(couponRoutes.get, { params: { id } });
}

export function useSaveCoupon(coupon?: Coupon): UseMutationResult<Coupon, Error, CouponInput> {
  return useSaveMutation(couponRoutes, coupon, {
    invalidates: [couponRoutes.list, couponRoutes.listUsable],
  });
}
