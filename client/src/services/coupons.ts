import { couponRoutes } from "@foyer/contract/coupons";
import type { Coupon, CouponInput, WalletCoupon } from "@foyer/contract/coupons";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useAllItemsQuery, useApiMutation, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";

export function useUsableCoupons(): UseQueryResult<WalletCoupon[]> {
  return useAllItemsQuery(couponRoutes.listUsable, {}, { persistence: "permanent" });
}

export function useConsoleCoupons(): PagedQuery<Coupon> {
  return usePagedQuery(couponRoutes.list, {});
}

export function useEditableCoupon(id: string): UseQueryResult<Coupon> {
  return useEditableQuery(couponRoutes.get, { params: { id } });
}

export function useSaveCoupon(id?: string): UseMutationResult<Coupon, Error, CouponInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(couponRoutes.update, { params: { id }, body })
        : callApi(couponRoutes.create, { body }),
    { invalidates: [couponRoutes.list, couponRoutes.listUsable] },
  );
}
