import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { localUrl, PROJECT_ID, type Ports } from '../addresses';
import { emulatorEnvironment, ROOT, SetupProblem } from './settings';

export const hasSavedData = (dataFolder: string) =>
  existsSync(path.join(dataFolder, 'firebase-export-metadata.json'));

/** Nothing that runs locally may call outside the machine. */
function environmentFor(folder: string, ports: Ports) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST, ...environment } = {
    ...process.env,
    ...emulatorEnvironment(ports),
  };
  // The CLI finds a project's running emulators through a file in the temporary folder.
  const temporary = path.join(folder, 'tmp');
  mkdirSync(temporary, { recursive: true });
  return {
    ...environment,
    TMPDIR: temporary,
    XDG_CONFIG_HOME: path.join(folder, 'config'),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(ports.deadEnd),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // The emulator otherwise starts a process for every concurrent request.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
  };
}

/** As in production, a wrong password and an unknown address then give the same error. */
async function hideWhichAddressesExist(ports: Ports) {
  await fetch(`${localUrl(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

/** With a `dataFolder`, data is loaded from it and saved to it on stopping. */
export function startEmulators(folder: string, ports: Ports, dataFolder?: string) {
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataFolder) args.push('--export-on-exit', dataFolder);
  if (dataFolder && hasSavedData(dataFolder)) args.push('--import', dataFolder);

  // Detached, so that Ctrl-C reaches it once, from us: a second signal would skip the export.
  const cli = spawn('firebase', args, {
    cwd: folder,
    env: environmentFor(folder, ports),
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  const exited = once(cli, 'exit');
  const interrupt = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interrupt);

  const listening = new Promise<void>((resolve, reject) => {
    const failed = (what: string) =>
      reject(new SetupProblem(`${what} See ${path.relative(ROOT, logFile)}.`));
    createInterface(cli.stdout).on('line', line => {
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function')) failed('The functions did not load.');
      if (/"severity":"ERROR"|^Error: /.test(line)) console.error(line);
    });
    void exited.then(() => failed('The emulators stopped.'));
  });

  return {
    ready: listening.then(() => hideWhichAddressesExist(ports)),
    async stop() {
      interrupt();
      await exited;
    },
  };
}
