import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { Refusal } from '../calls/refusal';
import { LIMITS } from '../limits';

const MB = 2 ** 20;

export const LEAST_DPI = 150;
/** In pixels. A larger image is scaled down to it. */
export const LONGEST_IMAGE_SIDE = 7_200;

/**
 * Shares of a print file for what cannot be made smaller. They are checked on the way in, and
 * images are compressed to fit what is left.
 */
const PRINT_BUDGET_MB = { backgrounds: 15, profile: 7 } as const;

export function requireBackgroundsFit(fileSizes: number[]): void {
  const { backgrounds } = PRINT_BUDGET_MB;
  if (sum(fileSizes) <= backgrounds * MB) return;
  const limit = `A template's PDF backgrounds can be at most ${backgrounds} MB in all`;
  throw new Refusal('overLimit', `${limit}. Export them with images at 300 dpi`);
}

/** Why these print copies are too much for one piece, if they are. */
export function imagesRefusal(
  what: 'images' | 'photos',
  files: { size: number }[],
): Refusal | null {
  if (sumBy(files, file => file.size) <= LIMITS.artworkImageBytes) return null;
  const limit = `A design's ${what} can be at most ${LIMITS.artworkImageBytes / MB} MB in all`;
  return new Refusal('overLimit', `${limit}. Use fewer or smaller ones`);
}

export function requireProfileFits(packedSize: number): void {
  const { profile } = PRINT_BUDGET_MB;
  if (packedSize <= profile * MB) return;
  throw new Refusal('overLimit', `A profile can take at most ${profile} MB of a print file`);
}
