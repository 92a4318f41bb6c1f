import { MAX_ICS_FILE_MEGABYTES, MAX_IMPORTED_SESSIONS } from "@foyer/contract/classImports";

const MESSAGES = {
  not_a_calendar: "text is not a calendar: it has no BEGIN:VCALENDAR line",
  truncated_calendar: "text is an incomplete calendar: a BEGIN line has no matching END line",
  file_too_large: `text exceeds the limit of ${MAX_ICS_FILE_MEGABYTES} MB`,
  too_many_sessions: `calendar exceeds the limit of ${MAX_IMPORTED_SESSIONS} class sessions`,
  unsupported_rule: "calendar has an RRULE that is unsupported or matches no date",
};

export type IcsImportErrorCode = keyof typeof MESSAGES;

/** A file that is refused as a whole. The app shows the translation of `code`. */
export class IcsImportError extends Error {
  readonly code: IcsImportErrorCode;
  /** The SUMMARY of the entry at fault, or empty. */
  readonly entryTitle: string;

  constructor(code: IcsImportErrorCode, entryTitle = "") {
    super(entryTitle ? `${MESSAGES[code]} (SUMMARY=${entryTitle})` : MESSAGES[code]);
    this.name = "IcsImportError";
    this.code = code;
    this.entryTitle = entryTitle;
  }
}
