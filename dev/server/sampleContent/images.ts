import sharp from "sharp";

export function renderSvgImage(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Draws an abstract cover of stage lights around `hue` (0 to 360). */
export function drawCoverImage(hue: number, width = 1200, height = 675): Promise<Buffer> {
  const lights = Array.from({ length: 14 }, (_value, index) => {
    const centerX = (index * 37 + hue) % 100;
    const centerY = (index * index * 13 + hue * 3) % 100;
    return `<circle cx="${centerX}%" cy="${centerY}%" r="${2 + ((index * 7) % 9)}%" fill="white" opacity="0.06"/>`;
  });
  return renderSvgImage(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="low" cx="12%" cy="88%" r="65%">
      <stop stop-color="hsl(${(hue + 330) % 360},80%,52%)"/><stop offset="1" stop-color="hsl(${hue},70%,30%)" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="high" cx="82%" cy="22%" r="55%">
      <stop stop-color="hsl(${(hue + 60) % 360},85%,64%)"/><stop offset="1" stop-color="hsl(${hue},70%,30%)" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="hsl(${hue},62%,24%)"/>
    <rect width="100%" height="100%" fill="url(#low)"/>
    <rect width="100%" height="100%" fill="url(#high)"/>
    ${lights.join("")}
  </svg>`);
}
