import type { ErrorDefinitions } from "./definition.ts";

export const hubErrors = {
  coordinates_incomplete: {
    status: 400,
    en: "Give both the latitude and the longitude, such as 45.78, 4.87",
    fr: "Indiquez la latitude et la longitude, par exemple 45.78, 4.87",
  },
  coordinates_ambiguous: {
    status: 400,
    en: "These commas can be read in several ways. Use points for decimals, such as 45.78, 4.87",
    fr: "Ces virgules sont ambiguës. Notez les décimales avec un point, par exemple 45.78, 4.87",
  },
  coordinates_malformed: {
    status: 400,
    en: "Enter two numbers, latitude then longitude, such as 45.78, 4.87",
    fr: "Saisissez deux nombres, la latitude puis la longitude, par exemple 45.78, 4.87",
  },
  latitude_out_of_range: {
    status: 400,
    en: "The latitude must be between -90 and 90",
    fr: "La latitude doit être comprise entre -90 et 90",
  },
  longitude_out_of_range: {
    status: 400,
    en: "The longitude must be between -180 and 180",
    fr: "La longitude doit être comprise entre -180 et 180",
  },
  housing_contact_missing: {
    status: 409,
    en: "This listing has no contact address. Ask the board.",
    fr: "Cette annonce n'a pas d'adresse de contact. Adressez-vous au bureau.",
  },
  departure_in_past: {
    status: 400,
    en: "Choose a departure in the future",
    fr: "Choisissez un départ dans le futur",
  },
  seats_below_rider_count: {
    status: 409,
    en: "Keep at least {riderCount} seats for the people who have joined",
    fr: "Gardez au moins {riderCount} places pour les personnes inscrites",
  },
  carpool_full: { status: 409, en: "This ride is full", fr: "Ce trajet est complet" },
  carpool_already_answered: {
    status: 409,
    en: "Someone has already answered this request",
    fr: "Quelqu'un a déjà répondu à cette demande",
  },
  carpool_cancelled: { status: 409, en: "This ride was cancelled", fr: "Ce trajet a été annulé" },
  carpool_departed: {
    status: 409,
    en: "This ride has already left",
    fr: "Ce trajet est déjà parti",
  },
  carpool_own_ride: {
    status: 409,
    en: "You cannot join your own ride",
    fr: "Vous ne pouvez pas rejoindre votre propre trajet",
  },
  support_answer_missing: {
    status: 400,
    en: "Write an answer first",
    fr: "Rédigez d'abord une réponse",
  },
} as const satisfies ErrorDefinitions;
