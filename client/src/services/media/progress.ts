import { createUserStore } from "../userStore";

export interface MediaProgress {
  playbackPositionSec?: number;
  isPlayed?: boolean;
  lastPageIndex?: number;
  /** The furthest that an article has been scrolled, from 0 to 1. */
  readRatio?: number;
}

const NO_PROGRESS: MediaProgress = {};

const useProgressByItemId = createUserStore<Record<string, MediaProgress>>(
  "mediaProgress",
  () => ({}),
);

/** Renders again only when this item's progress changes. */
export function useMediaProgress(itemId: string): MediaProgress {
  return useProgressByItemId((progress) => progress[itemId] ?? NO_PROGRESS);
}

export function getMediaProgress(itemId: string): MediaProgress {
  return useProgressByItemId.getState()[itemId] ?? NO_PROGRESS;
}

export function saveMediaProgress(itemId: string, changes: MediaProgress): void {
  useProgressByItemId.setState({ [itemId]: { ...getMediaProgress(itemId), ...changes } });
}
