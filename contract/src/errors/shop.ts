import type { ErrorDefinitions } from "./definition.ts";

export const shopErrors = {
  order_not_paid: {
    status: 409,
    en: "This order has not been paid",
    fr: "Cette commande n'a pas été payée",
  },
  order_refunded: {
    status: 409,
    en: "This order was refunded",
    fr: "Cette commande a été remboursée",
  },
  order_not_ready: {
    status: 409,
    en: "This order is not ready yet",
    fr: "Cette commande n'est pas encore prête",
  },
  order_already_collected: {
    status: 409,
    en: "This order was already collected",
    fr: "Cette commande a déjà été retirée",
  },
  coupon_code_invalid: {
    status: 400,
    en: "Use letters, digits and dashes, with no spaces",
    fr: "Utilisez des lettres, des chiffres et des tirets, sans espace",
  },
  coupon_code_taken: {
    status: 409,
    en: "Another coupon has this code",
    fr: "Un autre coupon porte déjà ce code",
  },
  coupon_value_zero: {
    status: 400,
    en: "Enter a discount above zero",
    fr: "Saisissez une réduction supérieure à zéro",
  },
  coupon_percent_too_large: {
    status: 400,
    en: "A discount cannot exceed 100%",
    fr: "Une réduction ne peut pas dépasser 100 %",
  },
  max_uses_below_used_count: {
    status: 409,
    en: "This coupon has already been used {usedCount} times",
    fr: "Ce coupon a déjà été utilisé {usedCount} fois",
  },
  association_name_taken: {
    status: 409,
    en: "Another association has this name",
    fr: "Une autre association porte déjà ce nom",
  },
  last_admin: {
    status: 409,
    en: "The board needs at least one admin. Make someone else an admin first.",
    fr: "Le bureau doit garder au moins un administrateur. Nommez-en d'abord un autre.",
  },
} as const satisfies ErrorDefinitions;
