import type { Language, Localized } from "@foyer/contract/core/language";
import { formatAmount } from "@foyer/contract/core/money";
import type { Config } from "@foyer/server/config/environment";
import type { FakePayment } from "../../test/fakes/paymentLedgers.ts";

const TEXTS = {
  en: {
    title: "Test payment",
    card: "Test card",
    notice: "No real money moves.",
    pay: "Pay",
    decline: "Decline the card",
    failure: "The server did not answer. Try again.",
  },
  fr: {
    title: "Paiement de test",
    card: "Carte de test",
    notice: "Aucun débit réel.",
    pay: "Payer",
    decline: "Refuser la carte",
    failure: "Le serveur n'a pas répondu. Réessayez.",
  },
} satisfies Localized<Record<string, string>>;

const STYLE = `
  :root { color-scheme: light dark; --surface: #fff; --muted-surface: #dfe4f3; --text: #171826;
    --muted-text: #555a70; --accent: #6428c8; --on-accent: #fff; --danger: #be1e2d }
  @media (prefers-color-scheme: dark) {
    :root { --surface: #23242d; --muted-surface: #30323e; --text: #f2f3f8; --muted-text: #a9aec2;
      --accent: #b697ff; --on-accent: #1b0b3b; --danger: #ff8a8f } }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--surface); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif }
  main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 420px;
    margin: auto; padding: 20px 16px; text-align: center }
  h1, .notice { color: var(--muted-text); font-size: 13px; font-weight: 500 }
  .amount { font-size: 36px; font-weight: 700 }
  .description { overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
  .card { display: grid; gap: 28px; padding: 16px 20px; border-radius: 16px; color: #fff;
    background: #2b1763 linear-gradient(135deg, #1d1145, #6428c8); text-align: left }
  .card p { display: flex; justify-content: space-between; align-items: center }
  .chip { width: 36px; height: 26px; border-radius: 6px; background: #f2c879 }
  .number { font-size: 17px; font-weight: 600; letter-spacing: 1px }
  button { min-height: 52px; border: 0; border-radius: 14px; background: var(--muted-surface);
    color: var(--text); font: inherit; font-size: 17px; font-weight: 600; cursor: pointer }
  button[value="succeed"] { background: var(--accent); color: var(--on-accent) }
  button:active, button:disabled { opacity: 0.7 }
  [role="alert"] { color: var(--danger) }`;

// In the browser app the page is in a frame and posts a message; on a phone it opens the return URL.
const SCRIPT = `
  const { clientSecret, returnUrl } = document.querySelector("main").dataset;
  const buttons = [...document.querySelectorAll("button")];
  async function submitOutcome(outcome) {
    for (const button of buttons) button.disabled = true;
    const response = await fetch("payments", {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ clientSecret, outcome }),
    }).catch(() => null);
    for (const button of buttons) button.disabled = false;
    document.querySelector("[role=alert]").hidden = Boolean(response?.ok);
    if (!response?.ok) return;
    if (parent === window) location.assign(returnUrl);
    else parent.postMessage({ type: "foyer-payment-finished" }, "*");
  }
  for (const button of buttons) button.addEventListener("click", () => submitOutcome(button.value));`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Renders what a processor's hosted payment page would show. */
export function renderPaymentPage(
  config: Config,
  payment: FakePayment,
  language: Language,
): string {
  const texts = TEXTS[language];
  const amount = formatAmount(payment.amount, config.CURRENCY, language);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${texts.title}</title>
<style>${STYLE}</style>
<main data-client-secret="${payment.clientSecret}" data-return-url="${escapeHtml(payment.returnUrl)}">
  <div>
    <h1>${texts.title} · ${escapeHtml(config.SCHOOL_NAME)}</h1>
    <p class="amount">${amount}</p>
    <p class="description">${escapeHtml(payment.description)}</p>
  </div>
  <div class="card">
    <p>${texts.card}<span class="chip"></span></p>
    <p><span class="number">•••• •••• 4242</span>12/34</p>
  </div>
  <p role="alert" hidden>${texts.failure}</p>
  <button value="succeed">${texts.pay} ${amount}</button>
  <button value="decline">${texts.decline}</button>
  <p class="notice">${texts.notice}</p>
</main>
<script type="module">${SCRIPT}</script>
</html>`;
}
