import type { Glyph } from 'fontkit';

const LETTERS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};
/** Points are rounded before they are subtracted, so that no error builds up along an outline. */
const STEPS_IN_A_POINT = 1_000;

const latest = new WeakMap<Glyph, { scale: number; outline: string }>();

function trace(glyph: Glyph, scale: number): string {
  let outline = '';
  let pen = [0, 0];
  let start = pen;
  for (const { command, args } of glyph.path.scale(scale, -scale).commands) {
    const points = args.map(each => Math.round(each * STEPS_IN_A_POINT));
    const moves = points.map((each, at) => (each - (pen[at % 2] ?? 0)) / STEPS_IN_A_POINT);
    outline += LETTERS[command] + moves.join(' ');
    pen = command === 'closePath' ? start : points.slice(-2);
    if (command === 'moveTo') start = pen;
  }
  return outline;
}

/** SVG path data relative to the glyph's origin, so that one tracing serves wherever it stands. */
export function glyphOutline(glyph: Glyph, scale: number): string {
  let traced = latest.get(glyph);
  if (traced?.scale !== scale)
    latest.set(glyph, (traced = { scale, outline: trace(glyph, scale) }));
  return traced.outline;
}
