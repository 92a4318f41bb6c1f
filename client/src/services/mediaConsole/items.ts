import type { RouteRequest } from "@foyer/contract/core/route";
import { mediaItemRoutes } from "@foyer/contract/mediaItems";
import type { MediaItem, MediaItemSummary } from "@foyer/contract/mediaItems";
import { buildYouTubeUrl } from "@foyer/contract/youtube";
import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { usePagedQuery, useRouteMutation } from "../routeHooks";
import type { PagedQuery, RouteMutation } from "../routeHooks";
import { useEditableQuery } from "../useEditableQuery";
import { useSaveMutation } from "../useSaveMutation";

export type MediaItemInput = RouteRequest<typeof mediaItemRoutes.create>["body"];

const MUTATION_OPTIONS = { invalidates: [mediaItemRoutes.list, mediaItemRoutes.get] };

export function toMediaItemInput(item?: MediaItem): MediaItemInput {
  return {
    type: item?.type ?? "article",
    title: item?.title ?? "",
    body: item?.body ?? "",
    fileId: item?.fileId ?? null,
    coverFileId: item?.coverFileId ?? null,
    videoUrl: item?.videoId ? buildYouTubeUrl(item.videoId) : "",
    durationSec: item?.videoId ? item.durationSec : null,
    featured: item?.featured ?? false,
    publishedAt: item?.publishedAt ?? null,
  };
}

export function useConsoleMediaItems(query: string): PagedQuery<MediaItemSummary> {
  return usePagedQuery(mediaItemRoutes.list, { query: { query, includeScheduled: true } });
}

export function useEditableMediaItem(id: string): UseQueryResult<MediaItem> {
  return useEditableQuery(mediaItemRoutes.get, { params: { id } });
}

export function useSaveMediaItem(
  item?: MediaItem,
): UseMutationResult<MediaItem, Error, MediaItemInput> {
  const original = item && { id: item.id, ...toMediaItemInput(item) };
  return useSaveMutation(mediaItemRoutes, original, MUTATION_OPTIONS);
}

export function useDeleteMediaItem(): RouteMutation<typeof mediaItemRoutes.delete> {
  return useRouteMutation(mediaItemRoutes.delete, MUTATION_OPTIONS);
}
