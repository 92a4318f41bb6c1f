import type { Localized } from "@foyer/contract/core/language";
import type { AppContext } from "../../context.ts";
import type { CarpoolRow } from "../../models/carpools.ts";
import { formatInstant } from "../formatting.ts";
import type { Notification } from "../notifications/notifyUsers.ts";

/** A change that can leave someone without transport, or waiting for nobody, is essential. */
const NOTIFICATION_TITLES = {
  cancelled: { isEssential: true, en: "Ride cancelled", fr: "Trajet annulé" },
  changed: { isEssential: true, en: "Your ride has changed", fr: "Votre trajet a changé" },
  hidden: {
    isEssential: true,
    en: "Your ride was hidden by moderation",
    fr: "Votre trajet a été masqué par la modération",
  },
  riderJoined: {
    isEssential: false,
    en: "Someone joined your ride",
    fr: "Quelqu'un a rejoint votre trajet",
  },
  riderLeft: {
    isEssential: false,
    en: "Someone left your ride",
    fr: "Quelqu'un a quitté votre trajet",
  },
  requestAnswered: {
    isEssential: true,
    en: "Someone can drive you",
    fr: "Quelqu'un peut vous conduire",
  },
  answerWithdrawn: {
    isEssential: true,
    en: "Your driver can no longer take you",
    fr: "La personne qui devait vous conduire s'est désistée",
  },
} satisfies Record<string, Localized & { isEssential: boolean }>;

export function buildCarpoolNotification(
  context: AppContext,
  type: keyof typeof NOTIFICATION_TITLES,
  { from, to, departAt }: Pick<CarpoolRow, "from" | "to" | "departAt">,
  recipients: string[],
): Notification {
  const { isEssential, en, fr } = NOTIFICATION_TITLES[type];
  const departure = formatInstant(context, departAt);
  return {
    topic: "carpooling",
    recipients,
    isEssential,
    content: {
      en: { title: en, body: `${from} → ${to}, ${departure.en}. See Carpooling in Foyer.` },
      fr: { title: fr, body: `${from} → ${to}, ${departure.fr}. Voir Covoiturage dans Foyer.` },
    },
  };
}

export function buildRiderLeftNotification(
  context: AppContext,
  carpool: Omit<CarpoolRow, "cancelledAt">,
): Notification {
  const type = carpool.kind === "offer" ? "riderLeft" : "answerWithdrawn";
  return buildCarpoolNotification(context, type, carpool, [carpool.driverId]);
}
