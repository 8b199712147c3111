import { readFileSync } from 'node:fs';
import kebabCase from 'lodash/kebabCase';
import type { DefaultFontId } from '../../../domain/templates/swatches';

const STYLES = { Regular: '400Regular', Bold: '700Bold' };
export type Weight = keyof typeof STYLES;

const DEFAULTS: Record<DefaultFontId, [family: string, weight: Weight]> = {
  inter: ['Inter', 'Regular'],
  'inter-bold': ['Inter', 'Bold'],
  lato: ['Lato', 'Regular'],
  'lato-bold': ['Lato', 'Bold'],
};

export function googleFontPath(family: string, weight: Weight): string {
  const style = STYLES[weight];
  return require.resolve(`@expo-google-fonts/${kebabCase(family)}/${style}/${family}_${style}.ttf`);
}

export function defaultFontBytes(id: DefaultFontId): Buffer {
  return readFileSync(googleFontPath(...DEFAULTS[id]));
}
