import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { exitWith, SetupProblem } from '../dev/stack/settings';
import { checkIndexes } from './indexes/checkIndexes';
import { chromiumOptions } from './support/browser';
import { usesDevStack } from './support/ports';
import { withTestStack } from './support/testStack';

const WITH_EMULATORS = {
  server: ['vitest', 'run', '--project', 'server'],
  native: ['jest'],
  e2e: ['playwright', 'test'],
};
const WITHOUT_EMULATORS = ['typecheck', 'lint', 'test:unit', 'test:bundles'];

/** As it was before building the app, which sets NODE_ENV to production in this process. */
const startingEnv = { ...process.env };
const IN_BACKGROUND = {
  priority: constants.priority.PRIORITY_BELOW_NORMAL,
  // Compilers spend less time collecting garbage when new objects have more room.
  env: { NODE_OPTIONS: '--max-semi-space-size=64', ...startingEnv },
};
const failed: string[] = [];

async function run(
  name: string,
  [program, ...args]: string[],
  { priority = 0, env = startingEnv } = {},
) {
  const child = spawn(program, args, { stdio: 'inherit', env });
  if (priority && child.pid) setPriority(child.pid, priority);
  const [code] = await once(child, 'exit');
  if (code !== 0) failed.push(name);
}

async function runWithEmulators(asked: string, args: string[]) {
  const suites = Object.entries(WITH_EMULATORS).filter(
    ([name]) => asked === 'all' || asked === name,
  );
  const needsBrowser = suites.some(([name]) => name === 'e2e');
  if (needsBrowser) chromiumOptions();

  await withTestStack(needsBrowser ? 'built' : 'none', async () => {
    for (const [name, command] of suites) await run(`test:${name}`, [...command, ...args]);
    if (!usesDevStack) await checkIndexes();
  });
}

/** The other suites spend much of their time waiting, which these use. */
async function runWithoutEmulators() {
  for (const script of WITHOUT_EMULATORS) {
    await run(script, ['npm', 'run', script], IN_BACKGROUND);
  }
}

async function main([asked, ...args]: string[]) {
  const outcomes = await Promise.allSettled([
    runWithEmulators(asked, args),
    asked === 'all' && runWithoutEmulators(),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  if (failed.length > 0) throw new SetupProblem(`Failed: ${failed.join(', ')}`);
}

main(process.argv.slice(2)).then(() => process.exit(0), exitWith);
