import type { Language } from "@foyer/contract/core/language";
import { formatAmount } from "@foyer/contract/core/money";
import type { TFunction } from "i18next";

export interface NumberFormatters {
  /** `€5.50` */
  formatMoney: (cents: number) => string;
  /** As `formatMoney`, with `Free` for 0. */
  formatPrice: (cents: number) => string;
  formatNumber: (value: number) => string;
  /** `42 min`, `1 h 05` */
  formatDuration: (seconds: number) => string;
  /** `8:41`, `1:02:03` */
  formatCountdown: (seconds: number) => string;
  /** `4.2 MB` */
  formatFileSize: (byteCount: number) => string;
}

function padDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function formatCountdown(seconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(seconds) || 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${prefix}:${padDigits(totalSeconds % 60)}`;
}

export function createNumberFormatters(
  language: Language,
  currency: string,
  t: TFunction,
): NumberFormatters {
  function formatMoney(cents: number): string {
    return formatAmount(cents, currency, language);
  }

  function formatDuration(seconds: number): string {
    if (Math.round(seconds) < 60)
      return t("common.units.seconds", { seconds: Math.round(seconds) });
    const totalMinutes = Math.round(seconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t("common.units.minutes", { minutes });
    if (minutes === 0) return t("common.units.hours", { hours });
    return t("common.units.hoursAndMinutes", { hours, minutes: padDigits(minutes) });
  }

  function formatFileSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / 1e3);
    if (kilobytes < 1000) return t("common.units.kilobytes", { size: kilobytes });
    const megabytes = Math.round(byteCount / 1e5) / 10;
    if (megabytes < 1000)
      return t("common.units.megabytes", { size: megabytes.toLocaleString(language) });
    const gigabytes = Math.round(byteCount / 1e8) / 10;
    return t("common.units.gigabytes", { size: gigabytes.toLocaleString(language) });
  }

  return {
    formatMoney,
    formatDuration,
    formatCountdown,
    formatFileSize,
    formatPrice: (cents) => (cents === 0 ? t("common.free") : formatMoney(cents)),
    formatNumber: (value) => value.toLocaleString(language),
  };
}
