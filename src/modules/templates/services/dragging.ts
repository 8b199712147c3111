import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import type { Box } from '../../../../artwork/types';
import type { TemplateElement } from '../../../../domain/templates/element';
import type { TemplateDesign } from '../../../../domain/templates/template';
import { toPoints, type LengthUnit } from '../../../../domain/templates/trim';

export interface Point {
  x: number;
  y: number;
}

type Side = -1 | 0 | 1;

/** The edges that a drag holds: -1 is the left or top, 1 the right or bottom. None moves it whole. */
export interface Grip {
  x: Side;
  y: Side;
}

export const WHOLE: Grip = { x: 0, y: 0 };
const SIDES: Side[] = [-1, 0, 1];
export const HANDLES: Grip[] = SIDES.flatMap(x => SIDES.map(y => ({ x, y }))).filter(
  grip => grip.x || grip.y,
);

const LEAST_LENGTH = 0.25;
const EXTENT = { x: 'width', y: 'height' } as const;

/** What a free drag rounds to, so that its numbers are ones a person would type. */
export const fineStep = (unit: LengthUnit): number => toPoints(unit === 'mm' ? 0.1 : 0.005, unit);

export function handlePoint(box: Box, grip: Grip): Point {
  return { x: box.x + (box.width * (grip.x + 1)) / 2, y: box.y + (box.height * (grip.y + 1)) / 2 };
}

function covers(box: Box, { x, y }: Point, slack = 0): boolean {
  const within = (at: number, start: number, length: number): boolean =>
    at >= start - slack && at <= start + length + slack;
  return within(x, box.x, box.width) && within(y, box.y, box.height);
}

/** A handle reaches far outside its box and barely inside, so that a small box can still be moved. */
export function handleAt(box: Box, point: Point, reach: number): Grip | null {
  const rim = Math.min(reach / 3, box.width / 4, box.height / 4);
  if (covers(box, point, -rim)) return null;
  const distanceTo = (grip: Grip): number => {
    const handle = handlePoint(box, grip);
    return Math.hypot(handle.x - point.x, handle.y - point.y);
  };
  const nearest = minBy(HANDLES, distanceTo);
  return nearest && distanceTo(nearest) <= reach ? nearest : null;
}

/** The topmost. One thinner than the slack, such as a rule, is found from that far away. */
export function elementAt(
  elements: TemplateElement[],
  point: Point,
  slack: number,
): TemplateElement | undefined {
  return findLast(elements, each =>
    covers(each, point, Math.min(each.width, each.height) < slack ? slack : 0),
  );
}

export interface Drag {
  element: TemplateElement;
  grip: Grip;
  by: Point;
  design: TemplateDesign;
  neighbours: Box[];
  /** How near a line pulls an edge to it. 0 turns snapping off. */
  reach: number;
}

export interface Dragged {
  box: Box;
  /** The lines that it has snapped to. */
  guides: Partial<Point>;
}

function snapLines(axis: keyof Point, { design, neighbours }: Drag): number[] {
  const side = design.trim[EXTENT[axis]];
  return [
    side / 2,
    ...[0, -design.bleed, design.safeMargin].flatMap(inset => [inset, side - inset]),
    ...neighbours.flatMap(box => [0, 0.5, 1].map(share => box[axis] + box[EXTENT[axis]] * share)),
  ];
}

function dragAlong(
  axis: keyof Point,
  drag: Drag,
): { start: number; length: number; guide?: number } {
  const { element, grip, design, reach } = drag;
  const [start, length, side] = [element[axis], element[EXTENT[axis]], grip[axis]];
  const whole = !grip.x && !grip.y;
  if (!whole && side === 0) return { start, length };

  const lead = side === 1 ? start + length : start;
  const held = whole ? [start, start + length / 2, start + length] : [lead];
  const pulls = snapLines(axis, drag).flatMap(line =>
    held.map(edge => ({ line, by: line - edge })),
  );
  const gapOf = (pull: { by: number }): number => Math.abs(pull.by - drag.by[axis]);
  const pull = minBy(
    pulls.filter(each => gapOf(each) < reach),
    gapOf,
  );
  const step = fineStep(design.trim.unit);
  const wanted = pull?.by ?? Math.round((lead + drag.by[axis]) / step) * step - lead;

  // Some of it always stays on the page, where it can be reached.
  const [toNear, toFar] = [-start - length, design.trim[EXTENT[axis]] - start];
  const spare = Math.max(length - LEAST_LENGTH, 0);
  const by = whole ? clamp(wanted, toNear, toFar) : side * Math.max(side * wanted, -spare);
  const guide = by === wanted ? pull?.line : undefined;
  return { start: side === 1 ? start : start + by, length: length + side * by, guide };
}

export function dragBox(drag: Drag): Dragged {
  const { element, grip } = drag;
  const [across, down] = [dragAlong('x', drag), dragAlong('y', drag)];
  const isFixedPicture = element.type === 'image' && element.source.kind === 'file';
  const keepsShape =
    element.type === 'qr'
      ? grip.x || grip.y
      : grip.x && grip.y && (element.type === 'logo' || isFixedPicture);
  if (!keepsShape) {
    const box = { x: across.start, y: down.start, width: across.length, height: down.length };
    return { box, guides: { x: across.guide, y: down.guide } };
  }

  const scale = grip.x ? across.length / element.width : down.length / element.height;
  const [width, height] = [element.width * scale, element.height * scale];
  const x = element.x + ((element.width - width) * (1 - grip.x)) / 2;
  const y = element.y + ((element.height - height) * (1 - grip.y)) / 2;
  return { box: { x, y, width, height }, guides: grip.x ? { x: across.guide } : { y: down.guide } };
}
