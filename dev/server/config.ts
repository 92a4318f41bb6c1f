import path from "node:path";
import { parseConfig } from "@foyer/server/config/environment";
import type { Config } from "@foyer/server/config/environment";
import dotenv from "dotenv";
import { DEV_EMAIL_DOMAIN, getTestLoginEmail } from "../contract.ts";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");

/** Holds what development generates: uploads, certificates, exports. Git ignores it. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, ".data");

dotenv.config({ path: path.join(ROOT_DIRECTORY, ".env"), quiet: true });

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/foyer_dev";

export type Environment = Record<string, string | undefined>;

export function createDevConfig(environment: Environment): Config {
  return parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    HOST: "127.0.0.1",
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, "media"),
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT || 3000}`,
    APP_SECRET: "development-secret-never-used-in-production",
    SCHOOL_NAME: "Bellecombe Institute",
    SCHOOL_TIME_ZONE: "Europe/Paris",
    ALLOWED_EMAIL_DOMAINS: DEV_EMAIL_DOMAIN,
    ADMIN_EMAILS: getTestLoginEmail("admin"),
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: `Foyer <foyer@${DEV_EMAIL_DOMAIN}>`,
    CONTACT_EMAIL: `union@${DEV_EMAIL_DOMAIN}`,
    MAP_CENTER: "45.783, 4.873",
    LOG_LEVEL: "warn",
    ...environment,
  });
}
