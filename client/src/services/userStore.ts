import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { StateCreator, StoreApi, UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { PersistOptions, StateStorage } from "zustand/middleware";
import { isSignedIn } from "./sessionToken";
import { registerSignOutCleanup } from "./signOutCleanup";

export const USER_KEY_PREFIX = "user/";

const storeRestorers: (() => Promise<void> | void)[] = [];

/** Drops writes while signed out, so that a late one cannot bring the user's data back. */
export const userStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    if (!isSignedIn()) return;
    await AsyncStorage.setItem(key, value).catch((error: unknown) => {
      console.error(`AsyncStorage.setItem failed for key=${key}`, error);
    });
  },
} satisfies StateStorage;

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/**
 * Creates a zustand store that is restored before the first screen and emptied at sign-out.
 * Call it at module level.
 */
export function createUserStore<State>(
  name: string,
  initializer: StateCreator<State, [["zustand/persist", unknown]]>,
  options: Pick<PersistOptions<State, Partial<State>>, "version" | "migrate" | "partialize"> = {},
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initializer, {
      ...options,
      name: `${USER_KEY_PREFIX}store/${name}`,
      storage: createJSONStorage(() => userStorage),
      skipHydration: true,
    }),
  );
  storeRestorers.push(store.persist.rehydrate);
  registerSignOutCleanup(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function restoreUserStores(): Promise<void> {
  await Promise.all(storeRestorers.map((restoreStore) => restoreStore()));
}

registerSignOutCleanup(async () => {
  const keys = await listStorageKeys(USER_KEY_PREFIX);
  await Promise.all(keys.map(userStorage.removeItem));
});
