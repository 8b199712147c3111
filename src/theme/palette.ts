import { colord } from 'colord';
import { blend, inkOn, standingOut } from '../../domain/organisation/brandColours';
import type { Branding } from '../../domain/organisation/organisation';

export type BrandColours = Pick<Branding, 'primaryColor' | 'accentColor'>;

const LIGHT = {
  page: '#f7f6f2',
  card: '#ffffff',
  /** Behind artwork, and under bars and neutral pills. */
  well: '#eeece6',
  border: '#e6e3dc',
  fieldBorder: '#c9ccd2',
  scrim: 'rgba(16, 20, 28, 0.45)',
  text: '#141a24',
  quiet: '#566070',
  good: '#17663a',
  goodTint: '#e2f4e8',
  caution: '#864d08',
  cautionTint: '#fcf0d4',
  danger: '#b3261e',
  dangerTint: '#fce9e7',
  info: '#1c53ad',
  infoTint: '#e4edfc',
};

const DARK: typeof LIGHT = {
  page: '#101216',
  card: '#1a1d23',
  well: '#292d34',
  border: '#2d3139',
  fieldBorder: '#4b515d',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#f2f3f5',
  quiet: '#a7aeba',
  good: '#86dba6',
  goodTint: '#173424',
  caution: '#f3c874',
  cautionTint: '#3b2e12',
  danger: '#ffa39b',
  dangerTint: '#42201e',
  info: '#9fc2fb',
  infoTint: '#1a2c4a',
};

export type Palette = typeof LIGHT & {
  /** A fill, with `onBrand` for what stands on it. */
  brand: string;
  onBrand: string;
  /** The brand colour as text, icons and bars: readable on the page, cards and `brandTint`. */
  brandText: string;
  brandTint: string;
  /** The accent, visible on cards and on the brand fill. */
  accent: string;
  accentOnBrand: string;
};

export type Mood = 'neutral' | 'brand' | 'good' | 'caution' | 'danger' | 'info';

const VISIBLE_CONTRAST = 2;
/** A fill any closer to its ground would leave a button without a shape. */
const SHAPE_CONTRAST = 1.15;
const TINT_SHARES = [0.13, 0.2, 0.3, 0.4, 0.5, 0.7];

function isNearBlack(colour: string): boolean {
  const { r, g, b } = colord(colour).toRgb();
  return Math.max(r, g, b) < 56;
}

/** The faintest tint that still has a shape, which takes more of a pale colour. */
function lightTintOf(brand: string): string {
  const tints = TINT_SHARES.map(share => blend(LIGHT.card, brand, share));
  return tints.find(tint => colord(tint).contrast(LIGHT.card) >= SHAPE_CONTRAST) ?? brand;
}

export function paletteFor({ primaryColor, accentColor }: BrandColours, dark: boolean): Palette {
  const base = dark ? DARK : LIGHT;
  // Merely lightened, black would be the grey of a disabled button.
  const primary = dark && isNearBlack(primaryColor) ? base.text : primaryColor;
  const brand = standingOut(
    primary,
    [base.card, base.page],
    dark ? VISIBLE_CONTRAST : SHAPE_CONTRAST,
  );
  const brandTint = dark ? blend(base.card, brand, 0.2) : lightTintOf(brand);
  return {
    ...base,
    brand,
    onBrand: inkOn(brand),
    brandTint,
    brandText: standingOut(primary, [base.card, base.page, base.well, brandTint]),
    accent: standingOut(accentColor, [base.card, base.well], VISIBLE_CONTRAST),
    accentOnBrand: standingOut(accentColor, [brand], VISIBLE_CONTRAST),
  };
}

export function moodColours(palette: Palette, mood: Mood): { ink: string; tint: string } {
  if (mood === 'neutral') return { ink: palette.quiet, tint: palette.well };
  if (mood === 'brand') return { ink: palette.brandText, tint: palette.brandTint };
  return { ink: palette[mood], tint: palette[`${mood}Tint`] };
}
