const LONG_SIDE = 900;
const MARGIN = 22;

export const rect = (x: number, y: number, w: number, h: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const circle = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, colour: string, width: number, dashes = 'none') =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const placed = (x: number, y: number, scale: number, ...parts: string[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;

export const turned = (degrees: number, ...parts: string[]) =>
  `<g transform="rotate(${degrees})">${parts.join('')}</g>`;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const circlePath = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const boxPath = (w: number, h: number, r = 0) =>
  `M${r} 0H${w - r}Q${w} 0 ${w} ${r}V${h - r}Q${w} ${h} ${w - r} ${h}H${r}Q0 ${h} 0 ${h - r}V${r}Q0 0 ${r} 0Z`;

let cuts = 0;

/** Trims the parts to an outline, as a die would. An inner loop makes a hole. */
function cut(outline: string, ...parts: string[]) {
  const id = `cut${++cuts}`;
  return `<clipPath id="${id}"><path d="${outline}" clip-rule="evenodd"/></clipPath>
    <g clip-path="url(#${id})">${parts.join('')}</g>`;
}

/** A cut piece of stock. Its shadow is stacked strokes, which render far faster than a blur. */
export const piece = (outline: string, stock: string, ...parts: string[]) =>
  placed(
    0,
    3,
    1,
    repeat(5, step => stroke(outline, '#00000007', 7 + step * 4)),
  ) + cut(outline, shape(outline, stock), ...parts);

/** A finished catalog image, with a transparent edge. */
export function picture(w: number, h: number, ...parts: string[]) {
  const [width, height] = [w + 2 * MARGIN, h + 2 * MARGIN];
  const scale = LONG_SIDE / Math.max(width, height);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-MARGIN} ${-MARGIN} ${width} ${height}"
    width="${Math.round(width * scale)}" height="${Math.round(height * scale)}">${parts.join('')}</svg>`;
}

/** A square logo, drawn on a grid of 100. */
export const logo = (ground: string, ...parts: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="512" height="512">
    ${rect(0, 0, 100, 100, ground, 24)}${parts.join('')}</svg>`;
