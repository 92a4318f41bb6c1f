import type { navigation as english } from "../en/navigation";
import type { Translation } from "../translation";

export const navigation: Translation<typeof english> = {
  tabs: { Feed: "Fil", Events: "Événements", Shop: "Boutique", Calendar: "Agenda", More: "Plus" },
  more: {
    studies: "{{programme}} · année {{year}}",
    card: "Carte",
    wallet: "Portefeuille",
    ticketCount_one: "{{count}} billet",
    ticketCount_other: "{{count}} billets",
    media: "Médias",
    hub: "Campus",
    board: "Bureau",
    scanner: "Scanner",
    reportCount_one: "{{count}} signalement",
    reportCount_other: "{{count}} signalements",
    settings: "Réglages",
  },
  console: {
    title: "Console",
    groups: {
      inbox: "À traiter",
      events: "Billetterie",
      shop: "Boutique",
      content: "Publication",
      hub: "Campus",
      admin: "Administration",
    },
  },
  requestErrors: {
    offline: "Vous êtes hors ligne",
    timeout: "Le serveur met trop de temps à répondre. Réessayez.",
    cancelled: "Annulé",
  },
};
