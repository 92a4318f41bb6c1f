import { carpoolRoutes } from "@foyer/contract/carpools";
import type { Carpool, CarpoolKind } from "@foyer/contract/carpools";
import type { UseQueryResult } from "@tanstack/react-query";
import { findPagedItem, setRouteData } from "./routeCache";
import { usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";

export type CarpoolFilter = CarpoolKind | "own";

function cacheCarpool(carpool: Carpool): void {
  setRouteData(carpoolRoutes.get, { params: { id: carpool.id } }, carpool);
}

const MUTATION_OPTIONS = {
  invalidates: [carpoolRoutes.list, carpoolRoutes.get],
  onSuccess: cacheCarpool,
};

export function useCarpools(filter: CarpoolFilter): PagedQuery<Carpool> {
  const query = filter === "own" ? { isOwn: true } : { kind: filter };
  return usePagedQuery(carpoolRoutes.list, { query }, { persistence: "recent" });
}

export function useCarpool(id: string): UseQueryResult<Carpool> {
  return useRouteQuery(
    carpoolRoutes.get,
    { params: { id } },
    { placeholderData: () => findPagedItem(carpoolRoutes.list, (carpool) => carpool.id === id) },
  );
}

export function useCreateCarpool(): RouteMutation<typeof carpoolRoutes.create> {
  return useRouteMutation(carpoolRoutes.create, MUTATION_OPTIONS);
}

export function useJoinCarpool(): RouteMutation<typeof carpoolRoutes.join> {
  return useRouteMutation(carpoolRoutes.join, MUTATION_OPTIONS);
}

export function useLeaveCarpool(): RouteMutation<typeof carpoolRoutes.leave> {
  return useRouteMutation(carpoolRoutes.leave, MUTATION_OPTIONS);
}

export function useCancelCarpool(): RouteMutation<typeof carpoolRoutes.cancel> {
  return useRouteMutation(carpoolRoutes.cancel, MUTATION_OPTIONS);
}
