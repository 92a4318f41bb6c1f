import type { RouteDefinition, RouteResponse } from "@foyer/contract/core/route";
import { useQuery } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { sendRequest } from "./api";
import type { ApiRequest, RequestParts } from "./api";
import { getQueryKey } from "./routeCache";

/**
 * Reads the entity that a form edits, once per opening. Its key is apart from the readers' cached
 * copy and from `invalidateRoutes`, so `data` is fresh and stays what the form was filled from.
 */
export function useEditableQuery<Route extends RouteDefinition>(
  route: Route,
  request: ApiRequest<Route>,
): UseQueryResult<RouteResponse<Route>> {
  return useQuery({
    queryKey: ["editable", ...getQueryKey(route, request)],
    queryFn: () => sendRequest(route, request as RequestParts) as Promise<RouteResponse<Route>>,
    gcTime: 0,
    staleTime: Infinity,
  });
}
