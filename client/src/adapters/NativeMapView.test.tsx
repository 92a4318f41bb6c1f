import "@rnmapbox/maps/setup-jest";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Text } from "react-native";
import { MAP_LOAD_TIMEOUT_MS, NativeMapView } from "./NativeMapView";

// Both native modules export this event type; the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";

const onError = jest.fn();

function renderMap() {
  render(
    <NativeMapView
      accessToken="pk.test"
      isDark={false}
      viewport={{ lat: 45.78, lng: 4.87, zoom: 15 }}
      markers={[{ id: "library", lat: 45.79, lng: 4.88, element: <Text>Library</Text> }]}
      onError={onError}
    />,
  );
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(setAccessToken).mockResolvedValue("pk.test");
});

afterEach(() => {
  jest.useRealTimers();
});

test("disables telemetry after setAccessToken resolves and before the map mounts", async () => {
  renderMap();
  expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();

  await advanceTimers(0);
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.toJSON()).not.toBeNull();
});

test("passes camera and marker coordinates as longitude, latitude", async () => {
  renderMap();
  await advanceTimers(0);
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
  expect(screen.getByText("Library")).toBeTruthy();
  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([4.88, 45.79]);
  expect(screen.UNSAFE_getByType(MapView).props.children[0]).toMatchObject({
    type: Camera,
    props: { defaultSettings: { centerCoordinate: [4.87, 45.78], zoomLevel: 15 } },
  });
});

test("calls onError when the map has not loaded within MAP_LOAD_TIMEOUT_MS", async () => {
  renderMap();
  await advanceTimers(MAP_LOAD_TIMEOUT_MS);
  expect(onError).toHaveBeenCalledTimes(1);
});

test("calls onError for a loaded map only on onMapLoadingError", async () => {
  renderMap();
  await advanceTimers(0);
  fireEvent(screen.UNSAFE_getByType(MapView), "didFinishLoadingMap");
  await advanceTimers(MAP_LOAD_TIMEOUT_MS);
  expect(onError).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(MapView), "mapLoadingError");
  expect(onError).toHaveBeenCalledTimes(1);
});
