import { copyFileSync, mkdirSync, rmSync, symlinkSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import { bundleOptions } from '../../functions/build';
import { dependencies } from '../../functions/package.json';
import { LOOPBACK, type Ports } from '../addresses';
import { ROOT } from './settings';

/**
 * Writes the folder that the emulators run in: a Firebase project whose functions are the dev
 * entry. Each stack has its own, so several can run side by side.
 */
export async function writeEmulatorProject(folder: string, ports: Ports, { watch = false } = {}) {
  const write = (file: string, content: string | object) => {
    const target = path.join(folder, file);
    mkdirSync(path.dirname(target), { recursive: true });
    writeFileSync(target, typeof content === 'string' ? content : JSON.stringify(content));
  };
  const at = (port: number) => ({ host: LOOPBACK, port });

  write('firebase.json', {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // Keeps the CLI from sending usage figures and fetching its message of the day.
  write('config/configstore/firebase-tools.json', { usage: false, motd: { fetched: Date.now() } });
  write('functions/package.json', { main: 'index.js', dependencies });
  write('functions/.env', `CROPMARK_PORT=${ports.app}\n`);
  const modules = path.join(folder, 'functions/node_modules');
  rmSync(modules, { force: true });
  symlinkSync(path.join(ROOT, 'node_modules'), modules, 'junction');

  const rules = path.join(ROOT, 'firestore.rules');
  const copyRules = () => copyFileSync(rules, path.join(folder, 'firestore.rules'));
  copyRules();

  const bundler = await context(
    bundleOptions(
      path.join(ROOT, 'dev/functions/index.ts'),
      path.join(folder, 'functions/index.js'),
    ),
  );
  await bundler.rebuild();
  if (watch) {
    watchFile(rules, { persistent: false, interval: 500 }, copyRules);
    await bundler.watch();
  }
  return () => bundler.dispose();
}
