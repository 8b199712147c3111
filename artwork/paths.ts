import type { TemplateElement } from '../domain/templates/element';
import type { Box, PathStep, Size } from './types';

/** How far a Bézier handle stops short of the corner of a quarter ellipse. */
const HANDLE = 0.4477;

export function bleedBox({ width, height }: Size, bleed: number): Box {
  return { x: -bleed, y: -bleed, width: width + 2 * bleed, height: height + 2 * bleed };
}

export function rectangle({ x, y, width, height }: Box, radius = 0): PathStep[] {
  const [right, foot] = [x + width, y + height];
  if (radius === 0)
    return [['M', x, y], ['L', right, y], ['L', right, foot], ['L', x, foot], ['Z']];
  const [rx, ry] = [Math.min(radius, width / 2), Math.min(radius, height / 2)];
  const [hx, hy] = [rx * HANDLE, ry * HANDLE];
  return [
    ['M', x + rx, y],
    ['L', right - rx, y],
    ['C', right - hx, y, right, y + hy, right, y + ry],
    ['L', right, foot - ry],
    ['C', right, foot - hy, right - hx, foot, right - rx, foot],
    ['L', x + rx, foot],
    ['C', x + hx, foot, x, foot - hy, x, foot - ry],
    ['L', x, y + ry],
    ['C', x, y + hy, x + hx, y, x + rx, y],
    ['Z'],
  ];
}

export function outlineOf(element: Extract<TemplateElement, { type: 'shape' }>): PathStep[] {
  const { shape, cornerRadius, x, y, width, height } = element;
  if (shape === 'ellipse') return rectangle(element, Infinity);
  if (shape === 'rectangle')
    return rectangle(element, Math.min(cornerRadius, width / 2, height / 2));
  const apex = x + (shape === 'wedge' ? width : width / 2);
  return [['M', apex, y], ['L', x + width, y + height], ['L', x, y + height], ['Z']];
}
