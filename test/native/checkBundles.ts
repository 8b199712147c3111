import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../dev/stack/settings';
import { isTooling } from '../support/isTooling';

const OUTPUT = path.join(ROOT, '.cache/native');
const PLATFORMS = ['android', 'ios'] as const;
const HERMES_BUILDS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };

type Platform = (typeof PLATFORMS)[number];

const inPackage = (...parts: string[]) => path.join(ROOT, 'node_modules', ...parts);
const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

async function run(program: string, args: string[]) {
  const { stdout } = await promisify(execFile)(program, args, { cwd: ROOT, maxBuffer: Infinity });
  return stdout;
}

const reactNative = (...args: string[]) =>
  run(process.execPath, [inPackage('react-native/cli.js'), ...args]);

const hermes = (...args: string[]) =>
  run(
    inPackage(
      'hermes-compiler/hermesc',
      HERMES_BUILDS[process.platform] ?? 'linux64-bin',
      'hermesc',
    ),
    args,
  );

async function checkBundle(platform: Platform) {
  const bundle = path.join(OUTPUT, `${platform}.js`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode do not minify for Hermes either.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
  );

  const sources: string[] = readJson(`${bundle}.map`).sources.map((source: string) =>
    path.relative(ROOT, path.resolve(ROOT, source)),
  );
  assert(sources.includes('index.js'), `The ${platform} source map does not list index.js`);
  const strays = sources.filter(isTooling);
  assert(strays.length === 0, `The ${platform} release bundle holds ${strays.join(', ')}`);

  // The optimiser is the slow part, and has no say in which code Hermes accepts.
  await hermes('-emit-binary', '-O0', '-w', `-out=${bundle}.hbc`, bundle);
  const megabytes = (statSync(bundle).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of JavaScript, compiled by Hermes`,
  );
}

function hasNativeCode(name: string, platform: Platform) {
  return platform === 'ios'
    ? readdirSync(inPackage(name)).some(file => file.endsWith('.podspec'))
    : existsSync(inPackage(name, 'android/src'));
}

async function checkAutolinking() {
  const { project, dependencies: linked } = JSON.parse(await reactNative('config'));
  const libraries = Object.keys(readJson(path.join(ROOT, 'package.json')).dependencies).filter(
    name => name !== 'react-native',
  );

  for (const platform of PLATFORMS) {
    assert(project[platform], `React Native finds no ${platform} project`);
    const native = libraries.filter(name => hasNativeCode(name, platform));
    assert(native.length > 0, `No library with ${platform} code was found`);
    const unlinked = native.filter(name => !linked[name]?.platforms[platform]);
    assert(unlinked.length === 0, `Not autolinked on ${platform}: ${unlinked.join(', ')}`);
    console.log(`${platform}: ${native.length} native libraries autolinked`);
  }
}

mkdirSync(OUTPUT, { recursive: true });
for (const check of [checkAutolinking(), ...PLATFORMS.map(checkBundle)]) {
  check.catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
