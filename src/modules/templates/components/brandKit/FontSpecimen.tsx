import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ArtworkSource } from '../../../../../domain/templates/artworkSource';
import type { BrandKit } from '../../../../../domain/templates/brandKit';
import type { TemplateElement } from '../../../../../domain/templates/element';
import { corner, makeStyles } from '../../../../theme';
import { useArtwork } from '../../hooks/useArtwork';
import { blankDesign, changePage } from '../../services/designEdits';
import { ArtworkView } from '../ArtworkView';
import { SHEET_COLOURS } from '../sheetColours';

const SIZE = { width: 96, height: 42 };

type Font = BrandKit['fonts'][number];

function specimenOf(font: Font, phoneFormat: BrandKit['phoneFormat']): ArtworkSource {
  const letters: TemplateElement = {
    ...SIZE,
    id: 'letters',
    x: 0,
    y: 0,
    type: 'text',
    text: 'Aa Gg',
    fontId: font.id,
    size: 22,
    minSize: 10,
    lineHeight: 1.2,
    align: 'centre',
    verticalAlign: 'middle',
    swatchId: 'ink',
  };
  const blank = blankDesign(font.name, { ...SIZE, unit: 'in' });
  return {
    design: changePage(0, () => ({ elements: [letters] }))(blank),
    fonts: [font],
    swatches: [{ id: 'ink', name: 'Black', cmyk: [0, 0, 0, 100], spot: null }],
    phoneFormat,
    images: [],
    logo: null,
  };
}

/** A few letters, drawn by the engine that will print them. */
export function FontSpecimen({ font, kit }: { font: Font; kit: BrandKit }): ReactElement {
  const source = useMemo(() => specimenOf(font, kit.phoneFormat), [font, kit.phoneFormat]);
  const artwork = useArtwork(source).data;
  return (
    <View style={useStyles().slip}>
      {artwork && <ArtworkView artwork={artwork} layout={artwork.layOut({})} scale={1} />}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  slip: {
    ...SIZE,
    overflow: 'hidden',
    borderRadius: corner.sm,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: SHEET_COLOURS.paper,
  },
}));
