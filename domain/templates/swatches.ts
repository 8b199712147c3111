import { colord } from 'colord';
import type { Swatch } from './brandKit';
import { colourOfInks, inksFor } from './inks';

export const DEFAULT_FONT_IDS = ['inter', 'inter-bold', 'lato', 'lato-bold'] as const;
export type DefaultFontId = (typeof DEFAULT_FONT_IDS)[number];

export const screenColour = ({ cmyk }: Swatch): string => colourOfInks(cmyk);

export function starterSwatches(brand: { primaryColor: string; accentColor: string }): Swatch[] {
  const swatch = (id: string, name: string, cmyk: Swatch['cmyk']): Swatch => ({
    id,
    name,
    cmyk,
    spot: null,
  });
  const { h, s } = colord(brand.accentColor).toHsl();
  return [
    swatch('primary', 'Primary', inksFor(brand.primaryColor)),
    swatch('on-primary', 'Text on primary', [
      0,
      0,
      0,
      colord(brand.primaryColor).isDark() ? 0 : 100,
    ]),
    swatch('accent', 'Accent', inksFor(brand.accentColor)),
    swatch('tint', 'Tint', inksFor(colord({ h, s: s * 0.7, l: 91 }).toHex())),
    swatch('black', 'Black', [0, 0, 0, 100]),
    swatch('grey', 'Grey', [0, 0, 0, 75]),
    swatch('paper', 'Paper', [0, 0, 0, 0]),
  ];
}
