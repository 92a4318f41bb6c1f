import type { ErrorBody } from "@foyer/contract/errors/ApiError";
import { formatErrorMessage } from "@foyer/contract/errors/table";
import type { ErrorCode, ErrorDetails } from "@foyer/contract/errors/table";
import { getLanguage, i18n } from "../translations/i18n";

/** Why a request got no response. */
export type TransportErrorCode = "offline" | "timeout" | "cancelled";

export type RequestErrorCode = ErrorCode | TransportErrorCode;

interface RequestErrorBody extends ErrorDetails {
  code: RequestErrorCode;
  message: string;
  fields?: Record<string, string>;
}

/** A failed request. `message` is in the user's language. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** HTTP status, or 0 when no response arrived. */
  readonly status: number;
  /** Message per dotted field path. */
  readonly fields: Record<string, string>;
  readonly details: ErrorDetails;

  constructor(status: number, { code, message, fields = {}, ...details }: RequestErrorBody) {
    super(message);
    this.name = "RequestError";
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

export function createTransportError(code: TransportErrorCode): RequestError {
  return new RequestError(0, { code, message: i18n.t(`navigation.requestErrors.${code}`) });
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** `body` is not the API's when a proxy or a captive portal answered instead. */
export function createResponseError(status: number, body: unknown): RequestError {
  if (isErrorBody(body)) return new RequestError(status, body);
  return new RequestError(status, { code: "internal_error", message: getErrorMessage(null) });
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Returns the text to show for `error`. A programming error's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RequestError) return error.message;
  return formatErrorMessage("internal_error", getLanguage());
}

/** The rejection handler of a background request that nobody waits for. */
export function ignoreError(): void {}
