// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import type { Language } from "@foyer/contract/core/language";
import { createInstance } from "i18next";
import type { ParseKeys } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";
import { english } from "./english";
import { french } from "./french";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type TranslationKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, fr: { translation: french } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
