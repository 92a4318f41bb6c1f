import { languageSchema } from "@foyer/contract/core/language";
import type { Language } from "@foyer/contract/core/language";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

export function getRequestLanguage(request: FastifyRequest): Language {
  return (new Negotiator(request).language(languageSchema.options) ?? "en") as Language;
}
