import { hubEntryRoutes } from "@foyer/contract/hubEntries";
import type { HubEntry, HubEntryInput, HubSection } from "@foyer/contract/hubEntries";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { findPagedItem } from "./routeCache";
import { useAllItemsQuery, usePagedQuery, useRouteMutation, useRouteQuery } from "./routeHooks";
import type { PagedQuery, RouteMutation } from "./routeHooks";
import { useEditableQuery } from "./useEditableQuery";
import { useSaveMutation } from "./useSaveMutation";

export function useHubEntries(section: HubSection): PagedQuery<HubEntry> {
  return usePagedQuery(hubEntryRoutes.list, { query: { section } }, { persistence: "recent" });
}

export function useAllHubEntries(section: HubSection): UseQueryResult<HubEntry[]> {
  return useAllItemsQuery(hubEntryRoutes.list, { query: { section } }, { persistence: "recent" });
}

export function useFeaturedHubEntries(): UseQueryResult<HubEntry[]> {
  return useAllItemsQuery(
    hubEntryRoutes.list,
    { query: { featured: true } },
    { persistence: "recent" },
  );
}

export function useHubEntry(id: string): UseQueryResult<HubEntry> {
  return useRouteQuery(
    hubEntryRoutes.get,
    { params: { id } },
    { placeholderData: () => findPagedItem(hubEntryRoutes.list, (entry) => entry.id === id) },
  );
}

export function useEditableHubEntry(id: string): UseQueryResult<HubEntry> {
  return useEditableQuery(hubEntryRoutes.get, { params: { id } });
}

export function useSaveHubEntry(
  entry?: HubEntry,
): UseMutationResult<HubEntry, Error, HubEntryInput> {
  return useSaveMutation(hubEntryRoutes, entry, {
    invalidates: [hubEntryRoutes.list, hubEntryRoutes.get],
  });
}

export function useDeleteHubEntry(): RouteMutation<typeof hubEntryRoutes.delete> {
  return useRouteMutation(hubEntryRoutes.delete, { invalidates: [hubEntryRoutes.list] });
}

export function useSendHousingMessage(): RouteMutation<typeof hubEntryRoutes.sendMessage> {
  return useRouteMutation(hubEntryRoutes.sendMessage);
}
