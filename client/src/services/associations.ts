import { associationRoutes } from "@foyer/contract/associations";
import type { Association, AssociationInput } from "@foyer/contract/associations";
import { profileRoutes } from "@foyer/contract/profile";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useAllItemsQuery, useApiMutation, useRouteMutation } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";

export function useAssociations(): UseQueryResult<Association[]> {
  return useAllItemsQuery(associationRoutes.list, {}, { persistence: "recent" });
}

export function useSaveAssociation(
  id?: string,
): UseMutationResult<Association, Error, AssociationInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(associationRoutes.update, { params: { id }, body })
        : callApi(associationRoutes.create, { body }),
    { invalidates: [associationRoutes.list] },
  );
}

export function useDeleteAssociation(): RouteMutation<typeof associationRoutes.delete> {
  return useRouteMutation(associationRoutes.delete, {
    invalidates: [associationRoutes.list, profileRoutes.get],
  });
}
