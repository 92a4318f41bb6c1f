import type { FetchStatus } from "@tanstack/react-query";
import { hasErrorCode } from "../../services/requestError";

/** The part of a TanStack Query result that the screen states read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  failureCount: number;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Whether the API itself, not a proxy, answered that the resource is deleted or forbidden. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, "not_found", "forbidden");
}

/** Cached data outlives every failed refresh, except one that says the resource is unavailable. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isUnavailableError(query.error) ? undefined : query.data;
}

export function hasRefreshFailed(query: QueryState<unknown>): boolean {
  return query.failureCount > 0 || Boolean(query.error);
}
