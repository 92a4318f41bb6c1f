import { exitOnStartupError } from "@foyer/server/config/StartupError";
import { closeOnSignals, startListening } from "@foyer/server/lifecycle";
import { getTestLoginEmail, TEST_LOGIN_ROLES } from "../contract.ts";
import { createDevApp } from "./createDevApp.ts";

async function main(): Promise<void> {
  // A production `.env` in the same checkout must not lock the test logins out.
  const { ALLOWED_EMAIL_DOMAINS, ADMIN_EMAILS, SCHOOL_TIME_ZONE, ...environment } = process.env;
  const { app } = await createDevApp(environment);
  closeOnSignals(app);
  console.log(`API: ${await startListening(app)}`);
  console.log(`Test logins: ${TEST_LOGIN_ROLES.map(getTestLoginEmail).join(", ")}`);
}

main().catch(exitOnStartupError);
