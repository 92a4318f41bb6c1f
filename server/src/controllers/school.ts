import { toWallClock } from "@foyer/contract/core/time";
import type { School } from "@foyer/contract/system";
import { millisecondsInMinute } from "date-fns/constants";
import type { AppContext } from "../context.ts";

const todayByConfig = new WeakMap<AppContext["config"], { minuteIndex: number; date: string }>();

/** Returns today's date (`YYYY-MM-DD`) in the school's time zone, which every request needs. */
export function getToday({ clock, config }: AppContext): string {
  const now = clock.now();
  const minuteIndex = Math.floor(now.getTime() / millisecondsInMinute);
  const today = todayByConfig.get(config);
  if (today?.minuteIndex === minuteIndex) return today.date;
  const { date } = toWallClock(now, config.SCHOOL_TIME_ZONE);
  todayByConfig.set(config, { minuteIndex, date });
  return date;
}

export function getSchool(context: AppContext): School {
  const { config } = context;
  return {
    name: config.SCHOOL_NAME,
    timeZone: config.SCHOOL_TIME_ZONE,
    currency: config.CURRENCY,
    emailDomains: config.ALLOWED_EMAIL_DOMAINS,
    contactEmail: config.CONTACT_EMAIL ?? null,
    termsUrl: config.TERMS_URL ?? null,
    privacyUrl: config.PRIVACY_URL ?? null,
    mapCenter: config.MAP_CENTER ?? null,
    mapboxAccessToken: config.MAPBOX_ACCESS_TOKEN ?? null,
    hasPayments: context.paymentGateway !== null,
    hasPush: context.pushSender !== null,
    hasWalletPasses: context.passCertificates !== null,
  };
}
