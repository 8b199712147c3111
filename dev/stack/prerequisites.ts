import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK, type Ports } from '../addresses';
import { SetupProblem } from './settings';

export function findOnPath(...programs: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return programs
    .flatMap(program => folders.map(folder => path.join(folder, program)))
    .find(candidate => existsSync(candidate));
}

function isFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(ports: Ports) {
  const problems = [];
  // macOS has a `java` that only says to install Java, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push('Java is missing. The Firestore emulator needs Java 17 or later.');
  }
  if (!findOnPath('firebase')) {
    problems.push('The Firebase CLI is missing. Get it with: npm install -g firebase-tools@14');
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isFree(port)) continue;
    problems.push(
      `Port ${port} (${name}) is busy. Free it, or move every port with CROPMARK_PORT=${ports.app + 500}.`,
    );
  }
  if (problems.length > 0) throw new SetupProblem(problems.join('\n'));
}
