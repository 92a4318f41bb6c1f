import { languageSchema } from "@foyer/contract/core/language";
import type { Language } from "@foyer/contract/core/language";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { getLanguage, i18n } from "../translations/i18n";

/** Settings of the device, which outlive a session. */
export interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  hasRequestedPushPermission: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: "system", theme: "system", hasRequestedPushPermission: false }),
    {
      name: "device/preferences",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

function getSystemLanguage(): Language {
  const languages = getLocales().map(
    (locale) => languageSchema.safeParse(locale.languageCode).data,
  );
  return languages.find(Boolean) ?? "en";
}

function applyLanguage({ language: preference }: Preferences): void {
  const language = preference === "system" ? getSystemLanguage() : preference;
  if (language !== getLanguage()) void i18n.changeLanguage(language);
}

usePreferences.subscribe(applyLanguage);

export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}
