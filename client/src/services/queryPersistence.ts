import type { Query, QueryCacheNotifyEvent, QueryKey } from "@tanstack/react-query";
import { queryClient } from "./queryClient";
import { hasErrorCode } from "./requestError";
import { registerSignOutCleanup } from "./signOutCleanup";
import { listStorageKeys, USER_KEY_PREFIX, userStorage } from "./userStore";

/** `permanent` rows last until sign-out. `recent` rows share a budget, and the oldest go first. */
export type Persistence = "permanent" | "recent";

/** Rows of another version are deleted, so a new version must migrate older rows as it reads them. */
const FORMAT_VERSION = 1;

/** Android's AsyncStorage holds 2 MB a row and 6 MB in all, and tickets must always fit. */
export const MAX_RECENT_CHARACTERS = 1_000_000;

const QUERY_KEY_PREFIX = `${USER_KEY_PREFIX}query/`;

interface StoredQuery {
  version: number;
  persistence: Persistence;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Rows in storage by query hash, least recently written first. */
const storedRows = new Map<string, { persistence: Persistence; characterCount: number }>();

/** Returns the query options that opt into `persistence`. */
export function getPersistenceOptions(persistence: Persistence | undefined): {
  gcTime?: number;
  meta?: { persistence: Persistence };
} {
  return persistence ? { gcTime: Infinity, meta: { persistence } } : {};
}

function deleteRow(queryHash: string): void {
  if (storedRows.delete(queryHash)) void userStorage.removeItem(QUERY_KEY_PREFIX + queryHash);
}

function evictRecentRows(): void {
  let characterCount = 0;
  for (const [queryHash, row] of [...storedRows].reverse()) {
    if (row.persistence !== "recent") continue;
    if (characterCount + row.characterCount > MAX_RECENT_CHARACTERS) deleteRow(queryHash);
    else characterCount += row.characterCount;
  }
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function writeRow({ queryHash, queryKey, meta, state }: Query): void {
  const persistence =
    (meta?.persistence as Persistence | undefined) ?? storedRows.get(queryHash)?.persistence;
  if (!persistence) return;
  const text = JSON.stringify({
    version: FORMAT_VERSION,
    persistence,
    queryKey,
    data: persistence === "recent" ? keepFirstPage(state.data) : state.data,
    updatedAt: state.dataUpdatedAt,
  } satisfies StoredQuery);
  storedRows.delete(queryHash);
  storedRows.set(queryHash, { persistence, characterCount: text.length });
  evictRecentRows();
  if (storedRows.has(queryHash)) void userStorage.setItem(QUERY_KEY_PREFIX + queryHash, text);
}

/** A failed refetch leaves the row alone, unless the server says that the item is gone. */
function handleCacheEvent(event: QueryCacheNotifyEvent): void {
  if (event.type === "removed") deleteRow(event.query.queryHash);
  if (event.type !== "updated") return;
  const { action, query } = event;
  if (action.type === "success") writeRow(query);
  if (action.type === "error" && hasErrorCode(action.error, "not_found", "forbidden")) {
    deleteRow(query.queryHash);
  }
}

/** Returns null for a row that cannot be used, and deletes it if it is damaged or outdated. */
async function readRow(key: string): Promise<(StoredQuery & { characterCount: number }) | null> {
  // A read that fails now can succeed at the next start, so the row stays.
  const text = await userStorage.getItem(key).catch(() => null);
  if (text === null) return null;
  try {
    const row = JSON.parse(text) as StoredQuery;
    if (row.version === FORMAT_VERSION) return { ...row, characterCount: text.length };
  } catch {
    // One damaged row must not hide the others.
  }
  await userStorage.removeItem(key);
  return null;
}

export async function restoreQueries(): Promise<void> {
  const keys = await listStorageKeys(QUERY_KEY_PREFIX);
  const rows = (await Promise.all(keys.map(readRow))).filter((row) => row !== null);
  rows.sort((first, second) => first.updatedAt - second.updatedAt);
  for (const { queryKey, data, updatedAt, persistence, characterCount } of rows) {
    const query = queryClient
      .getQueryCache()
      .build(queryClient, { queryKey, ...getPersistenceOptions(persistence) });
    query.setState({ status: "success", data, dataUpdatedAt: updatedAt });
    storedRows.set(query.queryHash, { persistence, characterCount });
  }
}

queryClient.getQueryCache().subscribe(handleCacheEvent);
registerSignOutCleanup(() => storedRows.clear());
