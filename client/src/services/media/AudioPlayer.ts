import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { millisecondsInMinute } from "date-fns/constants";
import { getServerTime } from "../serverClock";
import { PlaybackSession } from "./PlaybackSession";
import type { PlaybackDependencies } from "./PlaybackSession";
import { usePlayback, usePlayerSelection } from "./playerState";
import { getMediaProgress, saveMediaProgress } from "./progress";

/** The app's one player. An episode restored after a restart has no session until it is played. */
export class AudioPlayer {
  private session: PlaybackSession | null = null;

  constructor(private readonly dependencies: PlaybackDependencies) {}

  playEpisode(episode: MediaItemSummary): void {
    const selected = usePlayerSelection.getState().episode;
    if (selected?.id !== episode.id || selected.fileId !== episode.fileId) this.closeSession();
    usePlayerSelection.setState({ episode });
    if ((usePlayback.getState().sleepDeadlineMs ?? 0) <= getServerTime()) this.setSleepTimer(null);
    this.session ??= new PlaybackSession(this.dependencies, episode);
    this.session.play();
  }

  pause(): void {
    this.session?.pause();
  }

  seekTo(positionSec: number): void {
    const { episode } = usePlayerSelection.getState();
    if (!episode) return;
    const lastSecond = Math.ceil(episode.durationSec ?? 0) - 1;
    saveMediaProgress(episode.id, {
      playbackPositionSec: Math.max(0, Math.min(Math.round(positionSec), lastSecond)),
    });
    this.session?.applySavedPosition();
  }

  seekBy(offsetSec: number): void {
    const { episode } = usePlayerSelection.getState();
    if (episode) this.seekTo((getMediaProgress(episode.id).playbackPositionSec ?? 0) + offsetSec);
  }

  setRate(rate: number): void {
    usePlayerSelection.setState({ rate });
    this.session?.setRate(rate);
  }

  setSleepTimer(minutes: number | null): void {
    usePlayback.setState({
      sleepDeadlineMs: minutes === null ? null : getServerTime() + minutes * millisecondsInMinute,
    });
  }

  reconnectNow(): void {
    this.session?.reconnectNow();
  }

  /** Stops playback and hides the mini-player. The position stays saved. */
  dismissEpisode(): void {
    this.closeSession();
    this.setSleepTimer(null);
    usePlayerSelection.setState({ episode: null });
  }

  closeSession(): void {
    this.session?.close();
    this.session = null;
  }
}
