import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Swatch } from '../../../../domain/templates/brandKit';
import { screenColour } from '../../../../domain/templates/swatches';
import { useTheme } from '../../../theme';

export function SwatchDot({ swatch, size }: { swatch: Swatch; size: number }): ReactElement {
  const edge = { borderWidth: 1, borderColor: useTheme().fieldBorder, borderRadius: size / 2 };
  return (
    <View style={{ ...edge, width: size, height: size, backgroundColor: screenColour(swatch) }} />
  );
}
