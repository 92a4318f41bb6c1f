import { PASS_CONTENT_TYPE } from "@foyer/contract/passes";
import axios from "axios";
import { Linking, Platform } from "react-native";
import { useAdapters } from "../adapters/useAdapters";

const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Returns a function that hands the pass at the signed `url` to the phone's wallet. */
export function useOpenWalletPass(): (url: string, fileName: string) => Promise<void> {
  const { shareFile } = useAdapters();
  return async function openWalletPass(url, fileName) {
    // The iOS share sheet does not offer Add to Wallet. Safari does.
    if (Platform.OS === "ios") return Linking.openURL(url);
    const { data } = await axios.get<ArrayBuffer>(url, {
      responseType: "arraybuffer",
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await shareFile({ fileName, contentType: PASS_CONTENT_TYPE, content: new Uint8Array(data) });
  };
}
