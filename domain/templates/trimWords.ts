import { fromPoints, type LengthUnit, type Trim } from './trim';

export const UNIT_DECIMALS = { mm: 2, in: 3 } as const;

export function formatLength(points: number, unit: LengthUnit): string {
  const digits = { maximumFractionDigits: UNIT_DECIMALS[unit] };
  return fromPoints(points, unit).toLocaleString(undefined, digits);
}

/** "3.5 × 2 in" */
export function formatTrim({ width, height, unit }: Trim): string {
  return `${formatLength(width, unit)} × ${formatLength(height, unit)} ${unit}`;
}
