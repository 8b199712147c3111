import { colord } from 'colord';
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sum from 'lodash/sum';
import type { Swatch } from './brandKit';

type Inks = Swatch['cmyk'];

/**
 * How each overprint of solid inks looks on coated paper, as PDF readers show it, in sRGB. An
 * index's four bits are its inks. A level below zero is beyond what a screen can show.
 */
const OVERPRINTS = [
  [255, 255, 255],
  [35, 31, 32],
  [255, 241, 0],
  [25, 26, 0],
  [237, 2, 140],
  [21, 0, 0],
  [238, 29, 35],
  [23, 0, -10],
  [-45, 174, 239],
  [-25, 4, 36],
  [0, 165, 79],
  [-20, 4, 0],
  [46, 48, 146],
  [0, -5, 0],
  [54, 53, 57],
  [0, 0, 0],
];
/** More ink than this does not dry. */
const MOST_INK = 300;

/** Neugebauer's model: halftone dots overlap by chance, and the eye mixes the overprints. */
function levelsOf(inks: number[]): number[] {
  const shareOf = (overprint: number): number =>
    inks.reduce((share, ink, at) => (share * (overprint & (8 >> at) ? ink : 100 - ink)) / 100, 1);
  return [0, 1, 2].map(channel =>
    Math.max(0, sum(OVERPRINTS.map((levels, index) => (levels[channel] ?? 0) * shareOf(index)))),
  );
}

export function colourOfInks(inks: Inks): string {
  const [r = 0, g = 0, b = 0] = levelsOf(inks);
  return colord({ r, g, b }).toHex();
}

/** The inks that come nearest to a screen colour. A brand's own ink values belong in its kit. */
export function inksFor(colour: string): Inks {
  const { r, g, b } = colord(colour).toRgb();
  const wanted = [r, g, b];
  const miss = (inks: Inks): number =>
    sum(inks) > MOST_INK
      ? Infinity
      : Math.hypot(...levelsOf(inks).map((level, channel) => level - (wanted[channel] ?? 0)));

  const peak = Math.max(r, g, b);
  const guess = (level: number, of = peak): number => (of ? Math.round(100 * (1 - level / of)) : 0);
  let best: Inks = [guess(r), guess(g), guess(b), guess(peak, 255)];
  for (;;) {
    const from = best;
    const nudged = [0, 1, 2, 3].flatMap(which =>
      [-1, 1].map(
        by => from.map((ink, at) => clamp(at === which ? ink + by : ink, 0, 100)) as Inks,
      ),
    );
    best = minBy([from, ...nudged], miss) ?? from;
    if (best === from) return best;
  }
}
