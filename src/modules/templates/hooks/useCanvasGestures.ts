import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { TemplateElement } from '../../../../domain/templates/element';
import { SMALLEST_TARGET } from '../../../theme';
import { changeElement } from '../services/designEdits';
import {
  dragBox,
  elementAt,
  handleAt,
  WHOLE,
  type Dragged,
  type Grip,
  type Point,
} from '../services/dragging';
import type { Editor } from './useEditor';
import type { Viewport } from './useViewport';

// In screen points.
const SNAP_REACH = 7;
const TOUCH_SLACK = 12;
const DRAG_AFTER = 4;

interface Hold {
  element: TemplateElement;
  grip: Grip;
}

interface Options {
  viewport: Viewport;
  snapping: boolean;
}

interface CanvasGestures {
  gesture: ComposedGesture;
  /** A drag under way. The design changes only when it ends, as one step. */
  dragged: (Dragged & Hold) | null;
}

export function useCanvasGestures(editor: Editor, { viewport, snapping }: Options): CanvasGestures {
  const { design, page, selected } = editor;
  const { scale, zoom, toPage, panBy, zoomBy } = viewport;
  const [dragged, setDragged] = useState<CanvasGestures['dragged']>(null);
  const held = useRef<(Hold & { from: Point }) | null>(null);
  const slack = TOUCH_SLACK / scale;

  function holdAt(point: Point): Hold | null {
    const free = page.elements.filter(element => !editor.isLocked(element));
    const chosen = free.filter(element => element === selected);
    const grip = chosen[0] && handleAt(chosen[0], point, SMALLEST_TARGET / 2 / scale);
    if (chosen[0] && grip) return { element: chosen[0], grip };
    // The selection comes first, so that one picked in Layers can be dragged from under others.
    // Zoomed in, elements may fill the view, so dragging any other pans.
    const element = elementAt(zoom > 1 ? chosen : [...free, ...chosen], point, slack);
    return element ? { element, grip: WHOLE } : null;
  }

  function dragTo({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number;
    absoluteY: number;
  }): typeof dragged {
    if (!held.current) return null;
    const { from, ...hold } = held.current;
    const by = { x: (absoluteX - from.x) / scale, y: (absoluteY - from.y) / scale };
    const neighbours = page.elements.filter(element => element.id !== hold.element.id);
    const reach = snapping ? SNAP_REACH / scale : 0;
    return { ...hold, ...dragBox({ ...hold, by, design, neighbours, reach }) };
  }

  function choose(element: TemplateElement | undefined): void {
    editor.select(element?.id ?? null);
    if (element) editor.showTab('element');
  }

  const pan = usePanGesture({
    minDistance: DRAG_AFTER,
    maxPointers: 1,
    onBegin(event) {
      const hold = holdAt(toPage(event));
      held.current = hold && { ...hold, from: { x: event.absoluteX, y: event.absoluteY } };
    },
    onActivate() {
      if (held.current) choose(held.current.element);
    },
    onUpdate(event) {
      if (held.current) setDragged(dragTo(event));
      else panBy({ x: event.changeX, y: event.changeY });
    },
    onDeactivate(event) {
      const end = event.canceled ? null : dragTo(event);
      if (end) editor.edit(changeElement(end.element, end.box));
      setDragged(null);
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_AFTER,
    maxDuration: 1_500,
    onActivate: event => choose(elementAt(page.elements, toPage(event), slack)),
  });
  const pinch = usePinchGesture({
    // The first finger of a pinch has often begun a drag, which was not meant.
    onActivate() {
      held.current = null;
      setDragged(null);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }),
  });

  return { gesture: useSimultaneousGestures(pinch, useCompetingGestures(pan, tap)), dragged };
}
