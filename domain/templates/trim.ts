import * as z from 'zod';

const POINTS_PER = { mm: 72 / 25.4, in: 72 } as const;
export type LengthUnit = keyof typeof POINTS_PER;

export const toPoints = (length: number, unit: LengthUnit): number => length * POINTS_PER[unit];
export const fromPoints = (points: number, unit: LengthUnit): number => points / POINTS_PER[unit];

// A PDF page is at most 200 inches a side, bleed and marks included.
const side = z.number().min(18, 'Use at least 0.25 in').max(14_040, 'Use at most 195 in');

/** In points, like every length in a template. `unit` is the one that people see. */
export const trimSchema = z.object({ width: side, height: side, unit: z.enum(['mm', 'in']) });
export type Trim = z.infer<typeof trimSchema>;

function trimOf(width: number, height: number, unit: LengthUnit): Trim {
  return { width: toPoints(width, unit), height: toPoints(height, unit), unit };
}

export const TRIM_PRESETS = {
  'Business card': trimOf(3.5, 2, 'in'),
  'European business card': trimOf(85, 55, 'mm'),
  Postcard: trimOf(6, 4, 'in'),
  'Shelf sign': trimOf(7, 5, 'in'),
  Letter: trimOf(8.5, 11, 'in'),
  Poster: trimOf(18, 24, 'in'),
  A6: trimOf(105, 148, 'mm'),
  A4: trimOf(210, 297, 'mm'),
  A2: trimOf(420, 594, 'mm'),
};
