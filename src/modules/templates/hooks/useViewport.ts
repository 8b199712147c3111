import clamp from 'lodash/clamp';
import { useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import type { Size } from '../../../../artwork/types';
import type { TemplateDesign } from '../../../../domain/templates/template';
import type { Point } from '../services/dragging';

/** Android draws an SVG into one bitmap, and crashes on one of over 100 MB. */
const MOST_PIXELS = Platform.OS === 'android' ? 25e6 : Infinity;
const display = Dimensions.get('screen');
export const MOST_ZOOM = Math.min(
  3,
  Math.sqrt(MOST_PIXELS / (display.width * display.height)) / display.scale,
);
/** Room for crop marks and handles. */
const MARGIN = 26;

export interface Viewport {
  /** Screen points for each point of the page. */
  scale: number;
  zoomed: boolean;
  /** Where the trim's top left corner is on the stage. */
  origin: Point;
  toPage: (onStage: Point) => Point;
  panBy: (by: Point) => void;
}

/** At zoom 1 the whole sheet fits the stage. Beyond that it can be panned. */
export function useViewport({ trim, bleed }: TemplateDesign, stage: Size, zoom: number): Viewport {
  const [panned, setPanned] = useState<Point>({ x: 0, y: 0 });
  const room = (side: keyof Size): number => Math.max(stage[side] - 2 * MARGIN, 1);
  const sheet = (side: keyof Size): number => trim[side] + 2 * bleed;
  const scale = zoom * Math.min(room('width') / sheet('width'), room('height') / sheet('height'));

  const limited = (offset: number, side: keyof Size): number => {
    const most = Math.max(sheet(side) * scale - room(side), 0) / 2;
    return clamp(offset, -most, most);
  };
  const origin = {
    x: (stage.width - trim.width * scale) / 2 + limited(panned.x, 'width'),
    y: (stage.height - trim.height * scale) / 2 + limited(panned.y, 'height'),
  };
  return {
    scale,
    zoomed: zoom > 1,
    origin,
    toPage: ({ x, y }) => ({ x: (x - origin.x) / scale, y: (y - origin.y) / scale }),
    panBy: by =>
      setPanned(({ x, y }) => ({ x: limited(x, 'width') + by.x, y: limited(y, 'height') + by.y })),
  };
}
