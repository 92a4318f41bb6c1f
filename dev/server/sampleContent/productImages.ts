import { renderSvgImage } from "./images.ts";

/** The app's archway, `size` wide and centred on (`centerX`, `centerY`). It needs no font. */
function drawLogo(
  centerX: number,
  centerY: number,
  size: number,
  fill: string,
  ink: string,
): string {
  return `<g transform="translate(${centerX} ${centerY}) scale(${size / 40})">
    <path d="M-20 22V-2a20 20 0 0 1 40 0v24z" fill="${fill}"/>
    <path d="M-6 13V-8H8M-6 2H5" fill="none" stroke="${ink}" stroke-width="5"/></g>`;
}

function drawDots(points: [number, number][], radius: number, fill: string): string {
  return points
    .map(
      ([centerX, centerY]) =>
        `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${fill}"/>`,
    )
    .join("");
}

function drawGrid(columnCount: number, rowCount: number, step: number, fill: string): string {
  return Array.from({ length: columnCount * rowCount }, (_value, index) => {
    const position = `x="${(index % columnCount) * step}" y="${Math.floor(index / columnCount) * step}"`;
    return `<rect ${position} width="${step - 9}" height="${step - 9}" rx="5" fill="${fill}"/>`;
  }).join("");
}

/** Shapes on a canvas of 400 by 300. */
const SHAPES = {
  cookie: `<circle cx="200" cy="156" r="100" fill="#b97a3c"/><circle cx="197" cy="150" r="96" fill="#dfa560"/>
    ${drawDots(
      [
        [160, 100],
        [222, 90],
        [256, 146],
        [196, 150],
        [138, 164],
        [176, 210],
        [232, 200],
      ],
      12,
      "#4d2a17",
    )}
    ${drawDots(
      [
        [190, 112],
        [232, 122],
        [164, 140],
        [222, 168],
        [202, 224],
        [126, 128],
        [266, 184],
      ],
      4,
      "#b97a3c",
    )}`,
  crisps: `<path d="M124 40h152q-14 30 0 110q6 60 0 112H124q-6-52 0-112q14-80 0-110z" fill="#1f6fc4"/>
    <path d="M124 47h152M124 255h152" stroke="#134a86" stroke-width="14" stroke-dasharray="4 2"/>
    <rect x="152" y="78" width="96" height="26" rx="13" fill="#fff"/><circle cx="200" cy="176" r="56" fill="#e8f3ff"/>
    <g fill="#f7c948" stroke="#d9a021" stroke-width="3"><ellipse cx="184" cy="168" rx="34" ry="22" transform="rotate(-35 184 168)"/>
    <ellipse cx="214" cy="188" rx="34" ry="22" transform="rotate(20 214 188)"/></g>`,
  chocolate: `<g transform="rotate(14 200 150)"><rect x="138" y="42" width="124" height="200" rx="8" fill="#4a2616"/>
    <g transform="translate(147 51)">${drawGrid(3, 3, 38, "#6d3b22")}</g>
    <path d="M132 132l26-14 24 14 30-16 26 14 30-10v40H132z" fill="#dfe3ea"/>
    <rect x="132" y="144" width="136" height="108" rx="6" fill="#c8283c"/><ellipse cx="200" cy="198" rx="44" ry="24" fill="#ffe2a8"/></g>`,
  waffle: `<g transform="rotate(-12 200 150)"><rect x="96" y="72" width="208" height="172" rx="34" fill="#b9742a"/>
    <rect x="96" y="62" width="208" height="172" rx="34" fill="#eab45e"/><g transform="translate(114 80)">${drawGrid(5, 4, 36, "#c98633")}</g></g>`,
  coffee: `<path d="M136 78h128l-16 184h-96z" fill="#fff"/><path d="M138 128h124l-8 88H146z" fill="#a86a3a"/>
    <path d="M144 42h112l8 24H136z" fill="#3a2c28"/><rect x="126" y="62" width="148" height="18" rx="7" fill="#2a1f1c"/>
    <ellipse cx="200" cy="172" rx="18" ry="25" fill="#4a2616"/><path d="M200 148q-10 14 0 24t0 24" fill="none" stroke="#a86a3a" stroke-width="4"/>`,
  can: `<rect x="154" y="38" width="92" height="224" rx="10" fill="#b9c0cc"/>
    <path d="M154 52h92l10 18v166l-10 16h-92l-10-16V70z" fill="#f08a24"/><rect x="154" y="74" width="9" height="158" rx="4" fill="#fff" opacity=".35"/>
    <circle cx="203" cy="160" r="34" fill="#ffd9ae"/><path d="M203 128q-16 32 0 64" fill="none" stroke="#f5a95c" stroke-width="4"/>
    <path d="M203 128q2-30 34-28q-4 30-34 28z" fill="#2f8a4a"/>`,
  bottle: `<path d="M184 50h32v26q30 22 30 56v116q0 14-14 14h-64q-14 0-14-14V132q0-34 30-56z" fill="#f6e05a"/>
    <rect x="180" y="32" width="40" height="24" rx="5" fill="#2f8a4a"/><rect x="154" y="146" width="92" height="82" fill="#fff"/>
    <circle cx="200" cy="187" r="28" fill="#fbee9a" stroke="#e9c51c" stroke-width="6"/>
    <path d="M176 187h48M188 166l24 42M212 166l-24 42" stroke="#fff" stroke-width="3"/>`,
  hoodie: `<path d="M160 68l-46 20q-12 6-16 22l-26 122 30 8 30-98v118h136V142l30 98 30-8-26-122q-4-16-16-22l-46-20z" fill="#6428c8"/>
    <path d="M154 72q0-42 46-42t46 42q-16 30-46 34q-30-4-46-34z" fill="#7a45d8"/><path d="M172 66q28-28 56 0q-8 24-28 30q-20-6-28-30z" fill="#3d1583"/>
    <path d="M166 200h68l14 40h-96zM132 248h136v14H132z" fill="#521fa8"/>
    <path d="M184 102v26M216 102v26" stroke="#fff" stroke-width="4" stroke-linecap="round"/>${drawLogo(200, 162, 40, "#fff", "#6428c8")}`,
  tote: `<path d="M164 120V70a36 36 0 0 1 72 0v50" fill="none" stroke="#cdb88f" stroke-width="11"/>
    <path d="M122 108h156l8 154H114z" fill="#f6ecd6"/><path d="M122 122h156" stroke="#cdb88f" stroke-width="2" stroke-dasharray="6 4"/>
    ${drawLogo(200, 188, 66, "#6428c8", "#f6ecd6")}`,
  mug: `<path d="M250 120h18a44 44 0 0 1 0 92h-18" fill="none" stroke="#eef0f6" stroke-width="20"/>
    <path d="M112 84h146v150q0 28-28 28h-90q-28 0-28-28z" fill="#fff"/><ellipse cx="185" cy="84" rx="73" ry="16" fill="#eef0f6"/>
    <ellipse cx="185" cy="85" rx="63" ry="10" fill="#6428c8"/>${drawLogo(185, 176, 64, "#6428c8", "#fff")}`,
};
export type ProductShape = keyof typeof SHAPES;

export function drawProductImage(shape: ProductShape, backgroundHue: number): Promise<Buffer> {
  return renderSvgImage(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 400 300">
    <rect width="400" height="300" fill="hsl(${backgroundHue},62%,84%)"/>
    <ellipse cx="200" cy="264" rx="104" ry="11" fill="hsl(${backgroundHue},45%,72%)"/>
    ${SHAPES[shape]}
  </svg>`);
}
