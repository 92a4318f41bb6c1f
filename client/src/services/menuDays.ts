import { calendarRoutes } from "@foyer/contract/calendar";
import { menuDayRoutes } from "@foyer/contract/menuDays";
import type { MenuDay, MenuDayInput, MenuPeriod } from "@foyer/contract/menuDays";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useApiMutation, usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

const MENU_LISTS = [menuDayRoutes.list, calendarRoutes.list];

export function useMenuDays(period: MenuPeriod): PagedQuery<MenuDay> {
  return usePagedQuery(menuDayRoutes.list, { query: { period } });
}

/** Not cached: a form filled from an old copy would undo a colleague's change. */
export function useEditedMenuDay(id: string): UseQueryResult<MenuDay> {
  return useRouteQuery(menuDayRoutes.get, { params: { id } }, { gcTime: 0, subscribed: true });
}

export function useSaveMenuDay(id?: string): UseMutationResult<MenuDay, Error, MenuDayInput> {
  return useApiMutation(
    (body) =>
      id
        ? callApi(menuDayRoutes.update, { params: { id }, body })
        : callApi(menuDayRoutes.create, { body }),
    { invalidates: MENU_LISTS },
  );
}

export function useDeleteMenuDay(): RouteMutation<typeof menuDayRoutes.delete> {
  return useRouteMutation(menuDayRoutes.delete, { invalidates: MENU_LISTS });
}
