import type { Page } from "@playwright/test";

export const TILE_URL_PATTERN = "https://api.mapbox.com/**";
const BLANK_TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>`;

const IFRAME_API_SCRIPT = `
  window.YT = { Player: class { constructor(iframe, { events }) { window.playerEvents = events; events.onReady({}); } } };
  onYouTubeIframeAPIReady();`;

export function mockTiles(page: Page) {
  return page.route(TILE_URL_PATTERN, (route) =>
    route.fulfill({ contentType: "image/svg+xml", body: BLANK_TILE }),
  );
}

/** The player reports that it is ready, and exposes its handlers as `window.playerEvents`. */
export async function mockYouTube(page: Page) {
  await page.route("https://www.youtube.com/embed/*", (route) =>
    route.fulfill({ contentType: "text/html", body: "Player" }),
  );
  await page.route("https://www.youtube.com/iframe_api", (route) =>
    route.fulfill({ contentType: "text/javascript", body: IFRAME_API_SCRIPT }),
  );
}
