import type { AssignedRole } from "@foyer/contract/core/roles";
import { profileRoutes } from "@foyer/contract/profile";
import type { User } from "@foyer/contract/profile";
import { userRoutes } from "@foyer/contract/users";
import type { UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, useRouteMutation } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";

export function useUsers(query: { query?: string; role?: AssignedRole }): PagedQuery<User> {
  return usePagedQuery(userRoutes.list, { query });
}

export function useEditableUser(id: string): UseQueryResult<User> {
  return useEditableQuery(userRoutes.get, { params: { id } });
}

export function useUpdateUserAccess(): RouteMutation<typeof userRoutes.update> {
  return useRouteMutation(userRoutes.update, { invalidates: [userRoutes.list, profileRoutes.get] });
}
