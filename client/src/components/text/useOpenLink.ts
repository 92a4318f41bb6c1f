import { useCallback } from "react";
import { Linking } from "react-native";
import { useAdapters } from "../../adapters/useAdapters";
import { useOverlays } from "../overlays/useOverlays";

/** Opens a link found in content: web pages in the in-app browser, mail and phone in their apps. */
export function useOpenLink(): (url: string) => void {
  const { openWebLink } = useAdapters();
  const { showError } = useOverlays();
  return useCallback(
    (url) => {
      if (/^(https?:\/\/|www\.)/i.test(url))
        openWebLink(url.replace(/^www\./i, "https://$&")).catch(showError);
      else if (/^(mailto|tel):/i.test(url)) Linking.openURL(url).catch(showError);
    },
    [openWebLink, showError],
  );
}
