import { colord } from 'colord';
import type { Swatch } from './brandKit';

export const DEFAULT_FONT_IDS = ['inter', 'inter-bold', 'lato', 'lato-bold'] as const;
export type DefaultFontId = (typeof DEFAULT_FONT_IDS)[number];

/** A starting point by formula: a brand's own ink values belong in its kit. */
function cmykOf(hex: string): Swatch['cmyk'] {
  const { r, g, b } = colord(hex).toRgb();
  const peak = Math.max(r, g, b);
  const ink = (light: number): number => (peak === 0 ? 0 : Math.round(100 * (1 - light / peak)));
  return [ink(r), ink(g), ink(b), Math.round(100 * (1 - peak / 255))];
}

export function screenColour({ cmyk: [c, m, y, k] }: Swatch): string {
  const light = (ink: number): number => 255 * (1 - ink / 100) * (1 - k / 100);
  return colord({ r: light(c), g: light(m), b: light(y) }).toHex();
}

export function starterSwatches(brand: { primaryColor: string; accentColor: string }): Swatch[] {
  const swatch = (id: string, name: string, hex: string): Swatch => ({
    id,
    name,
    cmyk: cmykOf(hex),
    spot: null,
  });
  return [
    swatch('primary', 'Primary', brand.primaryColor),
    swatch('on-primary', 'Text on primary', colord(brand.primaryColor).isDark() ? '#fff' : '#000'),
    swatch('accent', 'Accent', brand.accentColor),
    swatch('black', 'Black', '#000'),
    swatch('grey', 'Grey', '#4d4d4d'),
    swatch('paper', 'Paper', '#fff'),
  ];
}
