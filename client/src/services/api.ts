import type { RouteDefinition, RouteRequest, RouteResponse } from "@foyer/contract/core/route";
import { SERVER_TIME_HEADER } from "@foyer/contract/system";
import { onlineManager } from "@tanstack/react-query";
import axios, { AxiosError, isAxiosError, isCancel } from "axios";
import type { AxiosResponse } from "axios";
import { getLanguage } from "../translations/i18n";
import { createResponseError, createTransportError } from "./requestError";
import type { RequestError } from "./requestError";
import { recordServerTime } from "./serverClock";
import { endSession } from "./sessionLifecycle";
import { useSessionToken } from "./sessionToken";

const DEFAULT_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 60_000;
/** What a reverse proxy answers for a stopped API, and a network that requires a login. */
const UNREACHABLE_STATUSES = [502, 503, 504, 511];

/** A route's request parts. `query` may be left out when none of its keys is required. */
export type ApiRequest<Route extends RouteDefinition> =
  RouteRequest<Route> extends { query: infer Query }
    ? Partial<Query> extends Query
      ? Omit<RouteRequest<Route>, "query"> & { query?: Query }
      : RouteRequest<Route>
    : RouteRequest<Route>;

/** `request` followed by `options`. `request` may be left out when none of its parts is required. */
export type RequestArguments<Route extends RouteDefinition, Options> =
  Partial<ApiRequest<Route>> extends ApiRequest<Route>
    ? [request?: ApiRequest<Route>, options?: Options]
    : [request: ApiRequest<Route>, options?: Options];

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

const httpClient = axios.create({
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

export function setServerUrl(serverUrl: string): void {
  httpClient.defaults.baseURL = serverUrl;
}

export function buildRouteUrl(
  route: RouteDefinition,
  { params, query }: RequestParts = {},
): string {
  const url = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  return httpClient.getUri({ url, params: query });
}

export function buildRequestHeaders(token: string | null): Record<string, string> {
  return { "Accept-Language": getLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the JSON in `text`, or throws. A 401 ends the session of `token`, and no later one. */
export function parseResponse(status: number, text: string, token: string | null): unknown {
  const body = parseJson(text);
  if (status === 204 || (status < 300 && body !== undefined)) return body;
  const error = createResponseError(status, body);
  if (error.code === "unauthenticated" && token && token === useSessionToken.getState()) {
    void endSession();
  }
  throw error;
}

function reportUnreachableServer(): RequestError {
  onlineManager.setOnline(false);
  return createTransportError("offline");
}

/** `deadlineMs` is on the `performance` clock. Android reports a timeout as a network error. */
function throwTransportError(error: unknown, deadlineMs: number): never {
  if (isCancel(error)) throw createTransportError("cancelled");
  if (!isAxiosError(error)) throw error;
  const hasTimedOut = error.code === AxiosError.ETIMEDOUT || performance.now() >= deadlineMs;
  throw hasTimedOut ? createTransportError("timeout") : reportUnreachableServer();
}

/** Updates the clock and the connectivity. A success without the header is a captive portal's. */
function recordResponse({ status, headers }: AxiosResponse, sentAtMs: number): void {
  const serverTimeMs = Number(headers[SERVER_TIME_HEADER]);
  if (serverTimeMs) {
    recordServerTime(serverTimeMs, sentAtMs);
    onlineManager.setOnline(true);
  } else if (status < 400 || UNREACHABLE_STATUSES.includes(status)) {
    throw reportUnreachableServer();
  }
}

/** The untyped core of `callApi` and `fetchApiFile`. */
export async function sendRequest(
  route: RouteDefinition,
  request: RequestParts = {},
  { signal, timeoutMs }: RequestOptions = {},
): Promise<unknown> {
  const token = useSessionToken.getState();
  const isFile = route.responseContentType !== undefined;
  const timeout = timeoutMs ?? (isFile ? FILE_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
  const deadlineMs = performance.now() + timeout;
  const sentAtMs = Date.now();
  const response = await httpClient
    .request<string | ArrayBuffer>({
      method: route.method,
      url: buildRouteUrl(route, request),
      data: request.body,
      headers: {
        ...buildRequestHeaders(token),
        "Content-Type": request.body !== undefined && "application/json",
      },
      responseType: isFile ? "arraybuffer" : "text",
      timeout,
      signal,
    })
    .catch((error: unknown) => throwTransportError(error, deadlineMs));
  recordResponse(response, sentAtMs);
  // The response of an ended session must not reach the next user's cache.
  if (token && token !== useSessionToken.getState()) throw createTransportError("cancelled");

  const { status, data } = response;
  if (typeof data === "string") return parseResponse(status, data, token);
  if (status < 300) return new Uint8Array(data);
  return parseResponse(status, new TextDecoder().decode(data), token);
}

/** Calls a JSON route. Rejects with a `RequestError`. */
export function callApi<Route extends RouteDefinition>(
  route: Route,
  ...[request, options]: RequestArguments<Route, RequestOptions>
): Promise<RouteResponse<Route>> {
  return sendRequest(route, request as RequestParts, options) as Promise<RouteResponse<Route>>;
}

/** Returns the bytes of a route that is not JSON. Rejects with a `RequestError`. */
export function fetchApiFile<Route extends RouteDefinition & { responseContentType: string }>(
  route: Route,
  ...[request, options]: RequestArguments<Route, RequestOptions>
): Promise<Uint8Array<ArrayBuffer>> {
  return sendRequest(route, request as RequestParts, options) as Promise<Uint8Array<ArrayBuffer>>;
}
