import { accountRoutes } from "@foyer/contract/account";
import type { DeletionLosses } from "@foyer/contract/account";
import type { UseQueryResult } from "@tanstack/react-query";
import { callApi } from "./api";
import { useRouteQuery } from "./routeHooks";
import { endSession } from "./sessionLifecycle";

/** Never cached: an outdated list would understate what is lost. */
export function useDeletionLosses(): UseQueryResult<DeletionLosses> {
  return useRouteQuery(accountRoutes.getDeletionLosses, {}, { gcTime: 0, subscribed: true });
}

export async function deleteAccount(body: { confirmation: string }): Promise<void> {
  await callApi(accountRoutes.delete, { body });
  await endSession();
}
