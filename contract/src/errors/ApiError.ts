import type { Language } from "../core/language.ts";
import { ERROR_TABLE, formatErrorMessage } from "./table.ts";
import type { DetailNames, ErrorCode, ErrorDetails } from "./table.ts";

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
  /** Message per dotted field path. A form shows each beside its field. */
  fields?: Record<string, string>;
}

type DetailArguments<Code extends ErrorCode> = [DetailNames<Code>] extends [never]
  ? [details?: ErrorDetails]
  : [details: ErrorDetails & Record<DetailNames<Code>, string | number>];

/**
 * A refusal that the caller may see. `details` fills the message and is sent with it;
 * `details.field` names the form field that the message belongs to.
 */
export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: Code, ...[details]: DetailArguments<Code>) {
    super(code);
    this.name = "ApiError";
    this.code = code;
    this.status = ERROR_TABLE[code].status;
    this.details = details ?? {};
  }

  toBody(language: Language): ErrorBody {
    const message = formatErrorMessage(this.code, language, this.details);
    const { field } = this.details;
    const fields = typeof field === "string" ? { [field]: message } : undefined;
    return { fields, ...this.details, code: this.code, message };
  }
}
