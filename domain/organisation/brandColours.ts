import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** WCAG AA for text is 4.5; the rest is room for rounding. */
const READABLE_CONTRAST = 4.6;

/** `share` of the way from one colour to another. */
export function blend(from: string, to: string, share: number): string {
  const [a, b] = [colord(from).toRgb(), colord(to).toRgb()];
  const channel = (key: 'r' | 'g' | 'b'): number => a[key] + (b[key] - a[key]) * share;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** Black or white. One of them reaches AA on any fill. */
export function inkOn(fill: string): string {
  const colour = colord(fill);
  return colour.contrast('#ffffff') >= colour.contrast('#000000') ? '#ffffff' : '#000000';
}

/** The colour, darkened or lightened just enough to stand out from every ground. */
export function standingOut(
  colour: string,
  grounds: [string, ...string[]],
  contrast = READABLE_CONTRAST,
): string {
  const ink = inkOn(grounds[0]);
  for (let share = 0; share < 1; share += 0.04) {
    const candidate = blend(colour, ink, share);
    if (grounds.every(ground => colord(candidate).contrast(ground) >= contrast)) return candidate;
  }
  return ink;
}
