import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { backgroundCautions } from '../../../artwork/background';
import { layOut } from '../../../artwork/layOut';
import { inspectBackground } from '../../../functions/src/pdf/inspectBackground';
import { writeProof } from '../../../functions/src/pdf/printFile';
import { cardWith, pdfBackground, print, textElement } from '../../support/pdfArtwork';
import { darkIn, pdfRaster } from '../../support/pdfReader';
import { designersPdf, layeredPage } from '../../support/pdfSamples';

test.each([0, 90, 180, 270])('a page turned by %i shows and prints as it opens', async rotate => {
  const bytes = await designersPdf({
    size: rotate % 180 ? [144, 252] : [252, 144],
    operators: '0 0 60 60 re f',
    rotate,
  });
  const [page] = await inspectBackground(bytes);
  const layout = layOut(cardWith([], { background: pdfBackground(page) }), {});
  const corners = async raster => {
    const isDark = await darkIn(raster);
    return [isDark(0.1, 0.1), isDark(0.9, 0.1), isDark(0.9, 0.9), isDark(0.1, 0.9)];
  };

  const original = await corners(await pdfRaster(bytes, 0, 1));
  expect(original.filter(Boolean)).toHaveLength(1);
  expect(await corners(sharp(page.preview))).toEqual(original);
  const proof = await writeProof(layout, async () => bytes);
  expect(await corners(await pdfRaster(proof, 0, 1))).toEqual(original);
});

test("a page's own trim is lined up with the template's, and its marks are left out", async () => {
  const bytes = await designersPdf({
    size: [400, 300],
    operators: '40 30 126 72 re f',
    adjust(page) {
      page.setTrimBox(40, 30, 252, 144);
      page.setBleedBox(31, 21, 270, 162);
    },
  });
  const [page] = await inspectBackground(bytes);
  expect(page).toMatchObject({ width: 270, height: 162, bleed: 9, trim: { width: 252 } });
  const layout = layOut(cardWith([], { background: pdfBackground(page) }), {});
  const isDark = await darkIn(await pdfRaster(await writeProof(layout, async () => bytes), 0, 2));
  expect([isDark(0.49, 0.51), isDark(0.51, 0.51), isDark(0.49, 0.49)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a background is stored once, as vectors, and its hidden layers stay hidden', async () => {
  const bytes = await designersPdf(layeredPage);
  const [page] = await inspectBackground(bytes);
  const inputs = cardWith([textElement()], { background: pdfBackground(page) });
  const printed = await print(inputs, [{ words: 'A' }, { words: 'B' }], {
    readFile: async () => bytes,
  });

  for (const raster of [sharp(page.preview), await pdfRaster(printed, 1, 1)]) {
    const isDark = await darkIn(raster);
    expect([0.2, 0.5, 0.8].map(x => isDark(x, 0.5))).toEqual([true, false, false]);
  }
  const source = printed.toString('latin1');
  expect(source.match(/\/Subtype\/(Form|Image)/g)).toEqual(['/Subtype/Form']);
  expect(source).toContain('/Transparency');
});

test('a PDF of the wrong size is never stretched', () => {
  const check = size => {
    const inputs = cardWith([], { background: pdfBackground(size) });
    return [
      ...layOut(inputs, {}).problems.map(problem => problem.message),
      ...backgroundCautions(inputs.template, pdfBackground(size)),
    ].join();
  };
  expect(check({ width: 270, height: 162 })).toBe('');
  expect(check({ width: 162, height: 270 })).toMatch('does not cover');
  expect(check({ width: 252, height: 144 })).toMatch('short of the bleed');
  expect(check({ width: 612, height: 792 })).toMatch('only its middle');
});

test('an unusable PDF is refused with the reason', async () => {
  const refusal = async (bytes, reason) => expect(inspectBackground(bytes)).rejects.toThrow(reason);
  const sound = await designersPdf({ operators: `% ${randomBytes(2000).toString('hex')}` });
  const start = sound.indexOf('stream') + 500;

  await refusal(Buffer.from('A letter'), 'not a PDF');
  await refusal(sound.subarray(0, -300), 'damaged');
  await refusal(Buffer.from(sound).fill(7, start, start + 2), 'damaged');
  await refusal(Buffer.alloc(16 * 2 ** 20), 'at most 15 MB');
  await refusal(await designersPdf(...Array(17).fill({})), 'at most 16');
  await refusal(await designersPdf({ size: [5, 5] }), 'size cannot be printed');
  await refusal(await designersPdf({ adjust: page => page.drawText('Hi') }), 'font Helvetica');
  for (const userPassword of ['', 'secret']) {
    const adjust = (_, document) => document.encrypt({ userPassword, ownerPassword: 'owner' });
    await refusal(await designersPdf({ adjust }), 'encrypted');
  }
});

test('a font that is selected but shows no text need not be embedded', async () => {
  const adjust = ({ node }, { context }) => {
    const F1 = { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' };
    node.set(context.obj('Resources'), context.obj({ Font: { F1 } }));
  };
  const bytes = await designersPdf({ operators: 'BT /F1 12 Tf ET', adjust });
  expect(await inspectBackground(bytes)).toHaveLength(1);
});
