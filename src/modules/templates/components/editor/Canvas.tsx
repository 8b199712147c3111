import { useMemo, type ReactElement } from 'react';
import { useCanvasGestures } from '../../hooks/useCanvasGestures';
import type { DraftArtwork } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import type { Viewport } from '../../hooks/useViewport';
import { SheetWindow } from '../SheetWindow';
import { DragAids, FaultFrame, SelectionFrame } from './CanvasMarks';

interface Props {
  editor: Editor;
  artwork: DraftArtwork;
  viewport: Viewport;
  snapping: boolean;
}

export function Canvas({ editor, artwork, viewport, snapping }: Props): ReactElement {
  const { design, page } = editor;
  const { gesture, dragged } = useCanvasGestures(editor, { viewport, snapping });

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

  return (
    <SheetWindow
      artwork={artwork}
      layout={layout}
      label={`Page: ${page.name}`}
      safeMargin={design.safeMargin}
      viewport={viewport}
      gesture={gesture}
    >
      {faulty.map(element => (
        <FaultFrame key={element.id} box={element} viewport={viewport} />
      ))}
      {selected && (
        <SelectionFrame box={selected} viewport={viewport} locked={editor.isLocked(selected)} />
      )}
      {dragged && <DragAids {...dragged} viewport={viewport} unit={design.trim.unit} />}
    </SheetWindow>
  );
}
