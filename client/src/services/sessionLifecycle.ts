import type { TokenStore } from "../adapters/tokenStore";
import { restoreQueries } from "./queryPersistence";
import { useSessionToken } from "./sessionToken";
import { runSignOutCleanups } from "./signOutCleanup";
import { restoreUserStores } from "./userStore";

let tokenStore: TokenStore;

/** Loads the token and the user's stored data from the device. Makes no request. */
export async function restoreSession(deviceTokenStore: TokenStore): Promise<void> {
  tokenStore = deviceTokenStore;
  const token = await tokenStore.readToken();
  if (!token) return;
  useSessionToken.setState(token);
  await Promise.all([restoreQueries(), restoreUserStores()]);
}

export async function startSession(token: string): Promise<void> {
  // The app may have been killed halfway through the previous sign-out.
  await runSignOutCleanups();
  await tokenStore.writeToken(token);
  useSessionToken.setState(token);
}

/** Removes the token and everything stored for its user from the device. */
export async function endSession(): Promise<void> {
  useSessionToken.setState(null);
  await Promise.all([runSignOutCleanups(), tokenStore.deleteToken()]);
}
