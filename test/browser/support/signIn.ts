import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import { devRoutes } from "../../../dev/contract.ts";
import type { TestServer } from "../../support/testServer.ts";

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel("School e-mail address").fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
}

/** Submits `email` on the Sign-in screen and returns the code that the server issued. */
export async function requestCode(page: Page, server: TestServer, email: string) {
  await submitEmail(page, email);
  await expect(page.getByRole("heading", { name: "Check your inbox" })).toBeVisible();
  const { code } = await server.anonymous.callRoute(devRoutes.getSignInCode, { query: { email } });
  return code;
}

export async function signInWithCode(page: Page, server: TestServer, email: string) {
  const code = await requestCode(page, server, email);
  await page.getByLabel("Sign-in code").fill(code);
}

export function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
