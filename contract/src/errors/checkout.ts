import type { ErrorDefinitions } from "./definition.ts";

export const checkoutErrors = {
  sold_out: { status: 409, en: "Sold out", fr: "Complet" },
  insufficient_capacity: {
    status: 409,
    en: "Only {availableQuantity} left",
    fr: "Il n'en reste que {availableQuantity}",
  },
  capacity_reserved: {
    status: 409,
    en: "The last places are being paid for. Try again in a few minutes.",
    fr: "Les dernières places sont en cours de paiement. Réessayez dans quelques minutes.",
  },
  capacity_below_committed: {
    status: 409,
    en: "Enter {minimum} or more: that many places are sold or being paid for",
    fr: "Saisissez {minimum} ou plus\u00a0: autant de places sont vendues ou en cours de paiement",
  },
  sales_not_open: {
    status: 409,
    en: "Sales have not opened yet",
    fr: "Les ventes ne sont pas encore ouvertes",
  },
  sales_closed: { status: 409, en: "Sales are closed", fr: "Les ventes sont terminées" },
  members_only: {
    status: 403,
    en: "This event is for members only",
    fr: "Cet événement est réservé aux adhérents",
  },
  event_cancelled: { status: 409, en: "This event is cancelled", fr: "Cet événement est annulé" },
  event_not_published: {
    status: 409,
    en: "This event is still a draft",
    fr: "Cet événement est encore un brouillon",
  },
  ticket_limit_reached: {
    status: 409,
    en: "Tickets for this event are limited to {maxTicketsPerUser} per person",
    fr: "Les billets de cet événement sont limités à {maxTicketsPerUser} par personne",
  },
  ticket_not_refundable: {
    status: 409,
    en: "This ticket is unpaid or void, so it cannot be refunded",
    fr: "Ce billet est impayé ou annulé\u00a0: il ne peut pas être remboursé",
  },
  insufficient_stock: {
    status: 409,
    en: "Only {availableQuantity} left",
    fr: "Il n'en reste que {availableQuantity}",
  },
  product_unavailable: {
    status: 409,
    en: "A product in your cart is no longer sold",
    fr: "Un produit de votre panier n'est plus en vente",
  },
  plan_unavailable: {
    status: 409,
    en: "This membership is no longer sold",
    fr: "Cette adhésion n'est plus en vente",
  },
  already_member: {
    status: 409,
    en: "A membership already covers this period",
    fr: "Une adhésion couvre déjà cette période",
  },
  coupon_unknown: { status: 400, en: "This coupon does not exist", fr: "Ce coupon n'existe pas" },
  coupon_expired: { status: 409, en: "This coupon has expired", fr: "Ce coupon a expiré" },
  coupon_used_up: { status: 409, en: "This coupon is used up", fr: "Ce coupon est épuisé" },
  coupon_members_only: {
    status: 403,
    en: "This coupon is for members only",
    fr: "Ce coupon est réservé aux adhérents",
  },
  coupon_wrong_scope: {
    status: 409,
    en: "This coupon does not apply to this kind of purchase",
    fr: "Ce coupon ne s'applique pas à ce type d'achat",
  },
  total_too_large: {
    status: 400,
    en: "A purchase cannot exceed {maximum}.00",
    fr: "Un achat ne peut pas dépasser {maximum},00",
  },
  checkout_conflict: {
    status: 409,
    en: "This purchase changed in the meantime. Try again.",
    fr: "Cet achat a changé entre-temps. Réessayez.",
  },
  payments_unavailable: {
    status: 409,
    en: "Card payment is not available yet. Ask the board how to pay.",
    fr: "Le paiement par carte n'est pas encore disponible. Demandez au bureau comment payer.",
  },
  gateway_unavailable: {
    status: 503,
    en: "The payment service is not answering. Try again in a moment.",
    fr: "Le service de paiement ne répond pas. Réessayez dans un instant.",
  },
  webhook_signature_invalid: {
    status: 400,
    en: "The webhook's signature is missing or not valid",
    fr: "La signature du webhook est absente ou incorrecte",
  },
} as const satisfies ErrorDefinitions;
