import { expect, test } from 'vitest';
import { drawPage } from '../../../artwork/drawing';
import { layOut } from '../../../artwork/layOut';
import { starterInputs, starterValues } from '../../support/pdfArtwork';

const [card] = starterInputs();

test.each([
  ['name', ' ', 'Required'],
  ['name', 'i'.repeat(33), 'Use at most 32 characters'],
  ['title', 'W'.repeat(40), 'This text does not fit'],
  ['name', '山', 'The font has no "山"'],
  ['phone', '12', 'Enter a phone number'],
])('preflight of %s "%s"', (fieldKey, value, message) => {
  expect(layOut(card, { ...starterValues, [fieldKey]: value }).problems).toEqual([
    { fieldKey, message },
  ]);
});

test('a line whose field is empty closes up', () => {
  expect(layOut(card, { ...starterValues, phone: '' }).pages[0].marks.at(-1).lines).toHaveLength(1);
});

test('a keystroke redraws only its own element', () => {
  const before = drawPage(layOut(card, starterValues), 0);
  const after = drawPage(layOut(card, { ...starterValues, name: 'Zo' }), 0);
  expect(after.filter(part => !before.includes(part))).toHaveLength(1);
});
