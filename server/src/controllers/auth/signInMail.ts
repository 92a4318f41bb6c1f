import type { Localized } from "@foyer/contract/core/language";
import type { MailContent } from "../../adapters/mailer.ts";

export function buildSignInMail(code: string, ttlMinutes: number): Localized<MailContent> {
  return {
    en: {
      subject: "Your Foyer sign-in code",
      text: `Your code is ${code}\n\nIt works once, for ${ttlMinutes} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
    },
    fr: {
      subject: "Votre code de connexion Foyer",
      text: `Votre code est ${code}\n\nIl sert une seule fois, pendant ${ttlMinutes} minutes.\nSi vous ne l'avez pas demandé, ignorez ce message.\n`,
    },
  };
}
