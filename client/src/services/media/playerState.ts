import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { create } from "zustand";
import { createUserStore } from "../userStore";

export type PlaybackStatus = "paused" | "loading" | "playing" | "reconnecting" | "failed";

/** What the player shows again after a restart. */
export const usePlayerSelection = createUserStore<{
  episode: MediaItemSummary | null;
  rate: number;
}>("player", () => ({ episode: null, rate: 1 }));

export const usePlayback = create<{ status: PlaybackStatus; sleepDeadlineMs: number | null }>(
  () => ({
    status: "paused",
    sleepDeadlineMs: null,
  }),
);

/** Whether the listener asked for sound, even if none comes out yet. */
export function isPlaybackRequested(status: PlaybackStatus): boolean {
  return status !== "paused" && status !== "failed";
}

export function useIsEpisodePlaying(episodeId: string): boolean {
  const isSelected = usePlayerSelection(({ episode }) => episode?.id === episodeId);
  return usePlayback(({ status }) => isSelected && isPlaybackRequested(status));
}
