import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = "sessionToken";

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a token needs this marker. */
const TOKEN_MARKER_KEY = "device/hasSessionToken";

export const secureTokenStore: TokenStore = {
  async readToken() {
    const marker = await AsyncStorage.getItem(TOKEN_MARKER_KEY);
    return marker ? SecureStore.getItemAsync(TOKEN_KEY) : null;
  },
  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(TOKEN_MARKER_KEY, "true");
  },
  async deleteToken() {
    await AsyncStorage.removeItem(TOKEN_MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
