import { MAX_PAGE_SIZE } from "@foyer/contract/core/pagination";
import type { Page } from "@foyer/contract/core/pagination";
import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { sendRequest } from "./api";
import type { ApiRequest, RequestParts } from "./api";
import { queryClient } from "./queryClient";
import { getPersistenceOptions } from "./queryPersistence";
import type { Persistence } from "./queryPersistence";
import { getQueryKey, invalidateRoutes } from "./routeCache";
import type { PageItem } from "./routeCache";
import { useIsScreenFocused } from "./useIsScreenFocused";

/** A refetch reloads every loaded page in sequence, so a scrolled list does it less often. */
const SCROLLED_LIST_STALE_TIME_MS = 5 * millisecondsInMinute;

interface PersistenceOption {
  persistence?: Persistence;
}

export type RouteQueryOptions<Data, Selected = Data> = PersistenceOption &
  Omit<UseQueryOptions<Data, Error, Selected>, "queryKey" | "queryFn">;

type PagedQueryOptions<Data> = PersistenceOption &
  Omit<
    UseInfiniteQueryOptions<Data, Error, InfiniteData<Data>, QueryKey, string | undefined>,
    "queryKey" | "queryFn" | "initialPageParam" | "getNextPageParam"
  >;

interface QuerySource<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

function fetchPage<Data>(route: RouteDefinition, request: unknown, page: object): Promise<Data> {
  const parts = request as RequestParts;
  return sendRequest(route, { ...parts, query: { ...parts.query, ...page } }) as Promise<Data>;
}

function createRouteSource<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
): QuerySource<RouteResponse<Route>> {
  return {
    queryKey: getQueryKey(route, request),
    queryFn: () => sendRequest(route, request as RequestParts) as Promise<RouteResponse<Route>>,
  };
}

function createAllItemsSource<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
): QuerySource<PageItem<Route>[]> {
  return {
    queryKey: getQueryKey(route, request, "allItems"),
    async queryFn() {
      const items: PageItem<Route>[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<PageItem<Route>> = await fetchPage(route, request, {
          cursor,
          limit: MAX_PAGE_SIZE,
        });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

/** A query follows its screen's focus: it stops polling when covered and refetches on return. */
function useSourceQuery<Data, Selected>(
  source: QuerySource<Data>,
  { persistence, ...options }: RouteQueryOptions<Data, Selected> = {},
): UseQueryResult<Selected> {
  const subscribed = useIsScreenFocused();
  return useQuery({ ...source, ...getPersistenceOptions(persistence), subscribed, ...options });
}

/** Replaces a fetch under way, which may have started before the change that the caller made. */
async function fetchSource<Data>(
  source: QuerySource<Data>,
  { persistence }: PersistenceOption = {},
): Promise<Data> {
  const options = queryClient.defaultQueryOptions({
    ...source,
    ...getPersistenceOptions(persistence),
  });
  return queryClient
    .getQueryCache()
    .build(queryClient, options)
    .fetch(options, { cancelRefetch: true });
}

export function useRouteQuery<Route extends RouteDefinition, Selected = RouteResponse<Route>>(
  route: Route,
  request: ApiRequest<Route>,
  options?: RouteQueryOptions<RouteResponse<Route>, Selected>,
): UseQueryResult<Selected> {
  return useSourceQuery(createRouteSource(route, request), options);
}

/** Fetches into the cache entry that `useRouteQuery` reads. */
export function fetchRouteData<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
  options?: PersistenceOption,
): Promise<RouteResponse<Route>> {
  return fetchSource(createRouteSource(route, request), options);
}

/** Loads every page of a short list into one array. */
export function useAllItemsQuery<Route extends RouteDefinition, Selected = PageItem<Route>[]>(
  route: Route,
  request: ApiRequest<Route>,
  options?: RouteQueryOptions<PageItem<Route>[], Selected>,
): UseQueryResult<Selected> {
  return useSourceQuery(createAllItemsSource(route, request), options);
}

/** Fetches into the cache entry that `useAllItemsQuery` reads. */
export function fetchAllItems<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
  options?: PersistenceOption,
): Promise<PageItem<Route>[]> {
  return fetchSource(createAllItemsSource(route, request), options);
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function usePagedQuery<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
  { persistence, ...options }: PagedQueryOptions<RouteResponse<Route>> = {},
): UseInfiniteQueryResult<InfiniteData<RouteResponse<Route>>> {
  return useInfiniteQuery({
    queryKey: getQueryKey(route, request, "paged"),
    queryFn: ({ pageParam }) =>
      fetchPage<RouteResponse<Route>>(route, request, { cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > 1 ? SCROLLED_LIST_STALE_TIME_MS : 0,
    subscribed: useIsScreenFocused(),
    ...getPersistenceOptions(persistence),
    ...options,
  });
}

export type RouteMutation<
  Route extends RouteDefinition,
  Variables = ApiRequest<Route>,
> = UseMutationResult<RouteResponse<Route>, Error, Variables>;

type MutationOptions<Data, Variables> = Omit<
  UseMutationOptions<Data, Error, Variables>,
  "mutationFn"
> & {
  /** Routes to refetch afterwards. A failure counts too: it often means that the screen is stale. */
  invalidates?: RouteDefinition[];
};

/** A mutation with variables of its own, or one that chooses between routes. */
export function useApiMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
  { invalidates = [], onSettled, ...options }: MutationOptions<Data, Variables> = {},
): UseMutationResult<Data, Error, Variables> {
  return useMutation({
    ...options,
    mutationFn: (variables) => mutationFn(variables),
    onSettled: (...results) => {
      void invalidateRoutes(...invalidates);
      return onSettled?.(...results);
    },
  });
}

export function useRouteMutation<Route extends RouteDefinition>(
  route: Route,
  options?: MutationOptions<RouteResponse<Route>, ApiRequest<Route>>,
): RouteMutation<Route> {
  return useApiMutation(
    (request) => sendRequest(route, request as RequestParts) as Promise<RouteResponse<Route>>,
    options,
  );
}
