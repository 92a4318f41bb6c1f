import { systemRoutes } from "@foyer/contract/system";
import { onlineManager } from "@tanstack/react-query";
import axios, { AxiosError } from "axios";

const sendHttpRequest = jest.fn();
// The API client copies the default adapter when it is imported.
axios.defaults.adapter = sendHttpRequest;
const { callApi } = jest.requireActual("./api");

jest.useFakeTimers();

test.each([
  [100, "offline", false],
  [4000, "timeout", true],
])("a network error after %i of 4000 ms has the code %s", async (elapsedMs, code, isOnline) => {
  onlineManager.setOnline(true);
  sendHttpRequest.mockImplementation(async () => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  });
  await expect(callApi(systemRoutes.getSchool, {}, { timeoutMs: 4000 })).rejects.toMatchObject({
    code,
  });
  expect(onlineManager.isOnline()).toBe(isOnline);
});
