import type { AccountAdapters } from "@foyer/client/src/adapters/account";

const PERMISSION_KEY = "foyer.pushPermission";
const DEVICE_TOKEN_KEY = "foyer.pushToken";

const tapListeners = new Set<(topic: string) => void>();

export function simulatePushTap(topic: string): void {
  for (const onTap of tapListeners) onTap(topic);
}

export const browserAccountAdapters: AccountAdapters = {
  pushNotifications: {
    getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? "granted" : "undetermined"),
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, "granted");
      return "granted";
    },
    async getDeviceToken() {
      const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? crypto.randomUUID();
      localStorage.setItem(DEVICE_TOKEN_KEY, token);
      return token;
    },
    revokeDeviceToken: async () => localStorage.removeItem(DEVICE_TOKEN_KEY),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  },
  composeMail: async (address) => window.open(`mailto:${address}`),
};
