import type { account as english } from "../en/account";
import type { Translation } from "../translation";

export const account: Translation<typeof english> = {
  profile: "Profil",
  preferences: "Préférences",
  language: "Langue",
  languages: { system: "Système", en: "English", fr: "Français" },
  theme: "Thème",
  themes: { system: "Système", light: "Clair", dark: "Sombre" },
  about: "À propos",
  contact: "Contacter le BDE",
  licences: "Licences",
  licencesIntroduction: "Foyer est construit avec ces logiciels libres.",
  version: "Foyer {{version}} · {{school}}",
  signOutTitle: "Se déconnecter\u00a0?",
  signOutMessage:
    "Vos téléchargements, vos brouillons et votre panier seront effacés de ce téléphone. Vous retrouverez vos billets en vous reconnectant.",
  notifications: {
    title: "Notifications",
    off: "Les notifications sont désactivées sur ce téléphone",
    allow: "Autoriser les notifications",
    openSettings: "Ouvrir les réglages",
    unavailable: "Votre BDE n'envoie pas encore de notifications",
    essentialMail: "Les annulations et les remboursements vous parviennent par e-mail.",
    topics: {
      announcements: { title: "Annonces", description: "Les nouvelles du bureau" },
      events: { title: "Événements", description: "Nouveautés, changements et annulations" },
      orders: { title: "Commandes", description: "Quand une commande est prête" },
      media: { title: "Médias", description: "Nouveaux articles, podcasts, numéros et vidéos" },
      carpooling: { title: "Covoiturage", description: "Les changements sur vos trajets" },
      support: { title: "Aide", description: "Quand le bureau vous répond" },
    },
  },
  deletion: {
    title: "Supprimer le compte",
    warning: "Cette action est définitive",
    removed:
      "Votre profil, votre photo, vos votes, vos cours, vos trajets et vos questions au bureau seront supprimés, et tous vos appareils déconnectés.",
    kept: "Vos publications restent, sans votre nom. Vos achats passés sont conservés anonymement pour la comptabilité du BDE.",
    losses: "Vous perdrez, sans remboursement",
    ticket: "Le billet sera annulé · {{date}}",
    order: "Commande {{number}}",
    uncollected: "Non retirée · {{total}}",
    membership: "Adhésion",
    validTo: "Valable jusqu'au {{date}}",
    confirmation: "Saisissez DELETE pour confirmer",
    submit: "Supprimer mon compte",
    done: "Votre compte a été supprimé",
  },
};
