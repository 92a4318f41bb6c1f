import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import axe from "axe-core";

/** Fails on any serious or critical axe violation. Retries, since a fade-in lowers the contrast. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  await expect(async () => {
    const { violations } = await page.evaluate<axe.AxeResults>(
      "axe.run({ iframes: false, resultTypes: ['violations'] })",
    );
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    expect(seriousViolations).toEqual([]);
  }).toPass({ timeout: 20_000, intervals: [500, 5000] });
}
