import { expect, test } from 'vitest';
import { layOut } from '../../../artwork/layOut';
import { defaultFontBytes } from '../../../functions/src/fonts/defaultFonts';
import { inspectFont } from '../../../functions/src/fonts/inspectFont';
import { builtInProfile, inspectProfile } from '../../../functions/src/pdf/colourProfiles';
import { writePrintFile, writeProof } from '../../../functions/src/pdf/printFile';
import {
  differingPixels,
  printRun,
  readLogo,
  starterInputs,
  starterValues,
} from '../../support/pdfArtwork';
import { pdfText } from '../../support/pdfReader';

const starters = starterInputs();

test.each(starters)('proof and PDF of $template.name match to the digit', async inputs => {
  const layout = layOut(inputs, starterValues);
  expect(layout.problems).toEqual([]);
  const wrong = layOut(inputs, { ...starterValues, phone: '2075550143', price: '$143' });
  const pdf = await writeProof(layout, readLogo);
  const differing = await differingPixels(pdf, [layout, wrong]);
  expect(differing[0]).toBe(0);
  expect(differing[1]).toBeGreaterThan(0);
});

test('a run resumes after its deadline or size limit, and loses no row', async () => {
  const rows = Array.from({ length: 60 }, (_, row) => ({ name: `Person ${row}` }));
  const run = printRun(starters[0], rows);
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
