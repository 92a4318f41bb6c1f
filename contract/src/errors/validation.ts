import type * as z from "zod";
import type { Language } from "../core/language.ts";
import { formatErrorMessage } from "./table.ts";
import type { ErrorCode, ErrorDetails } from "./table.ts";

interface IssueDescription {
  code: ErrorCode;
  details?: ErrorDetails;
}

/** Returns `.refine()` options that report `code` from the error table, beside `field` if given. */
export function createIssue(
  code: ErrorCode,
  { field, details }: { field?: string; details?: ErrorDetails } = {},
): { params: IssueDescription; path?: string[] } {
  const params = { code, details };
  return field ? { params, path: [field] } : { params };
}

function describeIssue(issue: z.core.$ZodRawIssue): IssueDescription {
  if (issue.code === "custom" && issue.params) return issue.params as IssueDescription;
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return { code: "required" };
  }
  switch (issue.code) {
    case "too_small": {
      const details = { minimum: issue.minimum };
      if (issue.origin === "string") return { code: "text_too_short", details };
      return { code: issue.origin === "array" ? "too_few_items" : "number_too_small", details };
    }
    case "too_big": {
      const details = { maximum: issue.maximum };
      if (issue.origin === "string") return { code: "text_too_long", details };
      return { code: issue.origin === "array" ? "too_many_items" : "number_too_large", details };
    }
    case "invalid_format":
      return { code: issue.format === "email" ? "invalid_email" : "invalid_value" };
    case "invalid_type":
      return { code: issue.expected === "int" ? "invalid_integer" : "invalid_value" };
    default:
      return { code: "invalid_value" };
  }
}

/** Returns the Zod error map that forms and the server both parse with. */
export function createErrorMap(language: Language): z.core.$ZodErrorMap {
  return (issue) => {
    const { code, details } = describeIssue(issue);
    return formatErrorMessage(code, language, details);
  };
}
