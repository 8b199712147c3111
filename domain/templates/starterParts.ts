import type * as z from 'zod';
import type { elementSchema, Shape } from './element';

export type Part = z.input<typeof elementSchema>;
export type Frame = [x: number, y: number, width: number, height: number];
type Words = Extract<Part, { type: 'text' }>;

export interface StarterBrand {
  name: string;
  hasLogo: boolean;
  /** The logo's width over its height. */
  logoAspect?: number;
}

/** A logo no wider than this is a symbol, and a wider one spells the name already. */
const WIDEST_EMBLEM = 1.4;

const at = (id: string, [x, y, width, height]: Frame) => ({ id, x, y, width, height });

export function panel(
  id: string,
  frame: Frame,
  swatchId: string,
  shape: Shape = 'rectangle',
): Part {
  return { ...at(id, frame), type: 'shape', shape, swatchId };
}

export function words(
  id: string,
  frame: Frame,
  text: string,
  size: number,
  swatchId: string,
): Words {
  const style = { fontId: 'inter', size, minSize: Math.max(6, size / 3), lineHeight: 1.35 };
  return { ...at(id, frame), type: 'text', text, swatchId, ...style };
}

export function heading(...given: Parameters<typeof words>): Words {
  return { ...words(...given), fontId: 'inter-bold', lineHeight: 1.08, verticalAlign: 'bottom' };
}

/** A space keeps braces in the name from being read as a field. */
export const wordingOf = ({ name }: StarterBrand): string => name.replace(/\{(?=\{)/g, '{ ');

/** It always stands on paper, since a logo may be the colour of any panel. */
export function brandMark(brand: StarterBrand, frame: Frame): Part[] {
  const [x, y, width, height] = frame;
  const name = (id: string, indent: number): Part => ({
    ...heading(
      id,
      [x + indent, y, width - indent, height],
      wordingOf(brand),
      height * 0.45,
      'black',
    ),
    verticalAlign: 'middle',
  });
  const { hasLogo, logoAspect = Infinity } = brand;
  if (!hasLogo) return [name('mark', 0)];
  if (logoAspect > WIDEST_EMBLEM) return [{ ...at('mark', frame), type: 'logo' }];
  return [
    { ...at('mark', [x, y, height * logoAspect, height]), type: 'logo' },
    name('mark-name', height * (logoAspect + 0.3)),
  ];
}

/** The starters' motif: a disc rising between two peaks, which stand on the frame's foot. */
export function sunrise(id: string, [x, y, width, height]: Frame): Part[] {
  const part = (left: number, top: number, across: number, down: number): Frame =>
    [x + left * width, y + top * height, across, down].map(Math.round) as Frame;
  const peak = (name: string, left: number, top: number, share: number): Part =>
    panel(`${id}-${name}`, part(left, top, share * width, (1 - top) * height), 'tint', 'triangle');
  return [
    panel(`${id}-sun`, part(0.39, 0, 0.23 * width, 0.23 * width), 'accent', 'ellipse'),
    peak('far', 0.26, 0.37, 0.74),
    peak('near', 0, 0.26, 0.62),
  ];
}
