import * as z from "zod";

export const languageSchema = z.enum(["en", "fr"]);
export type Language = z.output<typeof languageSchema>;

/** One value per supported language. */
export type Localized<Value = string> = Record<Language, Value>;
