import * as z from 'zod';
import { idField, textField } from '../fields';

const position = z.number().min(-14_400).max(14_400);
const extent = z.number().positive().max(14_400);
const fontSize = z.number().min(3).max(2_000);

/** Points from the trim's top left corner. */
const placed = z.object({ id: idField, x: position, y: position, width: extent, height: extent });

/** A triangle's point is at the top, in the middle. A wedge rises to the right. */
const shapeSchema = z.enum(['rectangle', 'ellipse', 'triangle', 'wedge']);
export type Shape = z.infer<typeof shapeSchema>;

export const SHAPE_NAMES: Record<Shape, string> = {
  rectangle: 'Rectangle',
  ellipse: 'Ellipse',
  triangle: 'Triangle',
  wedge: 'Wedge',
};

const qrContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('link'), url: textField }),
  z.object({
    kind: z.literal('contact'),
    name: textField,
    organisation: textField,
    title: textField,
    phone: textField,
    email: textField,
    url: textField,
  }),
]);

export const elementSchema = z.discriminatedUnion('type', [
  placed
    .extend({
      type: z.literal('text'),
      text: textField,
      fontId: idField,
      size: fontSize,
      minSize: fontSize,
      lineHeight: z.number().min(0.7).max(3).default(1.2),
      align: z.enum(['left', 'centre', 'right']).default('left'),
      verticalAlign: z.enum(['top', 'middle', 'bottom']).default('top'),
      swatchId: idField,
    })
    .refine(text => text.minSize <= text.size, {
      path: ['minSize'],
      message: 'Cannot be larger than the size',
    }),
  placed.extend({
    type: z.literal('image'),
    source: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('file'), fileId: idField }),
      z.object({ kind: z.literal('field'), key: idField }),
    ]),
  }),
  placed.extend({ type: z.literal('logo') }),
  placed.extend({
    type: z.literal('shape'),
    shape: shapeSchema,
    cornerRadius: z.number().min(0).default(0),
    swatchId: idField.nullable(),
    stroke: z.object({ swatchId: idField, width: extent }).nullable().default(null),
  }),
  placed.extend({ type: z.literal('qr'), content: qrContentSchema, swatchId: idField }),
]);
export type TemplateElement = z.infer<typeof elementSchema>;
