import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';
import type { Box, Layout, Size } from '../../../../artwork/types';
import { ArtworkView } from '../../templates/components/ArtworkView';
import { SHEET_COLOURS, SHEET_SHADOW } from '../../templates/components/sheetColours';
import { TrimGuides } from '../../templates/components/TrimGuides';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { useViewport } from '../../templates/hooks/useViewport';

/** How far an outline stands off its element, on screen. */
const STAND_OFF = 4;

interface Props {
  artwork: Artwork;
  layout: Layout;
  pageIndex: number;
  label: string;
  outlined: (Box & { id: string })[];
  size: Size;
  zoom: number;
  zoomBy: (factor: number) => void;
}

/** One page with its bleed and trim line, which can be pinched and dragged. */
export function ProofSheet({ outlined, size, zoom, zoomBy, ...view }: Props): ReactElement {
  const { scale, origin, panBy } = useViewport(view.artwork.inputs.template, size, zoom);
  const gesture = useCompetingGestures(
    usePinchGesture({ onUpdate: ({ scaleChange }) => zoomBy(scaleChange) }),
    usePanGesture({
      maxPointers: 1,
      onUpdate: ({ changeX, changeY }) => panBy({ x: changeX, y: changeY }),
    }),
  );
  const bleed = view.layout.bleed * scale;
  const around = ({ x, y, width, height }: Box) => ({
    left: bleed + x * scale - STAND_OFF,
    top: bleed + y * scale - STAND_OFF,
    width: width * scale + 2 * STAND_OFF,
    height: height * scale + 2 * STAND_OFF,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.window}>
        <View style={[styles.sheet, { left: origin.x - bleed, top: origin.y - bleed }]}>
          <ArtworkView {...view} scale={scale} withBleed />
          <TrimGuides layout={view.layout} scale={scale} />
          {outlined.map(box => (
            <View key={box.id} style={[styles.outline, around(box)]} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  sheet: { ...SHEET_SHADOW, position: 'absolute', pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: STAND_OFF,
    borderColor: SHEET_COLOURS.selection,
  },
});
