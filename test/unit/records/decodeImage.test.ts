import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { decodeImage } from '../../../functions/src/files/decodeImage';
import { flag, flagHeic, flagSvg, phonePhoto } from '../../support/pictures';

const decode = (bytes: Buffer) => decodeImage(bytes, { name: 'My picture', longestSide: 400 });

/** Its size, and its corners clockwise from the top left, as R or B. */
async function look(bytes: Buffer) {
  const { pixels, width, height } = await decode(bytes);
  const rgb = await pixels.removeAlpha().raw().toBuffer();
  const corners = [0, width - 1, width * height - 1, width * (height - 1)].map(pixel => {
    const [red, green, blue] = rgb.subarray(pixel * 3);
    return green! > 60 ? '?' : red! > blue! ? 'R' : 'B';
  });
  return `${width}x${height} ${corners.join('')}`;
}

test.each([
  ['a large PNG', () => flag(800, 400).png().toBuffer(), '400x200 RRBB'],
  ['a 16-bit PNG', () => flag(80, 40).toColourspace('rgb16').png().toBuffer(), '80x40 RRBB'],
  ['a small WebP', () => flag(80, 40).webp().toBuffer(), '80x40 RRBB'],
  ['a JPEG on its side', () => phonePhoto(800, 400), '200x400 BRRB'],
  ['a HEIC', () => flagHeic(), '64x64 RRBB'],
  ['a HEIC on its side', () => flagHeic({ quarterTurns: 1 }), '64x64 RBBR'],
  ['a tiny SVG', () => flagSvg(20, 10), '400x200 RRBB'],
])(
  '%s comes out upright and within the size asked for',
  async (_, make, expected) => {
    expect(await look(await make())).toBe(expected);
  },
  30_000,
);

test('a CMYK JPEG, as printers save them, and a grey one come out as RGB', async () => {
  for (const space of ['cmyk', 'b-w']) {
    const { pixels } = await decode(await flag(80, 40).toColourspace(space).jpeg().toBuffer());
    expect(await pixels.metadata()).toMatchObject({ channels: 3, space: 'srgb' });
  }
});

test('a transparent logo keeps its colour and transparency when shrunk', async () => {
  const background = { r: 200, g: 100, b: 0, alpha: 0.5 };
  const logo = sharp({ create: { width: 800, height: 800, channels: 4, background } });
  const { pixels } = await decode(await logo.png().toBuffer());
  const [red, , , alpha] = await pixels.raw().toBuffer();
  expect(Math.abs(red! - 200)).toBeLessThan(3);
  expect(alpha).toBe(128);
});

test('what cannot be used is refused by name, with the cause', async () => {
  const [png, jpeg] = [await flag(800, 400).png().toBuffer(), await phonePhoto(800, 400)];
  const unreadable = 'My picture is not a readable PNG, JPEG, WebP, HEIC or SVG image';
  const tooLarge = /^My picture is 10.001 × 10.001 pixels. An image can be at most 100 megapixels$/;
  const cases: [Buffer, string | RegExp][] = [
    [Buffer.from('%PDF-1.7'), unreadable],
    [await flag(8, 8).tiff().toBuffer(), unreadable],
    [png.subarray(0, png.length / 2), 'My picture is damaged or incomplete'],
    [jpeg.subarray(0, -600), 'My picture is damaged or incomplete'],
    [flagHeic().subarray(0, 100), 'My picture is damaged or incomplete'],
    [flagSvg(10_001, 10_001), tooLarge],
    [flagHeic({ side: 10_001 }), tooLarge],
    [flagSvg(8, 8, '<image width="8" href="photo.png"/>'), 'links to a picture outside the file'],
  ];
  for (const [bytes, message] of cases) await expect(decode(bytes)).rejects.toThrow(message);
});

test('an SVG draws a picture that it embeds', async () => {
  const upsideDown = (await flag(40, 40).flip().png().toBuffer()).toString('base64');
  const image = `<image width="40" height="40" href="data:image/png;base64,${upsideDown}"/>`;
  expect(await look(flagSvg(40, 40, image))).toBe('400x400 BBRR');
});

test('an SVG loads nothing from a server or from the disk', async () => {
  const requests: unknown[] = [];
  const server = createServer((request, response) => response.end(`${requests.push(request.url)}`));
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const folder = mkdtempSync(path.join(tmpdir(), 'cropmark-svg-'));
  onTestFinished(() => {
    server.close();
    rmSync(folder, { recursive: true });
  });
  const green = '<rect id="green" width="40" height="40" fill="#0f0"/>';
  writeFileSync(path.join(folder, 'green.svg'), flagSvg(40, 40, green));
  writeFileSync(path.join(folder, 'green.css'), 'rect { fill: #0f0 }');
  expect(await look(flagSvg(40, 40, green))).toBe('400x400 ????');

  const { port } = server.address() as AddressInfo;
  for (const outside of [`http://127.0.0.1:${port}`, `file://${folder}`]) {
    const links = `<style>@import url("${outside}/green.css");</style>
      <use href="${outside}/green.svg#green"/>
      <filter id="f"><feImage href="${outside}/green.svg"/></filter>
      <rect width="40" height="40" fill="none" filter="url(#f)"/>`;
    expect(await look(flagSvg(40, 40, links))).toBe('400x400 RRBB');
  }
  expect(requests).toEqual([]);
});
