import { cardRoutes } from "@foyer/contract/card";
import { membershipRoutes } from "@foyer/contract/memberships";
import type { ListedMembership } from "@foyer/contract/memberships";
import { userRoutes } from "@foyer/contract/users";
import type { UseQueryResult } from "@tanstack/react-query";
import { useAllItemsQuery, usePagedQuery, useRouteMutation } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

const MEMBERSHIP_MUTATION_OPTIONS = {
  invalidates: [membershipRoutes.list, userRoutes.list, cardRoutes.get],
};

export function useMemberships(query: string): PagedQuery<ListedMembership> {
  return usePagedQuery(membershipRoutes.list, { query: { query } });
}

export function useUserMemberships(userId: string): UseQueryResult<ListedMembership[]> {
  return useAllItemsQuery(membershipRoutes.list, { query: { userId } });
}

export function useGrantMembership(): RouteMutation<typeof membershipRoutes.grant> {
  return useRouteMutation(membershipRoutes.grant, MEMBERSHIP_MUTATION_OPTIONS);
}

export function useRevokeMembership(): RouteMutation<typeof membershipRoutes.revoke> {
  return useRouteMutation(membershipRoutes.revoke, MEMBERSHIP_MUTATION_OPTIONS);
}
