import { cardRoutes } from "@foyer/contract/card";
import { planRoutes } from "@foyer/contract/membershipPlans";
import type { MembershipPlan, PlanInput } from "@foyer/contract/membershipPlans";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useAllItemsQuery, useApiMutation, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";

export function usePlansOnSale(): UseQueryResult<MembershipPlan[]> {
  return useAllItemsQuery(planRoutes.list, {});
}

export function useConsolePlans(): PagedQuery<MembershipPlan> {
  return usePagedQuery(planRoutes.list, { query: { includeInactive: true } });
}

export function useEditablePlan(id: string): UseQueryResult<MembershipPlan> {
  return useEditableQuery(planRoutes.get, { params: { id } });
}

export function useSavePlan(id?: string): UseMutationResult<MembershipPlan, Error, PlanInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(planRoutes.update, { params: { id }, body })
        : callApi(planRoutes.create, { body }),
    { invalidates: [planRoutes.list, cardRoutes.get] },
  );
}
