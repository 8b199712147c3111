import { expect, test } from 'vitest';
import { parseOrRefuse } from '../../../domain/calls/refusal';
import { formatPhotoValue, parsePhotoValue } from '../../../domain/templates/photoValue';
import { starterTemplates } from '../../../domain/templates/starters';
import { templateSchema } from '../../../domain/templates/template';
import { TRIM_PRESETS } from '../../../domain/templates/trim';

const field = { key: 'name', label: 'Name', type: 'text', maxLength: 32, required: true };
const text = {
  id: 'a',
  type: 'text',
  x: 9,
  y: 9,
  width: 99,
  height: 20,
  text: 'Ask {{name}}',
  fontId: 'inter',
  size: 12,
  minSize: 8,
  swatchId: 'black',
};
const page = { name: 'Front', background: null, elements: [text] };
const card = {
  name: 'Card',
  fields: [field],
  lockedElements: ['a'],
  sourceDataset: null,
  trim: TRIM_PRESETS['Business card'],
  bleed: 9,
  safeMargin: 9,
  pages: [page],
};

test('accepts a sound template', () => {
  expect(parseOrRefuse(templateSchema, card)).toMatchObject(card);
});

test.each([
  ['There is no field "name"', { fields: [] }],
  ['same key', { fields: [field, field] }],
  ['wrong kind of field', { fields: [{ ...field, type: 'image' }] }],
  ['not on any page', { lockedElements: ['b'] }],
  ['at most 16 pages', { pages: Array(17).fill(page) }],
  ['at most 300 elements', { pages: [{ ...page, elements: Array(301).fill(text) }] }],
])('refuses a template: %s', (message, change) => {
  expect(() => parseOrRefuse(templateSchema, { ...card, ...change })).toThrow(message);
});

test('carries a photo and its crop in a string', () => {
  const photo = { fileId: 'f1', x: 0.25, y: 1, zoom: 1.5 };
  expect(parsePhotoValue(formatPhotoValue(photo))).toEqual(photo);
  for (const bad of ['', 'f1', 'f1:2:0:1', '../f1:0:0:1']) expect(parsePhotoValue(bad)).toBeNull();
});

test("braces in an organisation's name are not taken for a field", () => {
  expect(starterTemplates({ name: 'The {{{Brace}}} Co', hasLogo: false })).toHaveLength(4);
});
