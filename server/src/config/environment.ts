import { accountEmailSchema } from "@foyer/contract/auth";
import { parseCoordinates } from "@foyer/contract/coordinates";
import { emailSchema } from "@foyer/contract/core/fields";
import * as z from "zod";
import { StartupError } from "./StartupError.ts";

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(itemSchema).min(1));
}

const timeZoneSchema = z.string().transform((timeZone, parseContext) => {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    parseContext.addIssue("unknown time zone");
    return z.NEVER;
  }
});

const domainSchema = z
  .string()
  .toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ""))
  .regex(z.regexes.domain);

const webUrlSchema = z.url({ protocol: /^https?$/ });

const coordinatesSchema = z.string().transform((text, context) => {
  const result = parseCoordinates(text);
  if ("coordinates" in result) return result.coordinates;
  context.addIssue({ code: "custom", message: result.errorCode });
  return z.NEVER;
});

/** Each description completes the sentence "set it to …". */
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, such as postgres://foyer:password@localhost:5432/foyer"),
  DATABASE_POOL_SIZE: z.coerce
    .number()
    .int()
    .min(2)
    .default(10)
    .describe("a connection count of 2 or more"),
  HOST: z.string().default("0.0.0.0").describe("the address to listen on"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe("a TCP port number"),
  MEDIA_DIRECTORY: z.string().describe("a writable directory for uploaded files"),
  PUBLIC_URL: webUrlSchema
    .overwrite((url) => url.replace(/\/+$/, ""))
    .describe("the http(s) address at which phones reach this server"),
  APP_SECRET: z
    .string()
    .min(32)
    .describe("32 or more random characters, for example from `openssl rand -hex 32`"),
  SCHOOL_NAME: z.string().describe("the school's name"),
  SCHOOL_TIME_ZONE: timeZoneSchema.describe("an IANA time zone, such as Europe/Paris"),
  ALLOWED_EMAIL_DOMAINS: createListSchema(domainSchema).describe(
    "the school's e-mail domains, separated by commas",
  ),
  ADMIN_EMAILS: createListSchema(accountEmailSchema).describe(
    "the first admins' e-mail addresses, separated by commas",
  ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe("the mail server's address, such as smtps://user:password@mail.example.org"),
  MAIL_FROM: z.string().includes("@").describe("the sender, such as Foyer <foyer@example.org>"),
  CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .default("EUR")
    .describe("an ISO 4217 code, such as EUR"),
  TRUST_PROXY: z.string().default("loopback").describe("the reverse proxies' addresses"),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info", "debug"])
    .default("info")
    .describe("silent, error, warn, info or debug"),
  CONTACT_EMAIL: emailSchema.optional().describe("the union's e-mail address"),
  TERMS_URL: webUrlSchema.optional().describe("the http(s) address of the terms"),
  PRIVACY_URL: webUrlSchema.optional().describe("the http(s) address of the privacy policy"),
  MAP_CENTER: coordinatesSchema.optional().describe("latitude and longitude, such as 45.78, 4.87"),
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith("pk.")
    .optional()
    .describe("a public Mapbox token, which starts with pk."),
  PAYMENT_GATEWAY_MODULE: z.string().optional(),
  PUSH_SENDER_MODULE: z.string().optional(),
  PASS_CERTIFICATE_FILE: z.string().optional(),
  PASS_KEY_FILE: z.string().optional(),
  PASS_KEY_PASSPHRASE: z.string().optional(),
  PASS_WWDR_FILE: z.string().optional(),
});

export type Config = z.output<typeof environmentSchema>;

/** Validates `environment`. A blank value counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = environmentSchema.safeParse(values);
  if (result.success) return result.data;

  const names = new Set(result.error.issues.map((issue) => issue.path[0] as keyof Config));
  const lines = [...names].map((name) => {
    const problem = values[name] === undefined ? "missing" : "invalid";
    return `${name} is ${problem}: set it to ${environmentSchema.shape[name].description}`;
  });
  throw new StartupError(lines.join("\n"));
}
