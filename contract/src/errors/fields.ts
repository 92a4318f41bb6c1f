import type { ErrorDefinitions } from "./definition.ts";

/** Messages shown beside a form field. */
export const fieldErrors = {
  required: { status: 400, en: "Fill in this field", fr: "Renseignez ce champ" },
  invalid_value: {
    status: 400,
    en: "This value is not valid",
    fr: "Cette valeur n'est pas valide",
  },
  invalid_integer: { status: 400, en: "Enter a whole number", fr: "Saisissez un nombre entier" },
  invalid_email: {
    status: 400,
    en: "Enter a valid e-mail address",
    fr: "Saisissez une adresse e-mail valide",
  },
  invalid_code: { status: 400, en: "Enter the 6 digits", fr: "Saisissez les 6 chiffres" },
  invalid_character: {
    status: 400,
    en: "This text contains a character that cannot be saved",
    fr: "Ce texte contient un caractère impossible à enregistrer",
  },
  text_too_short: {
    status: 400,
    en: "Use at least {minimum} characters",
    fr: "Utilisez au moins {minimum} caractères",
  },
  text_too_long: {
    status: 400,
    en: "Use at most {maximum} characters",
    fr: "Utilisez au plus {maximum} caractères",
  },
  too_few_items: { status: 400, en: "Add at least {minimum}", fr: "Ajoutez-en au moins {minimum}" },
  too_many_items: {
    status: 400,
    en: "The limit is {maximum} items",
    fr: "La limite est de {maximum} éléments",
  },
  number_too_small: {
    status: 400,
    en: "Enter {minimum} or more",
    fr: "Saisissez {minimum} ou plus",
  },
  number_too_large: {
    status: 400,
    en: "Enter {maximum} or less",
    fr: "Saisissez {maximum} ou moins",
  },
  amount_too_large: {
    status: 400,
    en: "The amount cannot exceed {maximum}.00",
    fr: "Le montant ne peut pas dépasser {maximum},00",
  },
  year_out_of_range: {
    status: 400,
    en: "Choose a year from {minimum} to {maximum}",
    fr: "Choisissez une année entre {minimum} et {maximum}",
  },
  end_not_after_start: {
    status: 400,
    en: "The end must be after the start",
    fr: "La fin doit être après le début",
  },
} as const satisfies ErrorDefinitions;
