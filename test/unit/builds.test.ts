import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build as bundle } from 'esbuild';
import { build } from 'vite';
import { expect, onTestFinished, test } from 'vitest';
import { bundleOptions } from '../../functions/build';
import { dependencies } from '../../functions/package.json';

const isTooling = (file: string) => /^(dev|test|bench)\//.test(path.relative('.', file));

test('the web build holds nothing from dev/ or test/', async () => {
  const { output }: any = await build({
    configFile: 'web/vite.config.mts',
    logLevel: 'error',
    build: { outDir: '../.cache/web' },
  });
  const files = output.flatMap(chunk => chunk.moduleIds ?? []);
  expect(files).toContain(path.resolve('src/App.tsx'));
  expect(files.filter(isTooling)).toEqual([]);
});

test('the functions hold none either, and start outside the checkout without heavy libraries', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cropmark-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { metafile } = await bundle({
    ...bundleOptions('functions/src/index.ts', path.join(folder, 'index.js')),
    metafile: true,
  });
  expect(Object.keys(metafile.inputs).filter(isTooling)).toEqual([]);

  const installed = Object.keys(dependencies);
  const required = Object.values(metafile.outputs).flatMap(output =>
    output.imports.map(each => each.path),
  );
  expect(
    required.filter(
      id => !isBuiltin(id) && !installed.some(name => `${id}/`.startsWith(`${name}/`)),
    ),
  ).toEqual([]);

  for (const name of installed) {
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link, 'junction');
  }
  const script = 'JSON.stringify([Object.keys(require(".")), Object.keys(require.cache)])';
  const [exported, loaded] = JSON.parse(
    execFileSync(process.execPath, ['-p', script], { cwd: folder, encoding: 'utf8' }),
  );
  expect(exported).toEqual(
    expect.arrayContaining([
      'submitOrder',
      'decideApproval',
      'cancelOrder',
      'addShipment',
      'markDelivered',
    ]),
  );
  expect(
    loaded.filter(file =>
      /node_modules\/(sharp|heic|@cantoo|@hyzyla|fontkit|nodemailer|\w+-excel)/.test(file),
    ),
  ).toEqual([]);
});
