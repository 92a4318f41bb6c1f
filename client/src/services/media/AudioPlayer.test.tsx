import { createTransportError, RequestError } from "../requestError";
import { AudioPlayer } from "./AudioPlayer";
import { fetchMediaItem } from "./items";
import { usePlayback } from "./playerState";
import { getMediaProgress, saveMediaProgress } from "./progress";

jest.mock("./items", () => ({ fetchMediaItem: jest.fn() }));
jest.useFakeTimers();

const EPISODE = { id: "episode", fileId: "file", fileUrl: "expired-url", durationSec: 600 };

let player, track, onStatus;

async function emitStatus(state, positionSec = 0) {
  onStatus({ state, positionSec });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  fetchMediaItem.mockReset().mockResolvedValue({ ...EPISODE, fileUrl: "fresh-url" });
  track = Object.fromEntries(
    ["loadSource", "play", "pause", "seekTo", "setRate", "release"].map((name) => [
      name,
      jest.fn(),
    ]),
  );
  function createTrack(_metadata, listener) {
    onStatus = listener;
    return track;
  }
  player = new AudioPlayer({
    audioEngine: { createTrack, enableBackgroundPlayback: jest.fn() },
    downloadManager: { findLocalUri: jest.fn() },
  });
  saveMediaProgress(EPISODE.id, { playbackPositionSec: 0 });
  player.playEpisode(EPISODE);
  await jest.advanceTimersByTimeAsync(0);
  await emitStatus("paused");
  await emitStatus("playing", 75.4);
});

afterEach(() => player.dismissEpisode());

async function expectResumedAt75() {
  expect(track.loadSource).toHaveBeenLastCalledWith("fresh-url");
  await emitStatus("paused", 0);
  expect(track.seekTo).toHaveBeenLastCalledWith(75);
  expect(track.play).toHaveBeenCalledTimes(2);
}

test("reloads with a fresh URL at the same second after a source error", async () => {
  await emitStatus("failed");
  await expectResumedAt75();
});

test("reloads a source that stalls without an error", async () => {
  await emitStatus("buffering", 75.4);
  await jest.advanceTimersByTimeAsync(15_000);
  await expectResumedAt75();
});

test("retries until the connection is back", async () => {
  fetchMediaItem.mockRejectedValue(createTransportError("offline"));
  await emitStatus("failed");
  await jest.advanceTimersByTimeAsync(120_000);
  expect(usePlayback.getState().status).toBe("reconnecting");

  fetchMediaItem.mockResolvedValue({ ...EPISODE, fileUrl: "fresh-url" });
  await jest.advanceTimersByTimeAsync(3000);
  await expectResumedAt75();
});

test("stays paused when the listener pauses during a reload", async () => {
  await emitStatus("failed");
  player.pause();
  await emitStatus("paused");
  await jest.advanceTimersByTimeAsync(60_000);
  expect(track.play).toHaveBeenCalledTimes(1);
  expect(usePlayback.getState().status).toBe("paused");
});

test("follows a pause and a resume by the system", async () => {
  await emitStatus("paused", 75.4);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(usePlayback.getState().status).toBe("paused");
  await emitStatus("playing", 76);
  expect(usePlayback.getState().status).toBe("playing");
  expect(track.loadSource).toHaveBeenCalledTimes(1);
});

test("fails, and keeps the position, when fresh URLs keep failing", async () => {
  for (let index = 0; index < 4; index++) await emitStatus("failed");
  expect(usePlayback.getState().status).toBe("failed");
  expect(getMediaProgress(EPISODE.id).playbackPositionSec).toBe(75);
});

test("fails when the episode was deleted", async () => {
  fetchMediaItem.mockRejectedValue(new RequestError(404, { code: "not_found", message: "" }));
  await emitStatus("failed");
  expect(usePlayback.getState().status).toBe("failed");
});
