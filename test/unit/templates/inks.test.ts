import { colord } from 'colord';
import fc from 'fast-check';
import sum from 'lodash/sum';
import { expect, test } from 'vitest';
import { colourOfInks, inksFor } from '../../../domain/templates/inks';
import { pdfRaster } from '../../support/pdfReader';
import { designersPdf } from '../../support/pdfSamples';

test.each(['#14594a', '#e8833a', '#7a1f3d', '#1b2a5b', '#d6117e'])(
  '%s keeps its hue on the proof and in a PDF reader',
  async colour => {
    const inks = inksFor(colour);
    const operators = `${inks.map(ink => ink / 100).join(' ')} k 0 0 300 300 re f`;
    const page = await pdfRaster(await designersPdf({ operators }), 0, 0.1);
    const [r, g, b] = await page.raw().toBuffer();
    for (const seen of [colourOfInks(inks), { r, g, b }])
      expect(Math.abs(colord(seen).hue() - colord(colour).hue())).toBeLessThan(8);
  },
);

test('no colour takes more ink than will dry', () => {
  const level = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(level, level, level, (r, g, b) => sum(inksFor(colord({ r, g, b }).toHex())) <= 300),
    { examples: [[0, 0, 0]] },
  );
});
