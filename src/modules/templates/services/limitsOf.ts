import type * as z from 'zod';
import { elementSchema } from '../../../../domain/templates/element';

/** A control's range, taken from the schema that the server checks it with. */
export function limitsOf({ minValue, maxValue }: z.ZodNumber): { min: number; max: number } {
  return { min: minValue ?? -Infinity, max: maxValue ?? Infinity };
}

const { x, width, size, lineHeight } = elementSchema.options[0].shape;

export const ELEMENT_LIMITS = {
  position: limitsOf(x),
  length: { ...limitsOf(width), min: 0.1 },
  fontSize: limitsOf(size),
  lineHeight: limitsOf(lineHeight.unwrap()),
};
