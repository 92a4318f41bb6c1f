import type { ErrorDefinitions } from "./definition.ts";

export const feedErrors = {
  announcement_staff_only: {
    status: 403,
    en: "Only the board can announce and pin",
    fr: "Seul le bureau peut publier une annonce ou épingler",
  },
  association_not_allowed: {
    status: 403,
    en: "You can only post for your own associations",
    fr: "Vous ne pouvez publier que pour vos associations",
  },
  poll_kind_required: {
    status: 400,
    en: "Only a poll has options and a close date",
    fr: "Seul un sondage a des choix et une date de clôture",
  },
  poll_option_duplicate: {
    status: 400,
    en: "This option is already in the poll",
    fr: "Ce choix figure déjà dans le sondage",
  },
  poll_close_in_past: {
    status: 400,
    en: "Choose a close date in the future",
    fr: "Choisissez une date de clôture à venir",
  },
  poll_closed: { status: 409, en: "This poll is closed", fr: "Ce sondage est clos" },
  already_voted: { status: 409, en: "You have already voted", fr: "Vous avez déjà voté" },
  already_reported: {
    status: 409,
    en: "You have already reported this",
    fr: "Vous l'avez déjà signalé",
  },
} as const satisfies ErrorDefinitions;
