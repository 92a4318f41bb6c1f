import type { Page } from "@foyer/contract/core/pagination";
import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { ApiRequest } from "./api";
import { queryClient } from "./queryClient";
import { getPersistenceOptions } from "./queryPersistence";
import type { Persistence } from "./queryPersistence";

export type PageItem<Route extends RouteDefinition> =
  RouteResponse<Route> extends Page<infer Item> ? Item : never;

/** How a query holds a route's data: one response, loaded pages, or the items of every page. */
type QueryShape = "single" | "paged" | "allItems";

function getRouteKey({ method, path }: RouteDefinition): QueryKey {
  return [method, path];
}

export function getQueryKey(
  route: RouteDefinition,
  request: unknown = {},
  shape: QueryShape = "single",
): QueryKey {
  return [...getRouteKey(route), shape, request];
}

/** Marks every query of `routes` as stale. Resolves once those on screen have been refetched. */
export async function invalidateRoutes(...routes: RouteDefinition[]): Promise<void> {
  await Promise.all(
    routes.map((route) => queryClient.invalidateQueries({ queryKey: getRouteKey(route) })),
  );
}

export function getRouteData<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
): RouteResponse<Route> | undefined {
  return queryClient.getQueryData(getQueryKey(route, request));
}

/** Cancels a fetch under way, whose older response would overwrite `data`. */
function setQueryData(queryKey: QueryKey, data: unknown, persistence?: Persistence): void {
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient
    .getQueryCache()
    .build(queryClient, { queryKey, ...getPersistenceOptions(persistence) });
  queryClient.setQueryData(queryKey, data);
}

export function setRouteData<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
  data: RouteResponse<Route>,
  { persistence }: { persistence?: Persistence } = {},
): void {
  setQueryData(getQueryKey(route, request), data, persistence);
}

/** Returns the first match in the loaded pages of `route`, whatever their request. */
export function findPagedItem<Route extends RouteDefinition>(
  route: Route,
  isMatch: (item: PageItem<Route>) => boolean,
): PageItem<Route> | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<PageItem<Route>>>>({
      queryKey: getQueryKey(route, {}, "paged"),
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(isMatch);
}

/** Maps every item in the loaded pages of `route`. An item mapped to null is removed. */
export function updatePagedItems<Route extends RouteDefinition>(
  route: Route,
  updateItem: (item: PageItem<Route>) => PageItem<Route> | null,
): void {
  queryClient.setQueriesData<InfiniteData<Page<PageItem<Route>>>>(
    { queryKey: getQueryKey(route, {}, "paged") },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map(updateItem).filter((item) => item !== null),
        })),
      },
  );
}
