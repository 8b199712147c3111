import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import mapValues from 'lodash/mapValues';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bundleOptions, writeLockfile } from '../../functions/build';
import { dependencies } from '../../functions/package.json';
import { createFunctions } from '../../functions/src/createFunctions';
import { isTooling } from '../support/isTooling';

function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'cropmark-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('a deploy installs the versions that were tested, and nothing of the app’s', () => {
  const folder = scratchFolder();
  writeLockfile(folder);
  const lockedIn = (at: string) =>
    JSON.parse(readFileSync(path.join(at, 'package-lock.json'), 'utf8')).packages;
  const { '': functions, ...installed } = lockedIn(folder);

  expect(functions.dependencies).toEqual(dependencies);
  for (const name of Object.keys(dependencies)) {
    expect(installed).toHaveProperty([`node_modules/${name}`]);
  }
  expect(mapValues(lockedIn('.'), 'integrity')).toMatchObject(mapValues(installed, 'integrity'));
  expect(installed).toHaveProperty(['node_modules/@img/sharp-linux-x64']);
  expect(installed).not.toHaveProperty(['node_modules/react']);
});

test('the functions hold no tooling, and start outside the checkout without heavy libraries', async () => {
  const folder = scratchFolder();
  const { metafile } = await build({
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

test('the steps for restoring a backup replace every trigger', () => {
  const triggers = Object.entries<any>(createFunctions(vi.fn()))
    .filter(([, { __endpoint }]) => __endpoint.eventTrigger)
    .map(([name]) => name);
  const command = `firebase functions:delete ${triggers.join(' ')}\n`;
  expect(readFileSync('docs/deployment.md', 'utf8')).toContain(command);
});
