import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '../../../../artwork/types';
import { ArtworkView, type ArtworkViewProps } from './ArtworkView';
import { SHEET_SHADOW } from './sheetColours';

type Props = Omit<ArtworkViewProps, 'scale' | 'withBleed'> & { box: Size };

/** A trimmed page, as large as fits the box. */
export function FittedArtwork({ box, ...view }: Props): ReactElement {
  const scale = Math.min(box.width / view.layout.width, box.height / view.layout.height);
  return (
    <View style={SHEET_SHADOW}>
      <ArtworkView {...view} scale={scale} />
    </View>
  );
}
