import { expect, test } from 'vitest';
import { layOut } from '../../../artwork/layOut';
import { defaultFontBytes } from '../../../functions/src/fonts/defaultFonts';
import { inspectFont } from '../../../functions/src/fonts/inspectFont';
import { builtInProfile, inspectProfile } from '../../../functions/src/pdf/colourProfiles';
import { writePrintFile, writeProof } from '../../../functions/src/pdf/printFile';
import { proofRaster, readLogo, starterInputs, starterValues } from '../../support/pdfArtwork';
import { pdfRaster, pdfText } from '../../support/pdfReader';

const starters = starterInputs();

test.each(starters)('proof and PDF of $template.name match to the digit', async inputs => {
  const layout = layOut(inputs, starterValues);
  expect(layout.problems).toEqual([]);
  const wrong = layOut(inputs, { ...starterValues, phone: '2075550143', price: '$143' });
  const pdf = await writeProof(layout, readLogo);
  const scale = Math.ceil(2500 / layout.width);
  // Scaling down evens out the two renderers' anti-aliasing.
  const grey = raster =>
    raster
      .resize((layout.width * scale) / 4)
      .greyscale()
      .raw()
      .toBuffer();
  const differing = [0, 0];
  for (const page of layout.pages.keys()) {
    const printed = await grey(await pdfRaster(pdf, page, scale));
    for (const [index, proof] of [layout, wrong].entries()) {
      const shown = await grey(await proofRaster(proof, page, scale));
      differing[index] += shown.filter((level, at) => Math.abs(level - printed[at]) > 127).length;
    }
  }
  expect(differing[0]).toBe(0);
  expect(differing[1]).toBeGreaterThan(0);
});

test('a run resumes after its deadline or size limit, and loses no row', async () => {
  const rows = Array.from({ length: 60 }, (_, row) => ({ name: `Person ${row}` }));
  const run = {
    inputs: starters[0],
    readFile: readLogo,
    rows,
    title: 'Cards',
    createdAt: new Date(0),
    profile: null,
  };
  expect((await writePrintFile({ ...run, outOfTime: () => true })).nextRow).toBe(1);

  const maxBytes = (await writePrintFile(run)).bytes.length - 1;
  const first = await writePrintFile({ ...run, maxBytes });
  const rest = await writePrintFile({ ...run, fromRow: first.nextRow });
  expect(first.bytes.length).toBeLessThanOrEqual(maxBytes);
  const text = [...(await pdfText(first.bytes)), ...(await pdfText(rest.bytes))].join();
  expect(text.match(/Person \d+/g)).toEqual(rows.map(row => row.name));
});

test('unusable fonts and profiles are refused with the reason', async () => {
  const [font, cmyk, rgb] = [
    defaultFontBytes('lato'),
    await builtInProfile('cmyk'),
    await builtInProfile('srgb'),
  ];
  expect(inspectFont(font).name).toContain('Lato');
  expect(() => inspectFont(font.subarray(0, 9000))).toThrow('damaged');
  expect(() => inspectProfile(cmyk)).not.toThrow();
  expect(() => inspectProfile(cmyk.subarray(0, 9000))).toThrow('damaged');
  expect(() => inspectProfile(rgb)).toThrow('not for a CMYK press');
});
