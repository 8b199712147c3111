import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const corner = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const CONTROL_HEIGHT = 50;
export const SMALLEST_TARGET = 44;

export const FLOATING = { boxShadow: '0 6px 20px rgba(16, 20, 28, 0.18)' } as const;

/** Text follows the device's setting up to twice its size, as WCAG asks. */
export const LARGEST_TEXT_SCALE = 2;

const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const typeScale = {
  display: { fontFamily, fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontFamily, fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontFamily, fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontFamily, fontSize: 15, lineHeight: 21, fontWeight: '400' },
  control: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** For what is typed into a field, where a line height would push iOS's caret off centre. */
export const inputText = { fontFamily, fontSize: 15 } as const;
