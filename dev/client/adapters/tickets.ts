import type { TicketsAdapters } from "@foyer/client/src/adapters/tickets";
import { FONT_FAMILIES, PALETTES } from "@foyer/client/src/components/theme/tokens";
import { i18n } from "@foyer/client/src/translations/i18n";

const PAYMENT_FINISHED_MESSAGE = "foyer-payment-finished";

function presentPage(paymentUrl: string): Promise<void> {
  const dialog = document.createElement("dialog");
  dialog.ariaLabel = i18n.t("tickets.checkout.payment");
  dialog.style.cssText = `display: flex; flex-direction: column; width: 358px; height: 520px; margin: auto; border-radius: 24px; box-shadow: 0 0 0 100vmax #0007; background: ${PALETTES.light.background}`;

  const closeButton = document.createElement("button");
  closeButton.textContent = i18n.t("common.close");
  closeButton.style.cssText = `align-self: end; padding: 14px 20px; color: ${PALETTES.light.accent}; font: 15px ${FONT_FAMILIES.semibold}`;
  closeButton.addEventListener("click", () => dialog.close());

  const frame = document.createElement("iframe");
  frame.title = dialog.ariaLabel;
  frame.src = paymentUrl;
  frame.style.flex = "1";

  function handleMessage({ source, data }: MessageEvent<{ type?: string } | null>): void {
    if (source === frame.contentWindow && data?.type === PAYMENT_FINISHED_MESSAGE) dialog.close();
  }

  dialog.append(closeButton, frame);
  document.body.append(dialog);
  window.addEventListener("message", handleMessage);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      window.removeEventListener("message", handleMessage);
      dialog.remove();
      resolve();
    });
  });
}

export const browserTicketsAdapters: TicketsAdapters = {
  paymentSheet: { presentPage },
  shareText: async (message) => window.prompt(i18n.t("common.share"), message),
  // A web page has no access to the screen's brightness.
  maximizeBrightness: () => () => undefined,
};
