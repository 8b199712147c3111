import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWith, SetupProblem } from '../dev/stack/settings';
import { checkIndexes } from './indexes/checkIndexes';
import { chromiumOptions } from './support/browser';
import { usesDevStack } from './support/ports';
import { withTestStack } from './support/testStack';

/** The suites that need the emulators. */
const SUITES = {
  server: ['vitest', 'run', '--project', 'server'],
  native: ['jest'],
  e2e: ['playwright', 'test'],
};

async function main([asked, ...args]: string[]) {
  const suites = Object.entries(SUITES).filter(([name]) => asked === 'all' || asked === name);
  const needsBrowser = suites.some(([name]) => name === 'e2e');
  if (needsBrowser) chromiumOptions();

  await withTestStack(needsBrowser ? 'built' : 'none', async () => {
    for (const [name, [program, ...fixed]] of suites) {
      const [code] = await once(spawn(program, [...fixed, ...args], { stdio: 'inherit' }), 'exit');
      if (code !== 0) throw new SetupProblem(`The ${name} tests failed.`);
    }
    if (!usesDevStack) await checkIndexes();
  });
}

main(process.argv.slice(2)).then(() => process.exit(0), exitWith);
