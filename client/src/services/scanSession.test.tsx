import { callApi } from "./api";
import { RequestError } from "./requestError";
import {
  closeScanSession,
  handleDetectedToken,
  openScanSession,
  submitScan,
  useScanSession,
} from "./scanSession";

jest.mock("./api", () => ({ callApi: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => String(Math.random()) }));

let requests;

async function answerRequest(index, result) {
  requests[index].resolve({ id: requests[index].scanId, result });
  await jest.advanceTimersByTimeAsync(0);
}

async function detectTokens(tokens, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    tokens.forEach(handleDetectedToken);
    await jest.advanceTimersByTimeAsync(100);
  }
}

function getAttempt() {
  return useScanSession.getState().attempt;
}

async function failScan(token) {
  handleDetectedToken(token);
  while (getAttempt().status !== "failed") {
    requests.at(-1).reject(new RequestError(0, { code: "timeout", message: "" }));
    await jest.advanceTimersByTimeAsync(1000);
  }
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  jest.advanceTimersByTime(3_600_000);
  requests = [];
  callApi.mockImplementation(
    (_route, { body }) =>
      new Promise((resolve, reject) => requests.push({ ...body, resolve, reject })),
  );
  openScanSession("event");
});

afterEach(closeScanSession);

it("sends a code once while it stays in view, and with a new scanId after it has left", async () => {
  handleDetectedToken("ticket");
  await answerRequest(0, "valid");
  await detectTokens(["ticket"], 60_000);
  expect(requests).toHaveLength(1);

  jest.advanceTimersByTime(3000);
  handleDetectedToken("ticket");
  expect(requests[1].scanId).not.toBe(requests[0].scanId);
});

it("replaces an invalid result at once and a valid one only after it has been seen", async () => {
  handleDetectedToken("poster");
  await answerRequest(0, "invalid");
  handleDetectedToken("first");
  await answerRequest(1, "valid");
  await detectTokens(["first", "second"], 500);
  expect(getAttempt()).toMatchObject({ target: { token: "first" }, status: "answered" });
  await detectTokens(["first", "second"], 500);
  expect(requests.map((request) => request.token)).toEqual(["poster", "first", "second"]);
});

it("does not show a late answer for the next guest, and reuses its scanId", async () => {
  await detectTokens(["slow"], 1000);
  handleDetectedToken("next");
  await answerRequest(0, "valid");
  expect(getAttempt()).toMatchObject({ target: { token: "next" }, status: "pending" });

  await answerRequest(1, "invalid");
  handleDetectedToken("slow");
  expect(requests[2].scanId).toBe(requests[0].scanId);
});

it("retries timeouts and server errors, then fails and keeps scanId for the next scan", async () => {
  handleDetectedToken("ticket");
  for (const [status, code] of [
    [0, "timeout"],
    [0, "offline"],
    [503, "database_unavailable"],
    [0, "timeout"],
  ]) {
    requests.at(-1).reject(new RequestError(status, { code, message: "" }));
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(getAttempt().status).toBe("failed");

  closeScanSession();
  openScanSession("event");
  handleDetectedToken("ticket");
  expect(requests.map((request) => request.scanId)).toEqual(Array(5).fill(requests[0].scanId));
});

it("keeps the scanId on screen for a Retry after a long outage", async () => {
  await failScan("ticket");
  jest.advanceTimersByTime(1_800_000);
  void submitScan(getAttempt().target);
  expect(requests.at(-1).scanId).toBe(requests[0].scanId);
});

it("scans again with a new scanId when the unanswered check-in was reverted", async () => {
  await failScan("ticket");
  void submitScan(getAttempt().target);
  requests.at(-1).resolve({ result: "valid", revertedAt: "2027-01-22T20:04:00.000Z" });
  await jest.advanceTimersByTimeAsync(0);
  expect(getAttempt().status).toBe("pending");
  expect(requests.at(-1).scanId).not.toBe(requests[0].scanId);
});

it("does not retry a refusal", async () => {
  handleDetectedToken("ticket");
  requests[0].reject(new RequestError(403, { code: "forbidden", message: "" }));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getAttempt().status).toBe("failed");
  expect(requests).toHaveLength(1);
});
