import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { createRef } from "react";
import { nativeMediaAdapters } from "./media";

const mockDisconnectListeners = [];
const mockNativeModules = {
  AudioOutput: {
    addListener: (_eventName, listener) =>
      mockDisconnectListeners.push(listener) && { remove() {} },
  },
  RemoteCommands: { removeTargets: jest.fn() },
};

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name) => mockNativeModules?.[name] ?? null,
}));
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: jest.requireActual("../../app.json").expo }));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(),
}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const { audioEngine, downloadStore, PdfViewer, VideoEmbed } = nativeMediaAdapters;

function createTrack() {
  const methodNames = [
    "addListener",
    "replace",
    "play",
    "pause",
    "seekTo",
    "setActiveForLockScreen",
  ];
  const player = {
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
    isLoaded: true,
    paused: false,
    currentTime: 12,
  };
  createAudioPlayer.mockReturnValue(player);
  const onStatus = jest.fn();
  const track = audioEngine.createTrack(
    { title: "Episode", artworkUrl: "https://foyer.example/cover" },
    onStatus,
  );
  return { player, track, onStatus, emitStatus: player.addListener.mock.calls[0][1] };
}

test("audio plays in the background and in silent mode, with lock-screen artwork", async () => {
  await audioEngine.enableBackgroundPlayback();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });

  const { player, track } = createTrack();
  track.loadSource("https://foyer.example/audio.mp3");
  expect(player.replace).toHaveBeenCalledWith({ uri: "https://foyer.example/audio.mp3" });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: "Episode", artworkUrl: "https://foyer.example/cover" },
    { showSeekBackward: true, showSeekForward: true },
  );
});

test("each lock-screen command has one target after several loads", () => {
  const { player, track } = createTrack();
  let targetCount = 0;
  player.setActiveForLockScreen.mockImplementation(() => targetCount++);
  mockNativeModules.RemoteCommands.removeTargets.mockImplementation(() => (targetCount = 0));
  track.loadSource("https://foyer.example/first.mp3");
  track.loadSource("https://foyer.example/second.mp3");
  expect(targetCount).toBe(1);
});

test("a headphone disconnection pauses the track", () => {
  const { player } = createTrack();
  mockDisconnectListeners.at(-1)();
  expect(player.pause).toHaveBeenCalledTimes(1);
});

test.each([
  ["playing", {}, {}],
  ["loading", { isLoaded: false }, {}],
  ["paused", { paused: true }, {}],
  ["buffering", {}, { isBuffering: true }],
  ["finished", { isLoaded: false }, { didJustFinish: true }],
  ["failed", { isLoaded: false }, { error: "Source error" }],
])("a track reports the state %s", (state, properties, status) => {
  const { player, onStatus, emitStatus } = createTrack();
  Object.assign(player, properties);
  emitStatus(status);
  expect(onStatus).toHaveBeenCalledWith({ state, positionSec: 12 });
});

test("PdfViewer verifies certificates and converts between page numbers and indexes", () => {
  const [ref, onPageChange, setPage] = [createRef(), jest.fn(), jest.fn()];
  render(
    <PdfViewer
      ref={ref}
      uri="https://foyer.example/a.pdf"
      cacheKey="file"
      initialPageIndex={11}
      zoom={1}
      onPageChange={onPageChange}
    />,
    {
      createNodeMock: () => ({ setPage }),
    },
  );
  const { props } = screen.UNSAFE_getByType("Pdf");
  expect(props).toMatchObject({ trustAllCerts: false, page: 12 });
  act(() => props.onPageChanged(13, 48));
  expect(onPageChange).toHaveBeenCalledWith(12);
  ref.current.showPage(0);
  expect(setPage).toHaveBeenCalledWith(1);
});

test("PdfViewer keeps the visible page through a rotation and a zoom", () => {
  const setPage = jest.fn();
  const props = { uri: "file:///a.pdf", initialPageIndex: 2, onPageChange() {} };
  render(<PdfViewer {...props} zoom={1} />, { createNodeMock: () => ({ setPage }) });
  const pdf = screen.UNSAFE_getByType("Pdf");
  act(() => pdf.props.onPageChanged(20, 48));
  expect(pdf.props).toMatchObject({ page: 3, scale: 1 });

  fireEvent(screen.root, "layout");
  expect(setPage).toHaveBeenCalledWith(20);
  screen.rerender(<PdfViewer {...props} zoom={1.5} />);
  expect(pdf.props).toMatchObject({ page: 20, scale: 1.5 });
});

test("clearPdfCache deletes only the viewer's files", () => {
  const files = ["magazine-a.pdf", "photo.jpg"].map((name) => new File(Paths.cache, name));
  for (const file of files) file.write("content");
  nativeMediaAdapters.clearPdfCache();
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test.each([
  [true, OrientationLock.DEFAULT],
  [false, OrientationLock.PORTRAIT_UP],
])("setRotationEnabled(%s) sets the orientation lock %i", async (isEnabled, expectedLock) => {
  await nativeMediaAdapters.setRotationEnabled(isEnabled);
  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

test("VideoEmbed loads local HTML that names only YouTube, and reports play and refusal", () => {
  const [onPlay, onFailure] = [jest.fn(), jest.fn()];
  render(<VideoEmbed videoId="aqz-KE-bpKQ" height={200} onPlay={onPlay} onFailure={onFailure} />);
  const { source, onMessage } = screen.UNSAFE_getByType("WebView").props;
  expect(source.baseUrl).toMatch(/^https:\/\/[\w.]*foyer/);
  expect(source.html).toContain("aqz-KE-bpKQ");
  expect(source.html.match(/https?:\/\/[\w.]+/g)).toEqual(["https://www.youtube.com"]);

  const sendEvent = (eventType, data) =>
    act(() => onMessage({ nativeEvent: { data: JSON.stringify({ eventType, data }) } }));
  sendEvent("playerStateChange", 1);
  expect(onPlay).toHaveBeenCalledTimes(1);
  sendEvent("playerError", 150);
  expect(onFailure).toHaveBeenCalledWith("unavailable");
});

test("downloadStore saves, lists and deletes a file in the document directory", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file, { onProgress }) => {
    file.write("audio");
    onProgress({ bytesWritten: 5, totalBytes: 5 });
    return file;
  });
  const onProgress = jest.fn();
  expect(await downloadStore.saveFile("a.mp3", "https://foyer.example/a.mp3", { onProgress })).toBe(
    5,
  );
  expect(onProgress).toHaveBeenCalledWith(5);
  expect(await downloadStore.getFileUri("a.mp3")).toMatch(/downloads\/a\.mp3$/);
  expect(await downloadStore.listFileNames()).toEqual(["a.mp3"]);
  await downloadStore.deleteFile("a.mp3");
  expect(await downloadStore.listFileNames()).toEqual([]);
});
