import type { FetchStatus } from "@tanstack/react-query";
import { RequestError } from "../../services/requestError";

/** The part of a TanStack Query result that the screen states read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  failureCount: number;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Whether the server answered that the resource is deleted or closed to this user. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === 403 || error.status === 404);
}

/** Cached data outlives every failed refresh, except one that says the resource is unavailable. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isUnavailableError(query.error) ? undefined : query.data;
}

export function hasRefreshFailed(query: QueryState<unknown>): boolean {
  return query.failureCount > 0 || Boolean(query.error);
}
