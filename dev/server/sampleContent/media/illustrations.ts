import { renderSvgImage } from "../images.ts";

const RIDGE_COUNT = 5;

function drawRidge(hue: number, ridgeIndex: number): string {
  const points = Array.from({ length: 13 }, (_value, index) => {
    const variation = ((index * 53 + ridgeIndex * 97 + hue * (index + 1)) % 70) + (index % 2) * 45;
    return `${index * 100},${520 + ridgeIndex * 95 + variation}`;
  });
  const color = `hsl(${hue + 20 - ridgeIndex * 6},48%,${58 - ridgeIndex * 11}%)`;
  return `<polygon points="0,1200 ${points.join(" ")} 1200,1200" fill="${color}"/>`;
}

/** Draws mountain ridges at dusk around `hue` (0 to 360). */
export function drawLandscapeImage(hue: number, width = 1200, height = 675): Promise<Buffer> {
  const ridges = Array.from({ length: RIDGE_COUNT }, (_value, index) => drawRidge(hue, index));
  return renderSvgImage(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 1200 1200" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="0.55">
      <stop stop-color="hsl(${hue},60%,30%)"/><stop offset="1" stop-color="hsl(${hue + 60},90%,80%)"/>
    </linearGradient>
    <rect width="1200" height="1200" fill="url(#sky)"/>
    <circle cx="${420 + hue * 1.3}" cy="500" r="105" fill="#FFF4DA"/>
    ${ridges.join("")}
  </svg>`);
}
