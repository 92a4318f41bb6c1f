/** The localStorage key of the session token. */
export const TOKEN_STORAGE_KEY = "foyer.sessionToken";

/** Set as `globalThis.foyerSettings` before the bundle loads, so one bundle serves many servers. */
export interface BrowserSettings {
  serverUrl: string;
  hasPanel: boolean;
}
