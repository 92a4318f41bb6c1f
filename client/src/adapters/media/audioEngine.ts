import { requireOptionalNativeModule } from "expo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { AudioMetadata } from "expo-audio";

export interface TrackStatus {
  state: "loading" | "playing" | "buffering" | "paused" | "finished" | "failed";
  positionSec: number;
}

/** One episode in the system's player, shown on the lock screen until it is released. */
export interface AudioTrack {
  /** Loads `uri`, paused at its start. */
  loadSource(uri: string): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export interface AudioEngine {
  enableBackgroundPlayback(): Promise<void>;
  createTrack(metadata: AudioMetadata, onStatus: (status: TrackStatus) => void): AudioTrack;
}

/** modules/audio-output, which exists on Android only. */
interface AudioOutputModule {
  addListener(eventName: "onDisconnect", listener: () => void): { remove(): void };
}

/** modules/remote-commands, which exists on iOS only. */
interface RemoteCommandsModule {
  removeTargets(): void;
}

export const expoAudioEngine: AudioEngine = {
  // `doNotMix` takes the audio focus, which lock-screen controls and pausing for a call both need.
  enableBackgroundPlayback: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    }),

  createTrack(metadata, onStatus) {
    // iOS drops the lock-screen controls if a pause deactivates the audio session.
    const player = createAudioPlayer(null, { keepAudioSessionActive: true });

    // The player's own properties are current, whereas an event can describe a replaced source.
    function getState(isBuffering: boolean): TrackStatus["state"] {
      if (!player.isLoaded) return "loading";
      if (!player.paused) return isBuffering ? "buffering" : "playing";
      return "paused";
    }

    const subscriptions = [
      player.addListener("playbackStatusUpdate", ({ error, didJustFinish, isBuffering }) => {
        const positionSec = player.currentTime;
        if (error) onStatus({ state: "failed", positionSec });
        else onStatus({ state: didJustFinish ? "finished" : getState(isBuffering), positionSec });
      }),
      requireOptionalNativeModule<AudioOutputModule>("AudioOutput")?.addListener(
        "onDisconnect",
        () => player.pause(),
      ),
    ];

    return {
      loadSource(uri) {
        player.pause();
        player.replace({ uri });
        requireOptionalNativeModule<RemoteCommandsModule>("RemoteCommands")?.removeTargets();
        player.setActiveForLockScreen(true, metadata, {
          showSeekBackward: true,
          showSeekForward: true,
        });
      },
      play: () => player.play(),
      pause: () => player.pause(),
      // iOS defaults to an unbounded tolerance.
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, "high"),
      release() {
        for (const subscription of subscriptions) subscription?.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
