import type { Language, Localized } from "@foyer/contract/core/language";
import { ApiError } from "@foyer/contract/errors/ApiError";
import { getPassIdentifiers } from "../../adapters/passCertificates.ts";
import type { PassCertificates } from "../../adapters/passCertificates.ts";
import type { AppContext } from "../../context.ts";
import { PASS_FIELD_GROUPS } from "./content.ts";
import type { PassContent } from "./content.ts";

const PASS_COLORS = {
  backgroundColor: "rgb(100, 40, 200)",
  foregroundColor: "rgb(255, 255, 255)",
  labelColor: "rgb(226, 214, 255)",
};

export function requirePassCertificates({ passCertificates }: AppContext): PassCertificates {
  if (!passCertificates) throw new ApiError("passes_unavailable");
  return passCertificates;
}

function localizeText(text: string | Localized, language: Language): string {
  return typeof text === "string" ? text : text[language];
}

function localizeFieldGroups(content: PassContent, language: Language): object {
  const entries = PASS_FIELD_GROUPS.map((group) => [
    group,
    content[group]?.map(({ key, label, value }) => ({
      key,
      label: label[language],
      value: localizeText(value, language),
    })),
  ]);
  return Object.fromEntries(entries);
}

/** Returns the signed `.pkpass` archive of `content`, in `language`. */
export async function buildPass(
  context: AppContext,
  content: PassContent,
  language: Language,
): Promise<Uint8Array> {
  const certificates = requirePassCertificates(context);
  const passJson = JSON.stringify({
    formatVersion: 1,
    ...getPassIdentifiers(certificates),
    ...PASS_COLORS,
    serialNumber: content.serialNumber,
    organizationName: context.config.SCHOOL_NAME,
    logoText: context.config.SCHOOL_NAME,
    description: localizeText(content.description, language),
    expirationDate: content.expiresAt,
    relevantDate: content.relevantAt,
    sharingProhibited: true,
    barcodes: [
      {
        format: "PKBarcodeFormatQR",
        message: content.barcodeMessage,
        messageEncoding: "iso-8859-1",
      },
    ],
    [content.style]: localizeFieldGroups(content, language),
  });
  return context.workerPool.runTask("signPass", { passJson, certificates });
}
