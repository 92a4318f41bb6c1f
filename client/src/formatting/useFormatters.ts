import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOptionalSchool } from "../services/school";
import { useLanguage } from "../translations/i18n";
import { createDateFormatters } from "./dateFormatters";
import type { DateFormatters } from "./dateFormatters";
import { createNumberFormatters } from "./numberFormatters";
import type { NumberFormatters } from "./numberFormatters";

export type Formatters = DateFormatters & NumberFormatters;

/** Returns the formatters for the user's language and the school's time zone and currency. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  // The school is unknown only on the sign-in screens, which show no date or amount.
  const { timeZone = "UTC", currency = "EUR" } = useOptionalSchool() ?? {};
  return useMemo(
    () => ({
      ...createDateFormatters(language, timeZone, t),
      ...createNumberFormatters(language, currency, t),
    }),
    [language, timeZone, currency, t],
  );
}
