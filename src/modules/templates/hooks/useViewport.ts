import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import type { Box, Size } from '../../../../artwork/types';
import type { TemplateDesign } from '../../../../domain/templates/template';
import type { Point } from '../services/dragging';

/** Android draws an SVG into one bitmap, and crashes on one of over 100 MB. */
const MOST_PIXELS = Platform.OS === 'android' ? 25e6 : Infinity;
const display = Dimensions.get('screen');
const MOST_ZOOM = Math.min(
  3,
  Math.sqrt(MOST_PIXELS / (display.width * display.height)) / display.scale,
);

/** Room for crop marks and handles. Where space is short, the page matters more than the marks. */
const marginIn = (length: number): number => (length < 220 ? 6 : 26);

export interface Viewport {
  stage: Size;
  setStage: (stage: Size) => void;
  /** Screen points for each point of the page. */
  scale: number;
  zoom: number;
  mostZoom: number;
  /** Where a box of the page is on the stage. */
  frameOf: (box: Box) => Size & { left: number; top: number };
  toPage: (onStage: Point) => Point;
  panBy: (by: Point) => void;
  /** What is at `around`, by default the stage's centre, stays there. */
  zoomBy: (factor: number, around?: Point) => void;
}

/** `x` and `y` measure from the stage's centre to the page's. */
interface Look extends Point {
  zoom: number;
}

/** At zoom 1 the whole sheet fits the stage. Beyond that it can be panned. */
export function useViewport({ trim, bleed }: TemplateDesign): Viewport {
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [look, setLook] = useState<Look>({ zoom: 1, x: 0, y: 0 });

  return useMemo(() => {
    const room = (side: keyof Size): number => Math.max(stage[side] - 2 * marginIn(stage[side]), 1);
    const sheet = (side: keyof Size): number => trim[side] + 2 * bleed;
    const fit = Math.min(room('width') / sheet('width'), room('height') / sheet('height'));
    const limited = ({ zoom, x, y }: Look): Look => {
      const within = (offset: number, side: keyof Size): number => {
        const most = Math.max(sheet(side) * fit * zoom - room(side), 0) / 2;
        return clamp(offset, -most, most);
      };
      return { zoom, x: within(x, 'width'), y: within(y, 'height') };
    };
    const change = (next: (now: Look) => Look): void => setLook(now => next(limited(now)));

    const shown = limited(look);
    const scale = fit * shown.zoom;
    const centre = { x: stage.width / 2, y: stage.height / 2 };
    const left = centre.x + shown.x - (trim.width * scale) / 2;
    const top = centre.y + shown.y - (trim.height * scale) / 2;
    return {
      stage,
      setStage,
      scale,
      zoom: shown.zoom,
      mostZoom: MOST_ZOOM,
      frameOf: ({ x, y, width, height }) => ({
        left: left + x * scale,
        top: top + y * scale,
        width: width * scale,
        height: height * scale,
      }),
      toPage: ({ x, y }) => ({ x: (x - left) / scale, y: (y - top) / scale }),
      panBy: by => change(({ zoom, x, y }) => ({ zoom, x: x + by.x, y: y + by.y })),
      zoomBy: (factor, around = centre) =>
        change(now => {
          const zoom = clamp(now.zoom * factor, 1, MOST_ZOOM);
          const along = (axis: keyof Point): number => {
            const still = around[axis] - centre[axis];
            return still + ((now[axis] - still) * zoom) / now.zoom;
          };
          return { zoom, x: along('x'), y: along('y') };
        }),
    };
  }, [trim, bleed, stage, look]);
}
