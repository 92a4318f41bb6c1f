import type { Language } from "@foyer/contract/core/language";
import type { Role } from "@foyer/contract/core/roles";
import { test as base, expect } from "@playwright/test";
import type { BrowserContext, Page, Route } from "@playwright/test";
import { TOKEN_STORAGE_KEY } from "../../../dev/browserSettings.ts";
import { startTestServer } from "../../support/testServer.ts";
import type { TestServer, TestServerOptions } from "../../support/testServer.ts";
import { recordProblems } from "./problems.ts";

export { expect };

export interface AppOptions {
  /** The test login of a role, or an API client. Signed out when omitted. */
  user?: Role | { token: string };
  path?: string;
  theme?: "light" | "dark";
  language?: Language;
  viewport?: { width: number; height: number };
  timeZone?: string;
  permissions?: string[];
  hasPanel?: boolean;
  /** Runs before the first navigation. */
  prepare?: (page: Page) => Promise<unknown>;
}

export interface OpenedApp {
  page: Page;
  setOffline: (isOffline: boolean) => Promise<void>;
}

export type OpenApp = (options?: AppOptions) => Promise<OpenedApp>;

/** A phone has its bundle when offline, so the test process fetches it for the browser. */
async function relayRequest(route: Route) {
  await route.fulfill({ response: await route.fetch() });
}

export const test = base.extend<{
  serverOptions: TestServerOptions;
  server: TestServer;
  openApp: OpenApp;
}>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  openApp: async ({ browser, server }, use) => {
    const appOrigin = new URL(process.env.APP_URL!).origin;
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await use(async ({ user, path = "/", hasPanel = false, prepare, ...device } = {}) => {
      const session = typeof user === "string" ? await server.signInAs(user) : user;
      const localStorage = session ? [{ name: TOKEN_STORAGE_KEY, value: session.token }] : [];
      const context = await browser.newContext({
        baseURL: appOrigin,
        colorScheme: device.theme ?? "light",
        locale: device.language === "fr" ? "fr-FR" : "en-GB",
        viewport: device.viewport ?? { width: 390, height: 844 },
        timezoneId: device.timeZone ?? "Europe/Paris",
        // Chromium takes a page that was relayed while offline for a public site.
        permissions: ["local-network-access", ...(device.permissions ?? [])],
        storageState: { cookies: [], origins: [{ origin: appOrigin, localStorage }] },
      });
      contexts.push(context);
      await recordProblems(context, [appOrigin, server.url], problems);
      // Unconnected, so that a dev server cannot reload the page during a test.
      await context.routeWebSocket(
        (url) => url.host === new URL(appOrigin).host,
        () => {},
      );
      await context.addInitScript((foyerSettings) => Object.assign(globalThis, { foyerSettings }), {
        serverUrl: server.url,
        hasPanel,
      });

      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return {
        page,
        async setOffline(isOffline) {
          if (isOffline) await context.route(`${appOrigin}/**`, relayRequest);
          await context.setOffline(isOffline);
          if (!isOffline) await context.unroute(`${appOrigin}/**`, relayRequest);
        },
      };
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: "ignoreErrors" });
      await context.close();
    }
    expect([...new Set(problems)]).toEqual([]);
  },
});
