import { associationRoutes } from "@foyer/contract/associations";
import type { Association, AssociationInput } from "@foyer/contract/associations";
import { profileRoutes } from "@foyer/contract/profile";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useAllItemsQuery, useRouteMutation } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";
import { useSaveMutation } from "./useSaveMutation";

export function useAssociations(): UseQueryResult<Association[]> {
  return useAllItemsQuery(associationRoutes.list, {}, { persistence: "recent" });
}

export function useSaveAssociation(
  association?: Association,
): UseMutationResult<Association, Error, AssociationInput> {
  return useSaveMutation(associationRoutes, association, { invalidates: [associationRoutes.list] });
}

export function useDeleteAssociation(): RouteMutation<typeof associationRoutes.delete> {
  return useRouteMutation(associationRoutes.delete, {
    invalidates: [associationRoutes.list, profileRoutes.get],
  });
}
