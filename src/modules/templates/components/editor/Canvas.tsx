import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Size } from '../../../../../artwork/types';
import { useCanvasGestures } from '../../hooks/useCanvasGestures';
import type { DraftArtwork } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import { useViewport } from '../../hooks/useViewport';
import { ArtworkView } from '../ArtworkView';
import { SHEET_SHADOW } from '../sheetColours';
import { TrimGuides } from '../TrimGuides';
import { DragAids, FaultFrame, SelectionFrame } from './CanvasMarks';

interface Props {
  editor: Editor;
  artwork: DraftArtwork;
  size: Size;
  zoom: number;
  zoomBy: (factor: number) => void;
  snapping: boolean;
}

export function Canvas({ editor, artwork, size, zoom, zoomBy, snapping }: Props): ReactElement {
  const { design, page } = editor;
  const viewport = useViewport(design, size, zoom);
  const { gesture, dragged } = useCanvasGestures(editor, { viewport, snapping, zoomBy });
  const { scale, origin } = viewport;

  const elements = useMemo(
    () =>
      page.elements.map(each =>
        each.id === dragged?.element.id ? { ...each, ...dragged.box } : each,
      ),
    [page, dragged],
  );
  const { layout, problems } = artwork.sketch(design, { ...page, elements });
  const selected = elements.find(element => element.id === editor.selected?.id);
  const faulty = artwork.complete ? elements.filter(element => problems.has(element.id)) : [];
  const bleed = design.bleed * scale;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} tabIndex={-1} style={styles.stage}>
        <View style={[styles.sheet, { left: origin.x - bleed, top: origin.y - bleed }]}>
          <ArtworkView
            artwork={artwork}
            layout={layout}
            scale={scale}
            withBleed
            label={`Page: ${page.name}`}
          />
          <TrimGuides layout={layout} scale={scale} safeMargin={design.safeMargin} />
        </View>
        <View aria-hidden style={styles.marks}>
          {faulty.map(element => (
            <FaultFrame key={element.id} box={element} viewport={viewport} />
          ))}
          {selected && (
            <SelectionFrame box={selected} viewport={viewport} locked={editor.isLocked(selected)} />
          )}
          {dragged && <DragAids {...dragged} viewport={viewport} unit={design.trim.unit} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  sheet: { ...SHEET_SHADOW, position: 'absolute', pointerEvents: 'none' },
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
