import { readFileSync } from 'node:fs';
import type { DefaultFontId } from '../../../domain/templates/swatches';

const FILES: Record<DefaultFontId, string> = {
  inter: 'inter/400Regular/Inter_400Regular',
  'inter-bold': 'inter/700Bold/Inter_700Bold',
  lato: 'lato/400Regular/Lato_400Regular',
  'lato-bold': 'lato/700Bold/Lato_700Bold',
};

export function defaultFontBytes(id: DefaultFontId): Buffer {
  return readFileSync(require.resolve(`@expo-google-fonts/${FILES[id]}.ttf`));
}
