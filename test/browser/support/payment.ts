import type { Page } from "@playwright/test";

type PaymentOutcome = "succeed" | "decline";

/** Acts as the cardholder on the test payment page in the open sheet. */
export async function submitPaymentPage(page: Page, outcome: PaymentOutcome = "succeed") {
  const name = outcome === "succeed" ? /^Pay/ : /^(Decline|Refuser)/;
  await page.frameLocator("dialog iframe").getByRole("button", { name }).click();
}

/** Presses Pay on the Checkout screen, then submits the payment page. */
export async function payInSheet(page: Page, outcome: PaymentOutcome = "succeed") {
  await page.getByRole("button", { name: /^Pay/ }).click();
  await submitPaymentPage(page, outcome);
}
