import { calendarRoutes } from "@foyer/contract/calendar";
import { classSessionRoutes } from "@foyer/contract/classSessions";
import type { ClassSession, ClassSessionInput } from "@foyer/contract/classSessions";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useRouteMutation } from "./routeHooks";
import type { RouteMutation } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

export function useEditableClassSession(id: string): UseQueryResult<ClassSession> {
  return useEditableQuery(classSessionRoutes.get, { params: { id } });
}

export function useSaveClassSession(
  classSession?: ClassSession,
): UseMutationResult<ClassSession, Error, ClassSessionInput> {
  return useSaveMutation(classSessionRoutes, classSession, { invalidates: [calendarRoutes.list] });
}

export function useDeleteClassSession(): RouteMutation<typeof classSessionRoutes.delete> {
  return useRouteMutation(classSessionRoutes.delete, { invalidates: [calendarRoutes.list] });
}
