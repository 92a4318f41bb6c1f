import { calendarRoutes } from "@foyer/contract/calendar";
import { menuDayRoutes } from "@foyer/contract/menuDays";
import type { MenuDay, MenuDayInput, MenuPeriod } from "@foyer/contract/menuDays";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, useRouteMutation } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

const MENU_LISTS = [menuDayRoutes.list, calendarRoutes.list];

export function useMenuDays(period: MenuPeriod): PagedQuery<MenuDay> {
  return usePagedQuery(menuDayRoutes.list, { query: { period } });
}

export function useEditableMenuDay(id: string): UseQueryResult<MenuDay> {
  return useEditableQuery(menuDayRoutes.get, { params: { id } });
}

export function useSaveMenuDay(menuDay?: MenuDay): UseMutationResult<MenuDay, Error, MenuDayInput> {
  return useSaveMutation(menuDayRoutes, menuDay, { invalidates: MENU_LISTS });
}

export function useDeleteMenuDay(): RouteMutation<typeof menuDayRoutes.delete> {
  return useRouteMutation(menuDayRoutes.delete, { invalidates: MENU_LISTS });
}
