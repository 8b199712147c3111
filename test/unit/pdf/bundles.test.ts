import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { expect, test } from 'vitest';
import { drawPage } from '../../../artwork/drawing';
import { layOut } from '../../../artwork/layOut';
import { bundleOptions } from '../../../functions/build';
import { defaultFontBytes } from '../../../functions/src/fonts/defaultFonts';
import { starterInputs, starterValues } from '../../support/pdfArtwork';
import { pdfText } from '../../support/pdfReader';

const inProject = file => path.resolve(__dirname, '../../..', file);

test('bundled as the functions are, the writers find their fonts and data files', async () => {
  const outfile = inProject('.cache/unit/writeEverything.js');
  await build(bundleOptions(path.join(__dirname, 'writeEverything.ts'), outfile));
  const files = execFileSync(process.execPath, [outfile], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const [[card], [slip]] = await Promise.all(
    files.split(' ').map(file => pdfText(Buffer.from(file, 'base64'))),
  );
  expect(card).toContain('Zoë');
  expect(slip).toContain('山田 कमल');
}, 60_000);

test("the app's engine draws the same proof without Node's globals or a TextDecoder", async () => {
  const { outputFiles } = await build({
    entryPoints: [inProject('src/modules/templates/services/engine.ts')],
    platform: 'neutral',
    mainFields: ['main'],
    conditions: ['react-native'],
    format: 'iife',
    globalName: 'engine',
    bundle: true,
    write: false,
  });
  const engine = runInNewContext(`${outputFiles[0].text}; engine`, { TextEncoder, atob, btoa });
  const [card] = starterInputs();
  const open = id => [id, new engine.Typeface(new Uint8Array(defaultFontBytes(id)))];
  const fonts = new Map([...card.fonts.keys()].map(open));
  const drawn = engine.drawPage(engine.layOut({ ...card, fonts }, starterValues), 0);
  expect(JSON.stringify(drawn)).toBe(JSON.stringify(drawPage(layOut(card, starterValues), 0)));
}, 60_000);
