import type { Locator } from "@playwright/test";

/** Clicks `button` and answers the file picker that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  buffer: Buffer,
  mimeType = "application/octet-stream",
) {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles({ name, buffer, mimeType });
}
