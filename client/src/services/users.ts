import type { AssignedRole } from "@foyer/contract/core/roles";
import { profileRoutes } from "@foyer/contract/profile";
import type { User } from "@foyer/contract/profile";
import { userRoutes } from "@foyer/contract/users";
import type { UserAccess } from "@foyer/contract/users";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useApiMutation, usePagedQuery } from "./routeHooks";
import type { PagedQuery } from "./routeHooks";
import { useChangedFields } from "./useChangedFields";
import { useEditableQuery } from "./useEditableQuery";

export function useUsers(query: { query?: string; role?: AssignedRole }): PagedQuery<User> {
  return usePagedQuery(userRoutes.list, { query });
}

export function useEditableUser(id: string): UseQueryResult<User> {
  return useEditableQuery(userRoutes.get, { params: { id } });
}

export function useUpdateUserAccess(user: User): UseMutationResult<User, Error, UserAccess> {
  const selectChangedFields = useChangedFields(user);
  return useApiMutation(
    (access) =>
      callApi(userRoutes.update, { params: { id: user.id }, body: selectChangedFields(access) }),
    { invalidates: [userRoutes.list, profileRoutes.get] },
  );
}
