import type { ErrorDefinitions } from "./definition.ts";

export const calendarErrors = {
  calendar_range_too_long: {
    status: 400,
    en: "Choose a period of one year at most",
    fr: "Choisissez une période d'un an au plus",
  },
  class_without_occurrence: {
    status: 400,
    en: "This date is before the first class",
    fr: "Cette date précède le premier cours",
  },
  class_limit_reached: {
    status: 409,
    en: "You have reached the limit of {maximum} classes. Delete one first.",
    fr: "Vous avez atteint la limite de {maximum} cours. Supprimez-en un d'abord.",
  },
  class_import_too_large: {
    status: 400,
    en: "An import is limited to 5,000 classes",
    fr: "Un import est limité à 5 000 cours",
  },
  class_import_limit_reached: {
    status: 409,
    en: "You have reached the limit of {maximum} timetables. Remove one first.",
    fr: "Vous avez atteint la limite de {maximum} emplois du temps. Retirez-en un d'abord.",
  },
  menu_day_exists: {
    status: 409,
    en: "This venue already has a menu for that day",
    fr: "Ce lieu a déjà un menu pour ce jour",
  },
  menu_day_empty: {
    status: 400,
    en: "Enter at least one dish for lunch or dinner",
    fr: "Saisissez au moins un plat pour le midi ou le soir",
  },
} as const satisfies ErrorDefinitions;
