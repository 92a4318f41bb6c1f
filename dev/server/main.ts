import { exitOnStartupError } from "@foyer/server/config/StartupError";
import { closeOnSignals, startListening } from "@foyer/server/lifecycle";
import { getTestLoginEmail, TEST_LOGIN_ROLES } from "../contract.ts";
import { createDevApp } from "./createDevApp.ts";

async function main(): Promise<void> {
  const { app } = await createDevApp(process.env);
  closeOnSignals(app);
  console.log(`API: ${await startListening(app)}`);
  console.log(`Test logins: ${TEST_LOGIN_ROLES.map(getTestLoginEmail).join(", ")}`);
}

main().catch(exitOnStartupError);
