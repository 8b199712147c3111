import { inflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import decodeQR from 'qr/decode.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { layOut } from '../../../artwork/layOut';
import { faceFor } from '../../../functions/src/fonts/fallbackFonts';
import { writeProof } from '../../../functions/src/pdf/printFile';
import { cardWith, differingPixels, print, readLogo, textElement } from '../../support/pdfArtwork';
import { darkIn, pdfRaster, pdfText } from '../../support/pdfReader';
import { phonePhoto } from '../../support/pictures';

const frame = { id: 'part', x: 0, y: 0, width: 144, height: 144 };
const photoFrame = { ...frame, type: 'image', source: { kind: 'field', key: 'photo' } };

async function rasterOf(inputs, values, readFile = readLogo) {
  const layout = layOut(inputs, values);
  expect(layout.problems).toEqual([]);
  return pdfRaster(await writeProof(layout, readFile), 0, 3);
}

test.each([
  [{ kind: 'link', url: 'https://alder.example/?who={{words}}' }, '/?who=Zo%C3%AB%3B%20A%26B'],
  [{ kind: 'link', url: '{{words}}/?who={{words}}' }, 'Zoë; A&B/?who=Zo%C3%AB%3B%20A%26B'],
  [
    {
      kind: 'contact',
      name: '{{words}}',
      organisation: '',
      title: '',
      phone: '',
      email: '',
      url: '',
    },
    'FN:Zoë\\; A&B\r\nEND:VCARD',
  ],
])('a printed QR code scans as its $kind', async (content, ending) => {
  const inputs = cardWith([{ ...frame, type: 'qr', content, swatchId: 'black' }]);
  const raster = await rasterOf(inputs, { words: 'Zoë; A&B' });
  const { data, info } = await raster.raw().toBuffer({ resolveWithObject: true });
  expect(decodeQR({ data, width: info.width, height: info.height })).toContain(ending);
});

test('a photo prints as it was cropped, and cannot be zoomed until it is coarse', async () => {
  const svg = '<svg width="1200" height="600"><path d="M0 0H300V300H0Z"/></svg>';
  const photo = await sharp(Buffer.from(svg)).flatten({ background: '#fff' }).jpeg().toBuffer();
  const inputs = cardWith([photoFrame], { images: new Map([['p', { width: 1200, height: 600 }]]) });
  const darkness = async crop => {
    const isDark = await darkIn(await rasterOf(inputs, { photo: crop }, async () => photo));
    return [isDark(0.1, 0.2), isDark(0.5, 0.8)];
  };
  expect(await darkness('p:0:0:1')).toEqual([true, false]);
  expect(await darkness('p:1:0:1')).toEqual([false, false]);
  expect(await darkness('p:0:0:2')).toEqual([true, true]);
  expect(layOut(inputs, { photo: 'p:0:0:3' }).problems[0].message).toMatch('100 dpi');
});

test('what is cropped off a photo is not in the file, and the rest stays in place', async () => {
  // Upright it is 600 wide and 1200 high: blue on the left, red on the right.
  const photo = await phonePhoto(1200, 600);
  const inputs = cardWith([photoFrame], { images: new Map([['p', { width: 600, height: 1200 }]]) });
  const proofOf = crop => writeProof(layOut(inputs, { photo: crop }), async () => photo);

  const redSide = await proofOf('p:1:0.5:2');
  const stored = sharp(redSide.subarray(redSide.indexOf('\xff\xd8\xff', 0, 'latin1')));
  expect(await stored.metadata()).toMatchObject({ width: 300, height: 300 });
  expect((await stored.stats()).channels[2].mean).toBeLessThan(2);

  // The colours meet a quarter of the way across the frame, which is 36 points.
  const raster = await pdfRaster(await proofOf('p:0.75:0.3:2'), 0, 1);
  const line = await raster.extract({ left: 0, top: 72, width: 144, height: 1 }).raw().toBuffer();
  const isRed = x => line[4 * x] > line[4 * x + 2];
  expect([0, 35, 36, 143].map(isRed)).toEqual([false, false, true, true]);
});

test('a photo is untouched unless it would overfill the file, and prints even if it must', async () => {
  const size = { width: 1600, height: 1600 };
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const grain = sharp({ create: { ...size, channels: 3, noise } });
  const photo = await grain.jpeg({ quality: 95 }).toBuffer();
  const inputs = cardWith([photoFrame], { images: new Map([['p', size]]) });
  const printed = more =>
    print(inputs, [{ photo: 'p:0:0:1' }], { readFile: async () => photo, ...more });

  expect((await printed()).includes(photo)).toBe(true);
  const squeezed = await printed({ maxBytes: photo.length });
  expect(squeezed.length).toBeLessThanOrEqual(photo.length);
  expect(squeezed.includes('/Width 800/')).toBe(true);

  const rows = Array(3).fill({ photo: 'p:0:0:1' });
  const overfull = await print(inputs, rows, { readFile: async () => photo, maxBytes: 1_000 });
  expect(await pdfText(overfull)).toHaveLength(3);
  expect(overfull.toString('latin1').match(/\/Width \d+/g)).toEqual(['/Width 400']);
});

test('a spot colour is one named ink, and small rich black is black alone', async () => {
  const swatches = [
    { id: 'spot', cmyk: [90, 10, 60, 40], spot: 'PANTONE 3305 C' },
    { id: 'black', cmyk: [60, 40, 40, 100], spot: null },
  ];
  const elements = [
    { ...frame, type: 'shape', shape: 'triangle', swatchId: 'spot' },
    textElement({ id: 'tinted', swatchId: 'spot' }),
    textElement({ id: 'small' }),
    textElement({ id: 'large', size: 40, height: 60 }),
  ];
  const source = (
    await print(cardWith(elements, { kit: { swatches } }), [{ words: 'A' }])
  ).toString('latin1');
  expect(source.match(/Separation\/PANTONE.*?C1\[.*?\]/g)).toEqual([
    expect.stringMatching(/PANTONE#203305#20C\/DeviceCMYK.*\[0.9 0.1 0.6 0.4\]/),
  ]);
  expect(source.match(/ cs 1 scn/g)).toHaveLength(2);
  expect(source.match(/^.* k BT.*? Tf/gm)).toEqual([
    '0 0 0 1 k BT/F0 12 Tf',
    '0.6 0.4 0.4 1 k BT/F0 40 Tf',
  ]);
});

test('an OTF font is embedded as a subset that draws what the proof does', async () => {
  const fonts = new Map([['lato', faceFor('山', 'Regular')]]);
  const inputs = cardWith([textElement()], { fonts });
  const [right, wrong] = ['山田 Office 142', '山田 Office 143'].map(words =>
    layOut(inputs, { words }),
  );
  const pdf = await writeProof(right, readLogo);
  expect(pdf.includes('/CIDFontType0C')).toBe(true);
  expect(pdf.length).toBeLessThan(100_000);
  const [same, other] = await differingPixels(pdf, [right, wrong]);
  expect(same).toBe(0);
  expect(other).toBeGreaterThan(0);
});

test("the file has PDF/X-4's boxes, metadata and output intent, with the printer's profile", async () => {
  const profile = { name: 'Press 2', bytes: Buffer.alloc(2_000, 'profile') };
  const title = 'Zoë & <Sons>';
  const bytes = await print(cardWith([textElement()]), [{ words: 'A' }], { title, profile });

  const document = await PDFDocument.load(bytes, { updateMetadata: false });
  const page = document.getPage(0);
  expect(page.getTrimBox()).toEqual({ x: 30, y: 30, width: 252, height: 144 });
  expect(page.getBleedBox()).toEqual({ x: 21, y: 21, width: 270, height: 162 });
  const intent = document.catalog.lookup(PDFName.of('OutputIntents')).lookup(0);
  expect(String(intent)).toContain('/S /GTS_PDFX');
  expect(inflateSync(intent.lookup(PDFName.of('DestOutputProfile')).contents)).toEqual(
    profile.bytes,
  );

  const read = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const { metadata, info } = await read.getMetadata();
  await read.destroy();
  expect(info.PDFFormatVersion).toBe('1.6');
  expect(Object.fromEntries(metadata)).toMatchObject({
    'dc:title': title,
    'pdfxid:gts_pdfxversion': 'PDF/X-4',
    'pdf:trapped': 'False',
    'xmp:createdate': '1970-01-01T00:00:00.000Z',
    'xmpmm:renditionclass': 'default',
  });
});
