import type { ErrorDefinitions } from "./definition.ts";

export const eventsErrors = {
  event_has_tickets: {
    status: 409,
    en: "Students have already booked this event, so it can only be cancelled",
    fr: "Des étudiants ont déjà réservé\u00a0: cet événement peut seulement être annulé",
  },
  event_not_draft: {
    status: 409,
    en: "Only a draft can be deleted",
    fr: "Seul un brouillon peut être supprimé",
  },
  ticket_not_valid: {
    status: 409,
    en: "This ticket is not valid",
    fr: "Ce billet n'est pas valable",
  },
  scan_not_revertible: {
    status: 409,
    en: "This scan cannot be undone",
    fr: "Ce scan ne peut pas être annulé",
  },
} as const satisfies ErrorDefinitions;
