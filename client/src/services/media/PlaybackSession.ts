import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { AudioEngine, AudioTrack, TrackStatus } from "../../adapters/media/audioEngine";
import { hasErrorCode } from "../requestError";
import { getServerTime } from "../serverClock";
import type { DownloadManager } from "./DownloadManager";
import { fetchMediaItem } from "./items";
import { isPlaybackRequested, usePlayback, usePlayerSelection } from "./playerState";
import type { PlaybackStatus } from "./playerState";
import { getMediaProgress, saveMediaProgress } from "./progress";

const RECONNECT_DELAY_MS = 3000;
/** A player can wait for ever on a dead connection or an expired URL without reporting an error. */
const STALL_TIMEOUT_MS = 15_000;
const MAX_CONSECUTIVE_FAILURES = 3;

export interface PlaybackDependencies {
  audioEngine: AudioEngine;
  downloadManager: DownloadManager;
  /** Shown under the title on the lock screen. */
  artist: string;
}

/** Plays one episode from its saved position, saves that position, and reloads a source that fails. */
export class PlaybackSession {
  private readonly track: AudioTrack;
  /** Only a `ready` track's position is the listener's; any other would overwrite the saved one. */
  private phase: "unloaded" | "resolving" | "loading" | "seeking" | "ready" | "closed" = "unloaded";
  /** Increases with each load, seek and close, so that an earlier asynchronous step is abandoned. */
  private operationId = 0;
  private failureCount = 0;
  private reloadTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    private readonly episode: MediaItemSummary,
  ) {
    const metadata = {
      title: episode.title,
      artist: dependencies.artist,
      artworkUrl: episode.coverUrl ?? undefined,
    };
    this.track = dependencies.audioEngine.createTrack(metadata, (status) =>
      this.handleStatus(status),
    );
  }

  play(): void {
    this.failureCount = 0;
    this.setStatus(this.phase === "ready" ? "playing" : "loading");
    if (this.phase === "ready") this.track.play();
    if (this.phase === "unloaded") void this.loadSource(false);
  }

  pause(): void {
    this.setStatus("paused");
    this.track.pause();
  }

  setRate(rate: number): void {
    this.track.setRate(rate);
  }

  /** Moves a loaded track to the saved position. One that is still loading does so by itself. */
  applySavedPosition(): void {
    if (this.phase === "ready" || this.phase === "seeking") void this.seekToSavedPosition();
  }

  reconnectNow(): void {
    if (this.phase === "unloaded" && this.isPlayRequested()) void this.loadSource(true);
  }

  close(): void {
    this.setStatus("paused");
    this.startOperation("closed");
    this.track.release();
  }

  private isPlayRequested(): boolean {
    return isPlaybackRequested(usePlayback.getState().status);
  }

  /** Returns the function that tells whether this is still the latest operation. */
  private startOperation(phase: typeof this.phase): () => boolean {
    const operationId = ++this.operationId;
    this.phase = phase;
    return () => operationId === this.operationId;
  }

  /** While sound is requested, the source is reloaded unless this is called again in time. */
  private setStatus(status: PlaybackStatus, reloadDelayMs = STALL_TIMEOUT_MS): void {
    usePlayback.setState({ status });
    clearTimeout(this.reloadTimer);
    if (isPlaybackRequested(status))
      this.reloadTimer = setTimeout(() => void this.loadSource(true), reloadDelayMs);
  }

  private async resolveUri(needsFreshUrl: boolean): Promise<string> {
    const localUri = await this.dependencies.downloadManager.findLocalUri(this.episode);
    if (localUri) return localUri;
    const { fileUrl } = needsFreshUrl ? await fetchMediaItem(this.episode.id) : this.episode;
    return fileUrl ?? "";
  }

  private async loadSource(isReload: boolean): Promise<void> {
    const isCurrent = this.startOperation("resolving");
    if (isReload) {
      this.track.pause();
      usePlayback.setState({ status: "reconnecting" });
    }
    clearTimeout(this.reloadTimer);
    try {
      await this.dependencies.audioEngine.enableBackgroundPlayback();
      const uri = await this.resolveUri(isReload);
      if (!isCurrent()) return;
      this.phase = "loading";
      this.track.loadSource(uri);
      if (this.isPlayRequested()) this.setStatus("loading");
    } catch (error) {
      if (!isCurrent()) return;
      this.phase = "unloaded";
      if (!this.isPlayRequested()) return;
      this.setStatus(
        hasErrorCode(error, "not_found") ? "failed" : "reconnecting",
        RECONNECT_DELAY_MS,
      );
    }
  }

  private async seekToSavedPosition(): Promise<void> {
    const isCurrent = this.startOperation("seeking");
    await this.track.seekTo(getMediaProgress(this.episode.id).playbackPositionSec ?? 0);
    if (!isCurrent()) return;
    this.phase = "ready";
    if (this.isPlayRequested()) this.track.play();
  }

  private handleStatus({ state, positionSec }: TrackStatus): void {
    if (this.phase === "unloaded" || this.phase === "resolving" || state === "loading") return;
    if (state === "failed") {
      this.handleFailure();
    } else if (this.phase === "loading") {
      this.track.setRate(usePlayerSelection.getState().rate);
      void this.seekToSavedPosition();
    } else if (state === "finished") {
      this.pause();
      saveMediaProgress(this.episode.id, { playbackPositionSec: 0, isPlayed: true });
      this.applySavedPosition();
    } else if (this.phase === "ready" && state === "paused") {
      // Also reached by a call, a headphone disconnection and the lock screen.
      this.setStatus("paused");
    } else if (this.phase === "ready" && state === "playing") {
      this.handlePosition(Math.floor(positionSec));
    }
  }

  private handleFailure(): void {
    this.startOperation("unloaded");
    if (!this.isPlayRequested()) return;
    if (++this.failureCount > MAX_CONSECUTIVE_FAILURES) this.setStatus("failed");
    else void this.loadSource(true);
  }

  private handlePosition(playbackPositionSec: number): void {
    const hasAdvanced =
      playbackPositionSec !== (getMediaProgress(this.episode.id).playbackPositionSec ?? 0);
    const { status, sleepDeadlineMs } = usePlayback.getState();
    if (hasAdvanced || status !== "playing") this.setStatus("playing");
    if (hasAdvanced) {
      this.failureCount = 0;
      saveMediaProgress(this.episode.id, { playbackPositionSec });
    }
    // Checked here because Android suspends JavaScript timers in the background, but not player events.
    if (sleepDeadlineMs !== null && getServerTime() >= sleepDeadlineMs) {
      usePlayback.setState({ sleepDeadlineMs: null });
      if (status !== "paused") this.pause();
    }
  }
}
