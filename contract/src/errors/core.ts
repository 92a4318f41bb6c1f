import type { ErrorDefinitions } from "./definition.ts";

export const coreErrors = {
  validation_failed: { status: 400, en: "{field}: {reason}", fr: "{field} : {reason}" },
  malformed_request: {
    status: 400,
    en: "The request could not be read",
    fr: "La requête est illisible",
  },
  invalid_cursor: {
    status: 400,
    en: "This list has changed. Refresh it.",
    fr: "Cette liste a changé. Actualisez-la.",
  },
  unauthenticated: { status: 401, en: "Sign in to continue", fr: "Connectez-vous pour continuer" },
  forbidden: {
    status: 403,
    en: "You are not allowed to do this",
    fr: "Vous n'avez pas le droit de faire cela",
  },
  not_found: {
    status: 404,
    en: "This item is no longer available",
    fr: "Cet élément n'est plus disponible",
  },
  reference_conflict: {
    status: 409,
    en: "A linked item no longer exists or is still in use",
    fr: "Un élément lié n'existe plus ou est encore utilisé",
  },
  body_too_large: {
    status: 413,
    en: "The request exceeds the limit of {maxMegabytes} MB",
    fr: "La requête dépasse la limite de {maxMegabytes} Mo",
  },
  unsupported_content_type: {
    status: 415,
    en: "This content type is not supported",
    fr: "Ce type de contenu n'est pas pris en charge",
  },
  rate_limited: {
    status: 429,
    en: "Too many attempts. Try again in {retryAfterMinutes} min.",
    fr: "Trop de tentatives. Réessayez dans {retryAfterMinutes} min.",
  },
  internal_error: {
    status: 500,
    en: "Something went wrong. Try again.",
    fr: "Une erreur est survenue. Réessayez.",
  },
  database_unavailable: {
    status: 503,
    en: "The service is unavailable. Try again in a moment.",
    fr: "Le service est indisponible. Réessayez dans un instant.",
  },
  mail_unavailable: {
    status: 503,
    en: "The e-mail could not be sent. Try again in a moment.",
    fr: "L'e-mail n'a pas pu être envoyé. Réessayez dans un instant.",
  },
  email_domain_not_allowed: {
    status: 403,
    en: "Reserved for the school's students",
    fr: "Réservé aux étudiants de l'école",
  },
  code_incorrect: { status: 400, en: "This code is not correct", fr: "Ce code est incorrect" },
  code_expired: {
    status: 400,
    en: "This code no longer works. Ask for a new one.",
    fr: "Ce code n'est plus valable. Demandez-en un nouveau.",
  },
} as const satisfies ErrorDefinitions;
