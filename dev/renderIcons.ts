/** Renders the app's icons from client/assets/logo.svg. Run with `npx tsx dev/renderIcons.ts`. */
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const TRANSPARENT = "#00000000";

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../client/assets/${fileName}`, import.meta.url));
}

/** Returns a PNG of `canvasSize` pixels with the logo centred at `logoSize` pixels. */
function renderLogo(canvasSize: number, logoSize: number): Promise<Buffer> {
  const margin = (canvasSize - logoSize) / 2;
  return sharp(getAssetPath("logo.svg"), { density: 1200 })
    .resize(logoSize)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT })
    .png()
    .toBuffer();
}

await sharp(await renderLogo(1024, 660))
  .flatten({ background: "#EEF0F9" })
  .toFile(getAssetPath("icon.png"));
// Android masks an adaptive icon to a circle of 61% of its width.
await sharp(await renderLogo(1024, 440)).toFile(getAssetPath("adaptive-icon.png"));
await sharp(await renderLogo(1024, 700)).toFile(getAssetPath("splash-icon.png"));
await sharp(await renderLogo(64, 60)).toFile(getAssetPath("favicon.png"));

// Android draws only the alpha channel of a notification icon, so the letter is cut out.
const flatLogo = await sharp(await renderLogo(96, 80))
  .flatten({ background: "#FFFFFF" })
  .negate()
  .toBuffer();
const alphaChannel = await sharp(flatLogo).linear(1.2).extractChannel("green").toBuffer();
await sharp({ create: { width: 96, height: 96, channels: 3, background: "#FFFFFF" } })
  .joinChannel(alphaChannel)
  .toFile(getAssetPath("notification-icon.png"));
