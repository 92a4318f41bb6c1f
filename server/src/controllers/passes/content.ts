import type { Localized } from "@foyer/contract/core/language";

export const PASS_FIELD_GROUPS = [
  "headerFields",
  "primaryFields",
  "secondaryFields",
  "auxiliaryFields",
  "backFields",
] as const;

export interface PassField {
  /** Unique within the pass. */
  key: string;
  label: Localized;
  value: string | Localized;
}

/** What a wallet pass shows. */
export interface PassContent extends Partial<
  Record<(typeof PASS_FIELD_GROUPS)[number], PassField[]>
> {
  style: "eventTicket" | "generic";
  /** Adding a pass with the same serial number replaces the earlier one. */
  serialNumber: string;
  description: string | Localized;
  barcodeMessage: string;
  expiresAt: Date;
  /** When the phone offers the pass on its lock screen. */
  relevantAt?: Date;
}
