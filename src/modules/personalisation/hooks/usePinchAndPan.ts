import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { Viewport } from '../../templates/hooks/useViewport';

/** Both at once, since one finger has often moved before the other lands. */
export function usePinchAndPan({
  zoomBy,
  panBy,
}: Pick<Viewport, 'zoomBy' | 'panBy'>): ComposedGesture {
  return useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => panBy({ x: changeX, y: changeY }),
    }),
  );
}
