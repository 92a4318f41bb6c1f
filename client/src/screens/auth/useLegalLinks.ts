import type { School } from "@foyer/contract/system";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import type { IconName } from "../../components/graphics/Icon";

interface LegalLink {
  label: string;
  icon: IconName;
  onPress: () => Promise<unknown>;
}

/** Returns the terms and privacy links that `school` has configured. */
export function useLegalLinks(school: School | undefined): LegalLink[] {
  const { t } = useTranslation();
  const { openWebLink } = useAdapters();
  const links = [
    { label: t("auth.terms"), icon: "description", url: school?.termsUrl },
    { label: t("auth.privacy"), icon: "privacy-tip", url: school?.privacyUrl },
  ] as const;
  return links.flatMap(({ url, ...link }) =>
    url ? [{ ...link, onPress: () => openWebLink(url) }] : [],
  );
}
