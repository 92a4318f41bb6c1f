import { cardRoutes } from "@foyer/contract/card";
import { planRoutes } from "@foyer/contract/membershipPlans";
import type { MembershipPlan, PlanInput } from "@foyer/contract/membershipPlans";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useAllItemsQuery, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

export function usePlansOnSale(): UseQueryResult<MembershipPlan[]> {
  return useAllItemsQuery(planRoutes.list, {});
}

export function useConsolePlans(): PagedQuery<MembershipPlan> {
  return usePagedQuery(planRoutes.list, { query: { includeInactive: true } });
}

export function useEditablePlan(id: string): UseQueryResult<MembershipPlan> {
  return useEditableQuery(planRoutes.get, { params: { id } });
}

export function useSavePlan(
  plan?: MembershipPlan,
): UseMutationResult<MembershipPlan, Error, PlanInput> {
  return useSaveMutation(planRoutes, plan, { invalidates: [planRoutes.list, cardRoutes.get] });
}
