import { create } from "zustand";

/** The bearer token in memory: null while signed out. */
export const useSessionToken = create<string | null>(() => null);

export function isSignedIn(): boolean {
  return useSessionToken.getState() !== null;
}
