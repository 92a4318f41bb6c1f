import { calendarRoutes } from "@foyer/contract/calendar";
import { classSessionRoutes } from "@foyer/contract/classSessions";
import type { ClassSession, ClassSessionInput } from "@foyer/contract/classSessions";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { setRouteData } from "./routeCache";
import { useApiMutation, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";

export function useClassSession(id: string): UseQueryResult<ClassSession> {
  return useRouteQuery(classSessionRoutes.get, { params: { id } });
}

export function useSaveClassSession(
  id?: string,
): UseMutationResult<ClassSession, Error, ClassSessionInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(classSessionRoutes.update, { params: { id }, body })
        : callApi(classSessionRoutes.create, { body }),
    {
      invalidates: [calendarRoutes.list],
      onSuccess: (saved) =>
        setRouteData(classSessionRoutes.get, { params: { id: saved.id } }, saved),
    },
  );
}

export function useDeleteClassSession(): RouteMutation<typeof classSessionRoutes.delete> {
  return useRouteMutation(classSessionRoutes.delete, { invalidates: [calendarRoutes.list] });
}
