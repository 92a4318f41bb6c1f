import { orderRoutes } from "@foyer/contract/orders";
import { scanRoutes } from "@foyer/contract/scan";
import type { Scan } from "@foyer/contract/scan";
import { millisecondsInMinute } from "date-fns/constants";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { callApi } from "./api";
import type { RequestOptions } from "./api";
import { retryRequest } from "./retryRequest";
import { invalidateRoutes } from "./routeCache";
import { CHECK_IN_ROUTES } from "./scans";
import { registerSignOutCleanup } from "./signOutCleanup";

/** A token that the camera has not detected for this long has left its view. */
const DETECTION_TIMEOUT_MS = 3000;
/** A second code in view waits this long, so that it cannot hide the first one's valid result. */
const MIN_DISPLAY_DURATION_MS = 800;
const UNRESOLVED_SCAN_TTL_MS = 5 * millisecondsInMinute;

export type ScanTarget = { token: string } | { ticketId: string };

type AttemptState =
  | { status: "pending" | "retrying" }
  | { status: "failed"; error: unknown }
  | { status: "answered" | "reverted" | "collected"; scan: Scan };

export type ScanAttempt = AttemptState & { target: ScanTarget; scanId: string; updatedAt: number };

interface ScanSession {
  /** Null accepts only pickup codes and cards. Undefined while the Scanner is closed. */
  eventId?: string | null;
  /** The attempt on screen. */
  attempt?: ScanAttempt;
}

export const useScanSession = create<ScanSession>(() => ({}));

const detectionTimesByToken = new Map<string, number>();
/**
 * Scans whose answer was never shown, by token or ticket id. The server may have checked the ticket
 * in, so scanning it again must reuse the `scanId` to get "Valid" rather than "Already used".
 */
const unresolvedScans = new Map<
  string,
  { scanId: string; eventId: string | null; expiresAt: number }
>();

registerSignOutCleanup(() => unresolvedScans.clear());

/** Starts afresh if `eventId` differs from the current one, so a code in view is sent again. */
export function openScanSession(eventId: string | null): void {
  if (eventId === useScanSession.getState().eventId) return;
  detectionTimesByToken.clear();
  useScanSession.setState({ eventId }, true);
}

export function closeScanSession(): void {
  useScanSession.setState({}, true);
}

export function dismissAttempt(): void {
  useScanSession.setState({ attempt: undefined });
}

/** The `scanId` on screen never expires, so that Retry is safe after an outage of any length. */
function acquireScanId(key: string, eventId: string | null): string {
  const previous = unresolvedScans.get(key);
  const isOnScreen = previous?.scanId === useScanSession.getState().attempt?.scanId;
  const isReusable =
    previous?.eventId === eventId && (isOnScreen || previous.expiresAt > Date.now());
  const scanId = isReusable ? previous.scanId : randomUUID();
  unresolvedScans.set(key, { scanId, eventId, expiresAt: Date.now() + UNRESOLVED_SCAN_TTL_MS });
  return scanId;
}

/** Sends `target` and shows its progress and answer, unless a later scan replaces it first. */
export async function submitScan(target: ScanTarget): Promise<void> {
  const { eventId } = useScanSession.getState();
  if (eventId === undefined) return;
  const key = "token" in target ? target.token : target.ticketId;
  const scanId = acquireScanId(key, eventId);

  function showState(state: AttemptState): void {
    useScanSession.setState({ attempt: { ...state, target, scanId, updatedAt: Date.now() } });
  }

  function updateIfAwaited(state: AttemptState): boolean {
    const { attempt } = useScanSession.getState();
    const isAwaited = attempt?.scanId === scanId && !("scan" in attempt);
    if (isAwaited) showState(state);
    return isAwaited;
  }

  function sendAttempt(options: RequestOptions): Promise<Scan> {
    return "token" in target
      ? callApi(scanRoutes.create, { body: { token: target.token, scanId, eventId } }, options)
      : callApi(
          scanRoutes.checkInTicket,
          { params: { id: target.ticketId }, body: { scanId } },
          options,
        );
  }

  if ("token" in target) detectionTimesByToken.set(target.token, Date.now());
  showState({ status: "pending" });
  try {
    const scan = await retryRequest(sendAttempt, () => updateIfAwaited({ status: "retrying" }));
    void invalidateRoutes(...CHECK_IN_ROUTES);
    if (scan.revertedAt) {
      // The stored "Valid" would admit a guest whose ticket is unused again.
      if (unresolvedScans.get(key)?.scanId === scanId) unresolvedScans.delete(key);
      if (updateIfAwaited({ status: "pending" })) await submitScan(target);
      return;
    }
    if (!updateIfAwaited({ status: "answered", scan })) return;
    unresolvedScans.delete(key);
    // A code that this scan replaced is sent again if it is still in view.
    for (const token of unresolvedScans.keys()) detectionTimesByToken.delete(token);
  } catch (error) {
    updateIfAwaited({ status: "failed", error });
  }
}

function canReplaceAttempt(attempt: ScanAttempt | undefined, now: number): boolean {
  if (!attempt || now - attempt.updatedAt >= MIN_DISPLAY_DURATION_MS) return true;
  if (attempt.status === "answered") return attempt.scan.result !== "valid";
  return attempt.status !== "pending";
}

/** Receives every code that the camera decodes, many times a second, and submits each once. */
export function handleDetectedToken(token: string): void {
  const now = Date.now();
  const isStillInView =
    now - (detectionTimesByToken.get(token) ?? -Infinity) < DETECTION_TIMEOUT_MS;
  if (isStillInView) detectionTimesByToken.set(token, now);
  else if (canReplaceAttempt(useScanSession.getState().attempt, now)) void submitScan({ token });
}

function setAnsweredStatus(id: Scan["id"], status: "reverted" | "collected"): void {
  const { attempt } = useScanSession.getState();
  if (attempt?.status === "answered" && attempt.scan.id === id) {
    useScanSession.setState({ attempt: { ...attempt, status } });
  }
}

export async function revertCheckIn(id: Scan["id"]): Promise<void> {
  await retryRequest((options) => callApi(scanRoutes.revert, { params: { id } }, options));
  setAnsweredStatus(id, "reverted");
  await invalidateRoutes(...CHECK_IN_ROUTES);
}

export async function collectScannedOrder(id: Scan["id"], orderId: string): Promise<void> {
  await callApi(orderRoutes.collect, { params: { id: orderId } });
  setAnsweredStatus(id, "collected");
  void invalidateRoutes(orderRoutes.listQueue);
}
